import { type DrawingContext, fillPolygon, type Stroke, strokeLines } from "../drawing.ts";
import type { PolygonKind } from "../map-features.ts";
import { COLORS, GROUND_COLORS } from "../palette.ts";
import { sampleLine, translatePoint, type Vector } from "../plane-geometry.ts";
import { hashPoint } from "../scatter.ts";
import { type Scene, type ScenePolygon, selectLines, selectPolygons } from "../scene.ts";

const GROUND_KINDS: PolygonKind[] = ["park", "garden", "forest", "grass", "pitch", "sand", "rock", "plaza"];

const TERRACE_EDGE_STROKES: Stroke[] = [
  { color: COLORS.shadow, width: 2, offset: [1, 2] },
  { color: COLORS.wayCasing, width: 2, offset: [0, 1.2] },
];

const HACHURE_SPACING = 4.2;
const HACHURE_HALF_WIDTH = 1.3;
const HACHURE_LENGTH = 7;

/** In painting order. A terrace is raised, so it covers all other ground. */
export function selectGroundPolygons(scene: Scene): ScenePolygon[] {
  return [...selectPolygons(scene, GROUND_KINDS), ...selectPolygons(scene, ["terrace"])];
}

export function drawGround(context: DrawingContext, scene: Scene): void {
  for (const { kind, rings } of selectGroundPolygons(scene)) {
    const colors = GROUND_COLORS[kind];
    if (colors === undefined) continue;
    if (kind === "terrace") strokeLines(context, rings, TERRACE_EDGE_STROKES);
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
