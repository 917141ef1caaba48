import { type DrawingContext, fillCircle, fillPolygon, type MapSymbol, strokeLines } from "../drawing.ts";
import { GROUND_KINDS } from "../layers/ground.ts";
import { OBSTACLE_WIDTHS } from "../layers/lines.ts";
import type { Mountain } from "../layers/mountains.ts";
import type { PolygonKind } from "../map-features.ts";
import { BLOSSOM_COLORS, COLORS, TREE_COLORS } from "../palette.ts";
import { sampleLine, type Vector } from "../plane-geometry.ts";
import { createDensityMask, getDensityColor, hashPoint, scatterPoints, selectVariant } from "../scatter.ts";
import { type Scene, selectLines, selectPoints, selectPolygons } from "../scene.ts";

const TREE_SPACING = 10;
const CROWN_RADIUS = 5.4;
const OBSTACLE_CLEARANCE = 3.4;
const BLOSSOM_RATIO = 0.035;
const TREE_DENSITIES: Partial<Record<PolygonKind, number>> = { forest: 0.85, garden: 0.62, park: 0.42, grass: 0.04 };

/** A smooth factor from 0 to 2 that gathers trees into groves with clearings between them. */
function getGroveFactor([x, y]: Vector): number {
  return 1 + Math.sin(x / 37 + 1.7 * Math.sin(y / 59)) * Math.sin(y / 31 + 1.7 * Math.sin(x / 71));
}

function drawTreeMask(mask: DrawingContext, scene: Scene, mountains: Mountain[]): void {
  const color = getDensityColor(0);
  for (const { kind, rings } of selectPolygons(scene, GROUND_KINDS)) {
    fillPolygon(mask, rings, getDensityColor(TREE_DENSITIES[kind] ?? 0));
  }
  for (const { outline } of mountains) fillPolygon(mask, [outline], getDensityColor(0.015));
  for (const { rings } of selectPolygons(scene, ["water", "building", "landmark"])) fillPolygon(mask, rings, color);
  const outlines = selectPolygons(scene, ["water", "landmark"]).flatMap(({ rings }) => rings);
  strokeLines(mask, outlines, [{ color, width: 2 * OBSTACLE_CLEARANCE }]);
  for (const [kind, width] of OBSTACLE_WIDTHS) {
    strokeLines(mask, selectLines(scene, [kind]), [{ color, width: width + 2 * OBSTACLE_CLEARANCE }]);
  }
}

/** Keeps the last point in each grid cell. */
function thinPoints(points: Vector[], cellSize: number): Vector[] {
  const getCellKey = ([x, y]: Vector): string => `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`;
  return [...new Map(points.map((point) => [getCellKey(point), point])).values()];
}

function drawTree(context: DrawingContext, center: Vector): void {
  const [x, y] = center;
  const radius = CROWN_RADIUS * (0.75 + 0.5 * hashPoint(center, 1));
  const isBlossoming = hashPoint(center, 2) < BLOSSOM_RATIO;
  const colors = isBlossoming ? selectVariant(BLOSSOM_COLORS, center) : selectVariant(TREE_COLORS, center);
  fillCircle(context, [x + 0.4 * radius, y + 0.55 * radius], 0.9 * radius, COLORS.treeShadow);
  context.fillStyle = COLORS.treeTrunk;
  context.fillRect(x - 0.13 * radius, y, 0.26 * radius, 1.3 * radius);
  fillCircle(context, center, radius, colors.shade);
  fillCircle(context, [x - 0.13 * radius, y - 0.16 * radius], 0.8 * radius, colors.crown);
  fillCircle(context, [x - 0.32 * radius, y - 0.38 * radius], 0.36 * radius, colors.highlight);
}

export function createTreeSymbols(scene: Scene, mountains: Mountain[]): MapSymbol[] {
  const getDensity = createDensityMask(scene, (mask) => drawTreeMask(mask, scene, mountains));
  const scatteredTrees = scatterPoints(
    scene,
    [TREE_SPACING, 0.85 * TREE_SPACING],
    (point) => getDensity(point) * getGroveFactor(point),
  );
  const rowSamples = selectLines(scene, ["tree-row"]).flatMap((row) => sampleLine(row, TREE_SPACING));
  const trees = [...scatteredTrees, ...rowSamples.map(({ point }) => point), ...selectPoints(scene, "tree")];
  return thinPoints(trees, 0.8 * TREE_SPACING).map((center) => ({
    sortY: center[1],
    draw: (context) => drawTree(context, center),
  }));
}
