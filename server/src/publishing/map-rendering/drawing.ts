import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Vector } from "./plane-geometry.ts";

export type DrawingContext = SKRSContext2D;
type FillStyle = DrawingContext["fillStyle"];

export interface Stroke {
  color: string;
  width: number;
  dash?: number[];
  offset?: Vector;
}

/** Something that stands on the ground. Symbols are drawn by ascending `sortY`, from north to south. */
export interface MapSymbol {
  sortY: number;
  draw: (context: DrawingContext) => void;
}

export function tracePath(context: DrawingContext, lines: Vector[][]): void {
  context.beginPath();
  for (const line of lines) {
    line.forEach(([x, y], index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
  }
}

/** Every ring after the first is a hole. */
export function fillPolygon(context: DrawingContext, rings: Vector[][], style: FillStyle): void {
  tracePath(context, rings);
  context.fillStyle = style;
  context.fill("evenodd");
}

export function fillCircle(context: DrawingContext, [x, y]: Vector, radius: number, style: FillStyle): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = style;
  context.fill();
}

/** Applies each stroke to all `lines` before the next stroke, so that cased lines merge where they meet. */
export function strokeLines(context: DrawingContext, lines: Vector[][], strokes: Stroke[]): void {
  for (const { color, width, dash, offset } of strokes) {
    context.save();
    context.strokeStyle = color;
    context.lineWidth = width;
    context.lineJoin = "round";
    context.lineCap = dash ? "butt" : "round";
    if (dash) context.setLineDash(dash);
    if (offset) context.translate(...offset);
    for (const line of lines) {
      tracePath(context, [line]);
      context.stroke();
    }
    context.restore();
  }
}
