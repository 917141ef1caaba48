import { type DrawingContext, fillPolygon, strokeLines } from "../drawing.ts";
import type { PolygonKind } from "../map-features.ts";
import { COLORS, GROUND_COLORS } from "../palette.ts";
import { sampleLine, translatePoint, type Vector } from "../plane-geometry.ts";
import { hashPoint } from "../scatter.ts";
import { type Scene, selectLines, selectPolygons } from "../scene.ts";

export const GROUND_KINDS: PolygonKind[] = ["park", "garden", "forest", "grass", "pitch", "sand", "rock", "plaza"];

const HACHURE_SPACING = 4.2;
const HACHURE_HALF_WIDTH = 1.3;
const HACHURE_LENGTH = 7;

export function drawGround(context: DrawingContext, scene: Scene): void {
  for (const { kind, rings } of selectPolygons(scene, GROUND_KINDS)) {
    const colors = GROUND_COLORS[kind];
    if (colors === undefined) continue;
    fillPolygon(context, rings, colors.fill);
    strokeLines(context, rings, [{ color: colors.outline, width: 1 }]);
  }
}

/** Hachures taper down the drop, which is on the right of the line. */
export function drawCliffs(context: DrawingContext, scene: Scene): void {
  for (const cliff of selectLines(scene, ["cliff"])) {
    const samples = sampleLine(cliff, HACHURE_SPACING);
    const faceLine = samples.map(({ point, normal }) => translatePoint(point, normal, HACHURE_LENGTH / 2));
    strokeLines(context, [faceLine], [{ color: COLORS.cliffFace, width: HACHURE_LENGTH }]);
    for (const { point, normal } of samples) {
      const tangent: Vector = [normal[1], -normal[0]];
      const triangle = [
        translatePoint(point, tangent, -HACHURE_HALF_WIDTH),
        translatePoint(point, tangent, HACHURE_HALF_WIDTH),
        translatePoint(point, normal, HACHURE_LENGTH * (0.8 + 0.7 * hashPoint(point, 1))),
      ];
      fillPolygon(context, [triangle], COLORS.cliff);
    }
    strokeLines(context, [cliff], [{ color: COLORS.cliff, width: 1 }]);
  }
}
