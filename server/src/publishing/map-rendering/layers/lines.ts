import { sumBy } from "es-toolkit";
import { type DrawingContext, type Stroke, strokeLines } from "../drawing.ts";
import { COLORS } from "../palette.ts";
import { getSegments } from "../plane-geometry.ts";
import { type Scene, type SceneLineKind, selectLines } from "../scene.ts";
import { RIVER_WIDTH } from "./water.ts";

const CASING_WIDTH = 0.9;
const STEPS_WIDTH = 3.8;
const RAILWAY_WIDTH = 3;
const WALL_WIDTH = 1.8;
const CITY_WALL_WIDTH = 12;
/** The crenellated line would overlap itself on a shorter remnant, which is drawn as a plain wall. */
const MIN_CITY_WALL_LENGTH = 240;

const WAY_WIDTHS: [SceneLineKind, number][] = [
  ["path", 3],
  ["steps", STEPS_WIDTH],
  ["pier", 3.4],
  ["lane", 5],
  ["street", 8],
  ["major", 11],
];

/** The drawn width of every line that trees must not cover. */
export const OBSTACLE_WIDTHS: [SceneLineKind, number][] = [
  ...WAY_WIDTHS,
  ["river", RIVER_WIDTH],
  ["cliff", 2],
  ["railway", RAILWAY_WIDTH],
  ["wall", WALL_WIDTH],
  ["city-wall", 2 * CITY_WALL_WIDTH],
];

const RAILWAY_STROKES: Stroke[] = [
  { color: COLORS.rail, width: RAILWAY_WIDTH },
  { color: COLORS.way, width: 1.5, dash: [7, 7] },
];

const WALL_STROKES: Stroke[] = [
  { color: COLORS.shadow, width: WALL_WIDTH, offset: [1.2, 1.6] },
  { color: COLORS.stoneShade, width: WALL_WIDTH + 0.4, offset: [0, 0.6] },
  { color: COLORS.stone, width: WALL_WIDTH - 0.6, offset: [0, -0.2] },
];

/** From the bottom: the shadow, the south face, the parapets with their merlons, and the walkway. */
const CITY_WALL_STROKES: Stroke[] = [
  { color: COLORS.shadow, width: CITY_WALL_WIDTH, offset: [3, 6] },
  { color: COLORS.stoneShade, width: CITY_WALL_WIDTH - 2, offset: [0, 4.5] },
  { color: COLORS.parapet, width: CITY_WALL_WIDTH - 2.4 },
  { color: COLORS.parapet, width: CITY_WALL_WIDTH + 1, dash: [3.2, 3.2] },
  { color: COLORS.way, width: CITY_WALL_WIDTH - 6.4 },
];

const CABLEWAY_STROKES: Stroke[] = [
  { color: COLORS.cable, width: 1 },
  { color: COLORS.parapet, width: 5, dash: [6, 48] },
];

export function drawWays(context: DrawingContext, scene: Scene): void {
  strokeLines(context, selectLines(scene, ["railway"]), RAILWAY_STROKES);
  for (const [kind, width] of WAY_WIDTHS) {
    strokeLines(context, selectLines(scene, [kind]), [{ color: COLORS.wayCasing, width: width + 2 * CASING_WIDTH }]);
  }
  for (const [kind, width] of WAY_WIDTHS) {
    strokeLines(context, selectLines(scene, [kind]), [{ color: COLORS.way, width }]);
  }
  strokeLines(context, selectLines(scene, ["steps"]), [
    { color: COLORS.stairTread, width: STEPS_WIDTH, dash: [0.8, 1.7] },
  ]);
}

export function drawWalls(context: DrawingContext, scene: Scene): void {
  strokeLines(context, selectLines(scene, ["wall"]), WALL_STROKES);
  const cityWalls = selectLines(scene, ["city-wall"]);
  const totalLength = sumBy(cityWalls.flatMap(getSegments), (segment) => segment.length);
  strokeLines(context, cityWalls, totalLength < MIN_CITY_WALL_LENGTH ? WALL_STROKES : CITY_WALL_STROKES);
}

export function drawCableways(context: DrawingContext, scene: Scene): void {
  strokeLines(context, selectLines(scene, ["cableway"]), CABLEWAY_STROKES);
}
