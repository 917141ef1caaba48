import { difference, union } from "polyclip-ts";
import { type DrawingContext, fillCircle, fillPolygon, type Stroke, strokeLines, tracePath } from "../drawing.ts";
import type { PolygonKind } from "../map-features.ts";
import { COLORS } from "../palette.ts";
import { getSignedArea, type Vector } from "../plane-geometry.ts";
import { createDensityMask, getDensityColor, scatterPoints } from "../scatter.ts";
import { type Scene, selectLines, selectPoints, selectPolygons } from "../scene.ts";

/** The outer shoreline, then the shorelines of the islands. */
export type WaterBody = Vector[][];

export const RIVER_WIDTH = 5;
const MIN_OPEN_WATER_AREA = 30_000;
const WAVE_SPACING: Vector = [64, 40];
const WAVE_DENSITY = 0.42;
const WAVE_ARC_WIDTH = 7;
const WAVE_SHORE_CLEARANCE = 22;

const OPEN_WATER_SHALLOWS: Stroke[] = [
  { color: COLORS.outerShallows, width: 36 },
  { color: COLORS.innerShallows, width: 15 },
  { color: COLORS.foam, width: 3 },
];
const POND_SHALLOWS: Stroke[] = [
  { color: COLORS.outerShallows, width: 16 },
  { color: COLORS.innerShallows, width: 6 },
  { color: COLORS.water, width: 2 },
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

/** Merges the sea and inland water, so that no shore is drawn where two polygons meet. */
export function createWaterBodies(scene: Scene): WaterBody[] {
  const sea = difference(selectRings(scene, "sea"), selectRings(scene, "land"));
  return union(sea, selectRings(scene, "water"));
}

export function drawWater(context: DrawingContext, scene: Scene, waterBodies: WaterBody[]): void {
  strokeLines(context, selectLines(scene, ["river"]), [
    { color: COLORS.water, width: RIVER_WIDTH },
    { color: COLORS.outerShallows, width: RIVER_WIDTH - 2 },
  ]);
  for (const rings of waterBodies) {
    const isOpenWater = getSignedArea(rings[0] ?? []) > MIN_OPEN_WATER_AREA;
    fillPolygon(context, rings, COLORS.water);
    context.save();
    tracePath(context, rings);
    context.clip("evenodd");
    strokeLines(context, rings, isOpenWater ? OPEN_WATER_SHALLOWS : POND_SHALLOWS);
    context.restore();
  }
  drawWaves(context, scene, waterBodies.flat());
}

export function drawFountains(context: DrawingContext, scene: Scene): void {
  for (const center of selectPoints(scene, "fountain")) {
    fillCircle(context, center, 5.5, COLORS.wayCasing);
    fillCircle(context, center, 4.2, COLORS.water);
    fillCircle(context, center, 2.4, COLORS.innerShallows);
    fillCircle(context, center, 1.1, COLORS.foam);
  }
}
