import { difference, union } from "polyclip-ts";
import { type DrawingContext, fillCircle, fillPolygon, type Stroke, strokeLines, tracePath } from "../drawing.ts";
import type { PolygonKind } from "../map-features.ts";
import { COLORS } from "../palette.ts";
import type { Vector } from "../plane-geometry.ts";
import { createDensityMask, getDensityColor, scatterPoints } from "../scatter.ts";
import { type Scene, selectLines, selectPoints, selectPolygons } from "../scene.ts";

const WAVE_SPACING: Vector = [64, 40];
const WAVE_DENSITY = 0.42;
const WAVE_ARC_WIDTH = 7;
const WAVE_SHORE_CLEARANCE = 22;

const SEA_SHALLOWS: Stroke[] = [
  { color: COLORS.outerShallows, width: 36 },
  { color: COLORS.innerShallows, width: 15 },
  { color: COLORS.foam, width: 3 },
];
const LAKE_SHALLOWS: Stroke[] = [
  { color: COLORS.outerShallows, width: 20 },
  { color: COLORS.innerShallows, width: 5 },
];

function selectRings(scene: Scene, kind: PolygonKind): Vector[][][] {
  return selectPolygons(scene, [kind]).map(({ rings }) => rings);
}

function drawWaves(context: DrawingContext, scene: Scene, shorelines: Vector[][]): void {
  const getDensity = createDensityMask(scene, (mask) => {
    fillPolygon(mask, shorelines, getDensityColor(WAVE_DENSITY));
    strokeLines(mask, shorelines, [{ color: getDensityColor(0), width: 2 * WAVE_SHORE_CLEARANCE }]);
  });
  context.beginPath();
  for (const [x, y] of scatterPoints(scene, WAVE_SPACING, getDensity)) {
    for (const startX of [x - WAVE_ARC_WIDTH, x]) {
      context.moveTo(startX, y);
      context.quadraticCurveTo(startX + WAVE_ARC_WIDTH / 2, y + WAVE_ARC_WIDTH / 2, startX + WAVE_ARC_WIDTH, y);
    }
  }
  context.strokeStyle = COLORS.wave;
  context.lineWidth = 1.2;
  context.lineCap = "round";
  context.stroke();
}

/** `polygons` must not touch each other: every edge is drawn as a shore. */
function drawWaterBodies(
  context: DrawingContext,
  scene: Scene,
  polygons: Vector[][][],
  color: string,
  shallows: Stroke[],
): void {
  if (polygons.length === 0) return;
  for (const rings of polygons) {
    fillPolygon(context, rings, color);
    context.save();
    tracePath(context, rings);
    context.clip("evenodd");
    strokeLines(context, rings, shallows);
    context.restore();
  }
  drawWaves(context, scene, polygons.flat());
}

export function drawSea(context: DrawingContext, scene: Scene): void {
  const sea = difference(selectRings(scene, "sea"), selectRings(scene, "land"));
  drawWaterBodies(context, scene, sea, COLORS.sea, SEA_SHALLOWS);
}

export function drawInlandWater(context: DrawingContext, scene: Scene): void {
  const lakes = union(selectRings(scene, "water"));
  strokeLines(context, selectLines(scene, ["river"]), [
    { color: COLORS.sea, width: 5 },
    { color: COLORS.outerShallows, width: 3 },
  ]);
  strokeLines(context, lakes.flat(), [{ color: COLORS.sea, width: 2 }]);
  drawWaterBodies(context, scene, lakes, COLORS.lake, LAKE_SHALLOWS);
}

export function drawFountains(context: DrawingContext, scene: Scene): void {
  for (const center of selectPoints(scene, "fountain")) {
    fillCircle(context, center, 5.5, COLORS.wayCasing);
    fillCircle(context, center, 4.2, COLORS.lake);
    fillCircle(context, center, 2.4, COLORS.innerShallows);
    fillCircle(context, center, 1.1, COLORS.foam);
  }
}
