import { type DrawingContext, fillPolygon, type MapSymbol, strokeLines, tracePath } from "../drawing.ts";
import {
  type BuildingColors,
  COLORS,
  INNER_BUILDING_COLORS,
  LANDMARK_COLORS,
  NAMED_ROOF_COLORS,
  OUTER_BUILDING_COLORS,
} from "../palette.ts";
import { getDotProduct, getSegments, type Segment, translatePoint, type Vector } from "../plane-geometry.ts";
import { selectVariant } from "../scatter.ts";
import { type Scene, type ScenePolygon, selectPolygons } from "../scene.ts";
import { createRoofFacets } from "./roof-facets.ts";

const UP: Vector = [0, -1];
/** The direction in which sunlight travels: from the north-west, as on a relief map. */
const LIGHT_DIRECTION: Vector = [0.53, 0.85];
const SHADOW_DIRECTION: Vector = [0.85, 0.53];
const BUILDING_HEIGHT = 3;
const LANDMARK_HEIGHT = 5.5;
const MAX_ROOF_DEPTH = 26;
/** A smaller building covers too few pixels to show the slopes of a roof. */
const MIN_PITCHED_ROOF_AREA = 40;
const MIN_OUTER_PITCHED_ROOF_AREA = 320;
const MIN_OUTER_FACADE_AREA = 90;

function getBuildingColors({ kind, roof, isInsideBoundary, rings }: ScenePolygon): BuildingColors {
  if (roof) return NAMED_ROOF_COLORS[roof][kind === "landmark" ? "landmark" : "building"];
  if (kind === "landmark") return LANDMARK_COLORS;
  const variants = isInsideBoundary ? INNER_BUILDING_COLORS : OUTER_BUILDING_COLORS;
  return selectVariant(variants, rings[0]?.[0] ?? [0, 0]);
}

/** `illumination` runs from -1, in full shade, to 1, in full light. */
function getLightingColor(illumination: number): string {
  const alpha = (Math.abs(illumination) * 0.27).toFixed(2);
  return illumination > 0 ? `rgba(255, 244, 214, ${alpha})` : `rgba(104, 44, 28, ${alpha})`;
}

/** Fills the area that `segments` cover as they move along `direction`. */
function fillExtrusion(
  context: DrawingContext,
  segments: Segment[],
  direction: Vector,
  distance: number,
  color: string,
): void {
  const quads = segments.map(({ start, end }) => [
    start,
    end,
    translatePoint(end, direction, distance),
    translatePoint(start, direction, distance),
  ]);
  tracePath(context, quads);
  context.fillStyle = color;
  context.fill();
}

function raiseRings(rings: Vector[][], height: number): Vector[][] {
  return rings.map((ring) => ring.map((point) => translatePoint(point, UP, height)));
}

function drawFlatBuilding(context: DrawingContext, building: ScenePolygon): void {
  const colors = getBuildingColors(building);
  if (building.isInsideBoundary || building.area > MIN_OUTER_FACADE_AREA) {
    fillPolygon(context, building.rings, colors.wall);
  }
  fillPolygon(context, raiseRings(building.rings, BUILDING_HEIGHT / 2), colors.roof);
}

function drawFacades(context: DrawingContext, building: ScenePolygon, height: number): void {
  const segments = building.rings.flatMap(getSegments);
  const shadedSegments = segments.filter(({ normal }) => getDotProduct(normal, SHADOW_DIRECTION) < 0);
  const southSegments = segments.filter(({ normal }) => getDotProduct(normal, UP) > 0);
  fillExtrusion(context, shadedSegments, SHADOW_DIRECTION, 0.8 * height, COLORS.shadow);
  fillExtrusion(context, southSegments, UP, height, getBuildingColors(building).wall);
  if (building.kind !== "landmark") return;
  const windowRows = southSegments.map(({ start, end }) => [start, end]);
  strokeLines(context, windowRows, [
    { color: COLORS.window, width: 0.4 * height, dash: [0, 1.4, 1.2, 0.8], offset: [0, -0.5 * height] },
  ]);
}

function drawBuilding(context: DrawingContext, building: ScenePolygon): void {
  const isLandmark = building.kind === "landmark";
  const isProminent = isLandmark || building.isInsideBoundary;
  if (building.area < (isProminent ? MIN_PITCHED_ROOF_AREA : MIN_OUTER_PITCHED_ROOF_AREA)) {
    drawFlatBuilding(context, building);
    return;
  }

  const height = isLandmark ? LANDMARK_HEIGHT : BUILDING_HEIGHT;
  const contrast = isProminent ? 1 : 0.45;
  const roofRings = raiseRings(building.rings, height);
  drawFacades(context, building, height);
  fillPolygon(context, roofRings, getBuildingColors(building).roof);
  for (const { outline, uphill } of createRoofFacets(roofRings, MAX_ROOF_DEPTH)) {
    fillPolygon(context, [outline], getLightingColor(contrast * getDotProduct(uphill, LIGHT_DIRECTION)));
  }
  strokeLines(context, roofRings, [{ color: getLightingColor(-1.4 * contrast), width: 0.5 }]);
}

/** A building sorts by its northern edge, so a hall is drawn after the terrace that it stands on. */
export function createBuildingSymbols(scene: Scene): MapSymbol[] {
  return selectPolygons(scene, ["building", "landmark"]).map((building) => ({
    sortY: Math.min(...building.rings.flat().map(([, y]) => y)),
    draw: (context) => drawBuilding(context, building),
  }));
}
