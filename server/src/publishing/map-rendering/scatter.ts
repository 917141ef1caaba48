import { createCanvas } from "@napi-rs/canvas";
import type { DrawingContext } from "./drawing.ts";
import type { Vector } from "./plane-geometry.ts";
import type { Scene } from "./scene.ts";

const MASK_SIDE_PX = 1400;

/** The probability, from 0 to 1, that a symbol is placed at a point. It is 0 outside the scene. */
export type DensityMask = (point: Vector) => number;

/** A hash of `point` in [0, 1). Symbols vary by position alone, so an edit changes only its own part of the map. */
export function hashPoint([x, y]: Vector, seed: number): number {
  let hash = Math.imul(Math.round(x * 16), 0x27d4eb2d) ^ Math.imul(Math.round(y * 16) + seed * 7919, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export type Variants<Variant> = [Variant, ...Variant[]];

export function selectVariant<Variant>(variants: Variants<Variant>, point: Vector): Variant {
  return variants[Math.floor(hashPoint(point, 0) * variants.length)] ?? variants[0];
}

export function getDensityColor(density: number): string {
  return `rgb(${Math.round(density * 255)}, 0, 0)`;
}

/** `drawMask` paints in scene units, with colors from `getDensityColor`. */
export function createDensityMask(scene: Scene, drawMask: (context: DrawingContext) => void): DensityMask {
  const scale = MASK_SIDE_PX / Math.max(scene.width, scene.height);
  const widthPx = Math.ceil(scene.width * scale);
  const heightPx = Math.ceil(scene.height * scale);
  const context = createCanvas(widthPx, heightPx).getContext("2d");
  context.fillRect(0, 0, widthPx, heightPx);
  context.scale(scale, scale);
  drawMask(context);
  const { data } = context.getImageData(0, 0, widthPx, heightPx);

  return ([x, y]) => {
    if (x < 0 || x >= scene.width) return 0;
    const pixelIndex = Math.floor(y * scale) * widthPx + Math.floor(x * scale);
    return (data[pixelIndex * 4] ?? 0) / 255;
  };
}

/** Returns the points of a jittered, staggered grid that `getDensity` admits. */
export function scatterPoints(scene: Scene, [spacingX, spacingY]: Vector, getDensity: DensityMask): Vector[] {
  const points: Vector[] = [];
  for (let row = 0; row * spacingY < scene.height; row++) {
    for (let column = -(row % 2) / 2; column * spacingX < scene.width; column++) {
      const cell: Vector = [column, row];
      const point: Vector = [
        (column + 0.7 * hashPoint(cell, 1)) * spacingX,
        (row + 0.7 * hashPoint(cell, 2)) * spacingY,
      ];
      if (hashPoint(cell, 3) < getDensity(point)) points.push(point);
    }
  }
  return points;
}
