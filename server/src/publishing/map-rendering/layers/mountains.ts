import { type DrawingContext, fillCircle, fillPolygon, strokeLines } from "../drawing.ts";
import { COLORS, MOUNTAIN_COLORS, type MountainColors, PEAK_COLORS } from "../palette.ts";
import { sampleLine, type Vector } from "../plane-geometry.ts";
import { createDensityMask, getDensityColor, hashPoint, scatterPoints, selectVariant } from "../scatter.ts";
import { type Scene, selectLines, selectPoints, selectPolygons } from "../scene.ts";

const PEAK_HEIGHT = 160;
const HILL_HEIGHT = 104;
const HILL_SPACING: Vector = [176, 84];
const RIDGE_SPACING = 110;
/** Fewer summits are isolated hills. With this many, foothills fill all undeveloped ground. */
const MIN_RANGE_SUMMIT_COUNT = 3;
const VALLEY_CLEARANCE = 62;

// Offsets from the summit, in multiples of the height.
const WEST_SLOPE: Vector[] = [
  [-1.25, 1],
  [-0.82, 0.62],
  [-0.6, 0.36],
  [-0.44, 0.36],
  [-0.2, 0.1],
];
const EAST_SLOPE: Vector[] = [
  [0.16, 0.08],
  [0.36, 0.34],
  [0.54, 0.4],
  [0.8, 0.68],
  [1.25, 1],
];
const SPUR: Vector[] = [
  [0.22, 1],
  [-0.04, 0.68],
  [0.1, 0.46],
  [-0.06, 0.24],
];

export interface Mountain {
  summit: Vector;
  height: number;
  outline: Vector[];
  shadedFace: Vector[];
  colors: MountainColors;
}

function createMountain(summit: Vector, baseHeight: number, colors: MountainColors): Mountain {
  const height = baseHeight * (0.75 + 0.5 * hashPoint(summit, 1));
  const projectOffset = ([offsetX, offsetY]: Vector): Vector => {
    const point: Vector = [summit[0] + offsetX * height, summit[1] + offsetY * height];
    return [
      point[0] + (hashPoint(point, 1) - 0.5) * 0.14 * height,
      point[1] + (hashPoint(point, 2) - 0.5) * 0.12 * height,
    ];
  };
  const eastSlope = EAST_SLOPE.map(projectOffset);
  return {
    summit,
    height,
    outline: [...WEST_SLOPE.map(projectOffset), summit, ...eastSlope],
    shadedFace: [summit, ...eastSlope, ...SPUR.map(projectOffset)],
    colors,
  };
}

function scatterFoothills(scene: Scene, summits: Vector[]): Vector[] {
  if (summits.length < MIN_RANGE_SUMMIT_COUNT) return [];
  const getDensity = createDensityMask(scene, (mask) => {
    const clearance = { color: getDensityColor(0), width: 2 * VALLEY_CLEARANCE };
    mask.fillStyle = getDensityColor(0.95);
    mask.fillRect(0, 0, scene.width, scene.height);
    for (const [x, y] of summits) fillCircle(mask, [x, y + HILL_HEIGHT], HILL_HEIGHT, clearance.color);
    for (const { rings } of selectPolygons(scene, [
      "sea",
      "water",
      "park",
      "garden",
      "grass",
      "plaza",
      "building",
      "landmark",
    ])) {
      fillPolygon(mask, rings, clearance.color);
      strokeLines(mask, rings, [clearance]);
    }
    strokeLines(mask, selectLines(scene, ["major", "street", "lane", "railway", "river"]), [clearance]);
  });
  return scatterPoints(scene, HILL_SPACING, getDensity).map(([x, y]) => [x, y - HILL_HEIGHT / 2]);
}

/** Peaks and ridges stand at their true positions. Foothills are decoration: the map has no elevation data. */
export function createMountains(scene: Scene): Mountain[] {
  const peaks = selectPoints(scene, "peak");
  const ridgeSamples = selectLines(scene, ["ridge"]).flatMap((ridge) => sampleLine(ridge, RIDGE_SPACING));
  const ridgeSummits = ridgeSamples.map(({ point }) => point);
  const hills = [...ridgeSummits, ...scatterFoothills(scene, [...peaks, ...ridgeSummits])];
  const peakHeight = hills.length > 0 ? PEAK_HEIGHT : HILL_HEIGHT / 2;
  return [
    ...peaks.map((summit) => createMountain(summit, peakHeight, PEAK_COLORS)),
    ...hills.map((summit) => createMountain(summit, HILL_HEIGHT, selectVariant(MOUNTAIN_COLORS, summit))),
  ].sort((first, second) => first.summit[1] + first.height - (second.summit[1] + second.height));
}

/** The face fades out toward its base, where it blends into the ground. `color` is `#rrggbb`. */
function drawFace(context: DrawingContext, { summit, height }: Mountain, face: Vector[], color: string): void {
  const gradient = context.createLinearGradient(0, summit[1], 0, summit[1] + 0.94 * height);
  gradient.addColorStop(0.4, color);
  gradient.addColorStop(1, `${color}00`);
  fillPolygon(context, [face], gradient);
}

/** Tints the ground around a mountain, so that a range reads as one mass of green. */
function drawBase(context: DrawingContext, { summit, height }: Mountain): void {
  const center: Vector = [summit[0], summit[1] + 0.6 * height];
  const radius = 1.6 * height;
  const gradient = context.createRadialGradient(...center, 0.5 * radius, ...center, radius);
  gradient.addColorStop(0, COLORS.foothill);
  gradient.addColorStop(1, `${COLORS.foothill}00`);
  fillCircle(context, center, radius, gradient);
}

export function drawMountainBases(context: DrawingContext, mountains: Mountain[]): void {
  for (const mountain of mountains) drawBase(context, mountain);
}

export function drawMountains(context: DrawingContext, mountains: Mountain[]): void {
  for (const mountain of mountains) {
    drawFace(context, mountain, mountain.outline, mountain.colors.lit);
    drawFace(context, mountain, mountain.shadedFace, mountain.colors.shaded);
  }
}
