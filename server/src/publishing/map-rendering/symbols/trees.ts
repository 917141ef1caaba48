import { type DrawingContext, fillCircle, fillPolygon, type MapSymbol, strokeLines } from "../drawing.ts";
import { selectGroundPolygons } from "../layers/ground.ts";
import { OBSTACLE_WIDTHS } from "../layers/lines.ts";
import type { Mountain } from "../layers/mountains.ts";
import type { WaterBody } from "../layers/water.ts";
import type { PolygonKind } from "../map-features.ts";
import { BLOSSOM_COLORS, COLORS, TREE_COLORS } from "../palette.ts";
import { sampleLine, translatePoint, type Vector } from "../plane-geometry.ts";
import {
  createDensityMask,
  type DensityMask,
  getDensityColor,
  hashPoint,
  scatterPoints,
  selectVariant,
} from "../scatter.ts";
import { type Scene, selectLines, selectPoints, selectPolygons } from "../scene.ts";

const TREE_SPACING = 10;
const MIN_CROWN_RADIUS = 4.1;
const CROWN_RADIUS_RANGE = 2.7;
const COMPASS_DIRECTIONS: Vector[] = [
  [0, -1],
  [1, 0],
  [0, 1],
  [-1, 0],
];
const OBSTACLE_CLEARANCE = 3.4;
const TOWER_CLEARANCE = 24;
const BLOSSOM_RATIO = 0.025;
const MOUNTAIN_TREE_DENSITY = 0.2;
const TREE_DENSITIES: Partial<Record<PolygonKind, number>> = { forest: 0.72, garden: 0.7, park: 0.42, grass: 0.04 };

/** A smooth factor from 0 to 2 that gathers trees into groves with clearings between them. */
function getGroveFactor([x, y]: Vector): number {
  return 1 + Math.sin(x / 37 + 1.7 * Math.sin(y / 59)) * Math.sin(y / 31 + 1.7 * Math.sin(x / 71));
}

function strokeObstacles(mask: DrawingContext, scene: Scene, color: string, clearance: number): void {
  for (const [kind, width] of OBSTACLE_WIDTHS) {
    strokeLines(mask, selectLines(scene, [kind]), [{ color, width: width + 2 * clearance }]);
  }
}

function drawTreeMask(mask: DrawingContext, scene: Scene, mountains: Mountain[], waterBodies: WaterBody[]): void {
  const color = getDensityColor(0);
  const clearance = { color, width: 2 * OBSTACLE_CLEARANCE };
  for (const { kind, rings } of selectGroundPolygons(scene)) {
    fillPolygon(mask, rings, getDensityColor(TREE_DENSITIES[kind] ?? 0));
  }
  for (const { summit, height } of mountains) {
    fillCircle(mask, [summit[0], summit[1] + 0.7 * height], 1.2 * height, getDensityColor(MOUNTAIN_TREE_DENSITY));
  }
  for (const { outline } of mountains) fillPolygon(mask, [outline], color);
  for (const { rings, area, isInsideBoundary } of selectPolygons(scene, ["building", "landmark"])) {
    if (isInsideBoundary || area > TREE_SPACING ** 2) fillPolygon(mask, rings, color);
    if (isInsideBoundary) strokeLines(mask, rings, [clearance]);
  }
  fillPolygon(mask, waterBodies.flat(), color);
  strokeLines(mask, waterBodies.flat(), [clearance]);
  for (const position of selectPoints(scene, "tower")) fillCircle(mask, position, TOWER_CLEARANCE, color);
  for (const position of selectPoints(scene, "fountain")) fillCircle(mask, position, TREE_SPACING, color);
  strokeObstacles(mask, scene, color, OBSTACLE_CLEARANCE);
}

/** Keeps the last point in each grid cell. */
function thinPoints(points: Vector[], cellSize: number): Vector[] {
  const getCellKey = ([x, y]: Vector): string => `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`;
  return [...new Map(points.map((point) => [getCellKey(point), point])).values()];
}

/** Omits trees whose symbol would hide a way, as an avenue's would on a small-scale map. */
function selectMappedTrees(scene: Scene): Vector[] {
  const getWayCoverage = createDensityMask(scene, (mask) =>
    strokeObstacles(mask, scene, getDensityColor(1), MIN_CROWN_RADIUS / 2),
  );
  const rowSamples = selectLines(scene, ["tree-row"]).flatMap((row) => sampleLine(row, TREE_SPACING));
  const trees = [...rowSamples.map(({ point }) => point), ...selectPoints(scene, "tree")];
  return trees.filter((tree) => getWayCoverage(tree) < 1);
}

/** A tree beside an obstacle gets the smallest crown, which does not reach the middle of a path. */
function getCrownRadius(center: Vector, getDensity: DensityMask): number {
  const neighbors = COMPASS_DIRECTIONS.map((direction) => translatePoint(center, direction, CROWN_RADIUS_RANGE));
  if (neighbors.some((neighbor) => getDensity(neighbor) < getDensity(center))) return MIN_CROWN_RADIUS;
  return MIN_CROWN_RADIUS + CROWN_RADIUS_RANGE * hashPoint(center, 1);
}

function drawTree(context: DrawingContext, center: Vector, radius: number): void {
  const [x, y] = center;
  const isBlossoming = hashPoint(center, 2) < BLOSSOM_RATIO;
  const colors = isBlossoming ? selectVariant(BLOSSOM_COLORS, center) : selectVariant(TREE_COLORS, center);
  fillCircle(context, [x + 0.4 * radius, y + 0.55 * radius], 0.9 * radius, COLORS.treeShadow);
  context.fillStyle = COLORS.treeTrunk;
  context.fillRect(x - 0.13 * radius, y, 0.26 * radius, 1.3 * radius);
  fillCircle(context, center, radius, colors.shade);
  fillCircle(context, [x - 0.13 * radius, y - 0.16 * radius], 0.8 * radius, colors.crown);
  fillCircle(context, [x - 0.32 * radius, y - 0.38 * radius], 0.36 * radius, colors.highlight);
}

export function createTreeSymbols(scene: Scene, mountains: Mountain[], waterBodies: WaterBody[]): MapSymbol[] {
  const getDensity = createDensityMask(scene, (mask) => drawTreeMask(mask, scene, mountains, waterBodies));
  const scatteredTrees = scatterPoints(
    scene,
    [TREE_SPACING, 0.85 * TREE_SPACING],
    (point) => getDensity(point) * getGroveFactor(point),
  );
  const trees = [...scatteredTrees, ...selectMappedTrees(scene)];
  return thinPoints(trees, 0.8 * TREE_SPACING).map((center) => ({
    sortY: center[1],
    draw: (context) => drawTree(context, center, getCrownRadius(center, getDensity)),
  }));
}
