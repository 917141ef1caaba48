import { bbox } from "@turf/bbox";
import { colord, extend } from "colord";
import namesPlugin from "colord/plugins/names";
import type { Polygon, Position } from "geojson";
import simplify from "simplify-js";
import { getDistanceM } from "../../geo/distance.ts";
import { createContainmentTest } from "../../geo/geojson-geometry.ts";
import type { OsmTags } from "../path-network/way-rules.ts";
import { ROOF_COLOR_NAMES, type RoofColorName, type TaggedFeature } from "./map-features.ts";
import { getPointKind } from "./osm-feature-kinds.ts";
import { getOverlayBounds } from "./overlay-bounds.ts";
import { createProjection } from "./projection.ts";

extend([namesPlugin]);

/** A smaller watchtower would disappear in its wall, so it becomes a symbol. */
const MIN_TOWER_DIAGONAL_M = 30;
/** Roof colors are seldom mapped completely. A color on this share of an area's buildings applies to the untagged ones. */
const PREVALENT_ROOF_RATIO = 0.25;
/** Fewer path vertices inside a building are a passage or a mapping inaccuracy. */
const MIN_TERRACE_VERTEX_COUNT = 10;
const SIMPLIFICATION_TOLERANCE_PX = 0.9;
const QUADRILATERAL_POSITION_COUNT = 5;

export interface OsmBuilding {
  footprint: Polygon;
  tags: OsmTags;
}

interface LocatedBuilding extends OsmBuilding {
  center: Position;
  diagonalM: number;
  isInsideBoundary: boolean;
}

function locateBuilding(building: OsmBuilding, isInBoundary: (position: Position) => boolean): LocatedBuilding {
  const [west, south, east, north] = bbox(building.footprint);
  const center = [(west + east) / 2, (south + north) / 2];
  const diagonalM = getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  const positions = [center, ...building.footprint.coordinates.flat()];
  const isInsideBoundary = positions.some(isInBoundary);
  return { ...building, center, diagonalM, isInsideBoundary };
}

/** Outside the boundary only a well-known attraction is a landmark, so that the area's own sights stand out. */
function isLandmark({ tags, isInsideBoundary }: LocatedBuilding): boolean {
  const isAttraction = tags.tourism === "attraction" || tags.tourism === "museum";
  const isNotable = tags.wikidata !== undefined || tags.wikipedia !== undefined;
  if (!isInsideBoundary) return isAttraction && isNotable;
  const isHistoric = tags.historic !== undefined || getPointKind(tags) === "tower";
  return isAttraction || isNotable || isHistoric || tags.amenity === "place_of_worship";
}

/** The platform of a palace hall is mapped as a building too. A roof would hide the open-air paths across it. */
function isTerrace({ footprint, tags }: OsmBuilding, landmarkCorners: Set<string>, pathVertices: Position[]): boolean {
  const isAdjoiningLandmark = footprint.coordinates.flat().some((corner) => landmarkCorners.has(String(corner)));
  if (tags.building !== "yes" || !isAdjoiningLandmark) return false;
  return pathVertices.filter(createContainmentTest(footprint)).length >= MIN_TERRACE_VERTEX_COUNT;
}

/** Returns undefined for red, brown, gray and unrecognized colors, which keep the default terracotta. */
function getRoofColorName({ tags }: OsmBuilding): RoofColorName | undefined {
  const { h: hue, s: saturation } = colord(tags["roof:colour"] ?? "gray").toHsl();
  if (saturation < 15) return undefined;
  if (hue >= 25 && hue < 70 && saturation > 60) return "gold";
  if (hue >= 70 && hue < 185) return "green";
  return hue >= 185 && hue < 260 ? "blue" : undefined;
}

function findPrevalentRoof(buildings: OsmBuilding[]): RoofColorName | undefined {
  const roofs = buildings.map(getRoofColorName);
  return ROOF_COLOR_NAMES.find(
    (name) => roofs.filter((roof) => roof === name).length > PREVALENT_ROOF_RATIO * roofs.length,
  );
}

function getPixelSizeDeg(boundary: Polygon): number {
  const bounds = getOverlayBounds(boundary);
  return (bounds.neLat - bounds.swLat) / createProjection(bounds).heightPx;
}

/** The surrounding buildings hold most of a city map's vertices, many of them for detail smaller than a pixel. */
function simplifyFootprint({ footprint, isInsideBoundary }: LocatedBuilding, toleranceDeg: number): Polygon {
  if (isInsideBoundary) return footprint;
  const coordinates = footprint.coordinates.map((ring) => {
    const points = ring.map(([x = 0, y = 0]) => ({ x, y }));
    const simplifiedRing = simplify(points, toleranceDeg, true).map(({ x, y }) => [x, y]);
    return simplifiedRing.length >= QUADRILATERAL_POSITION_COUNT ? simplifiedRing : ring;
  });
  return { type: "Polygon", coordinates };
}

export function convertBuildings(
  osmBuildings: OsmBuilding[],
  pathVertices: Position[],
  boundary: Polygon,
): TaggedFeature[] {
  const isInBoundary = createContainmentTest(boundary);
  const buildings = osmBuildings.map((building) => locateBuilding(building, isInBoundary));
  const innerBuildings = buildings.filter((building) => building.isInsideBoundary);
  const landmarkCorners = new Set(
    innerBuildings.filter(isLandmark).flatMap(({ footprint }) => footprint.coordinates.flat().map(String)),
  );
  const innerPathVertices = pathVertices.filter(isInBoundary);
  const toleranceDeg = SIMPLIFICATION_TOLERANCE_PX * getPixelSizeDeg(boundary);
  const prevalentRoof = findPrevalentRoof(innerBuildings);

  function getProperties(building: LocatedBuilding): OsmTags {
    const kind = isLandmark(building) ? "landmark" : "building";
    if (!building.isInsideBoundary) return { kind };
    if (kind === "building" && isTerrace(building, landmarkCorners, innerPathVertices)) return { kind: "terrace" };
    return { kind, roof: getRoofColorName(building) ?? prevalentRoof };
  }

  return buildings.map((building) =>
    getPointKind(building.tags) === "tower" && building.diagonalM < MIN_TOWER_DIAGONAL_M
      ? { type: "Feature", properties: { kind: "tower" }, geometry: { type: "Point", coordinates: building.center } }
      : { type: "Feature", properties: getProperties(building), geometry: simplifyFootprint(building, toleranceDeg) },
  );
}
