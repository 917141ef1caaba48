import { area as getAreaM2 } from "@turf/area";
import type { MultiPolygon, Polygon } from "geojson";
import findInteriorPoint from "polylabel";
import { convertToPosition } from "../../geo/coordinates.ts";
import { getDistanceToPathM } from "../../geo/segments.ts";
import type { LocalizedText } from "../../localized-text.ts";
import type { Position } from "../../schemas/position.ts";
import type { OsmTags } from "../path-network/way-rules.ts";
import type { OsmFeature } from "./osmium.ts";

const INTERIOR_POINT_PRECISION_DEG = 1e-5;
const NAME_KEY_PATTERN = /^name:([a-z]{2,3})$/;
const HAN_PATTERN = /\p{Script=Han}/u;

/** Returns the name in each tagged language, or null without any. English falls back to the local name. */
export function getOsmNames(tags: OsmTags): LocalizedText | null {
  const translations: LocalizedText = {};
  for (const [key, value] of Object.entries(tags)) {
    const language = NAME_KEY_PATTERN.exec(key)?.[1];
    if (language && value) translations[language] = value;
  }

  const localName = tags.name ?? Object.values(translations)[0];
  if (!localName) return null;
  // The app's Chinese is simplified, and `name:zh` is often traditional.
  const chineseName = tags["name:zh-Hans"] ?? translations.zh ?? (HAN_PATTERN.test(localName) ? localName : undefined);
  return { en: localName, ...translations, ...(chineseName && { zh: chineseName }) };
}

export function getLargestPolygon({ coordinates }: MultiPolygon): Polygon {
  return coordinates
    .map((rings): Polygon => ({ type: "Polygon", coordinates: rings }))
    .reduce((largest, polygon) => (getAreaM2(polygon) > getAreaM2(largest) ? polygon : largest));
}

/** Returns a point on the geometry, which the centroid of a courtyard building or a curved lake is not. */
export function getGeometryPosition(geometry: OsmFeature["geometry"] | Polygon): Position {
  switch (geometry.type) {
    case "Point":
      return convertToPosition(geometry.coordinates);
    case "LineString":
      return convertToPosition(geometry.coordinates[Math.floor(geometry.coordinates.length / 2)] ?? []);
    case "Polygon":
      return convertToPosition(
        findInteriorPoint(geometry.coordinates as [number, number][][], INTERIOR_POINT_PRECISION_DEG),
      );
    case "MultiPolygon":
      return getGeometryPosition(getLargestPolygon(geometry));
  }
}

/** Returns a polygon's rings, a line, or a point as a line of zero length. */
export function getOutlines({ geometry }: OsmFeature): Position[][] {
  switch (geometry.type) {
    case "Point":
      return [[geometry.coordinates, geometry.coordinates].map(convertToPosition)];
    case "LineString":
      return [geometry.coordinates.map(convertToPosition)];
    case "MultiPolygon":
      return geometry.coordinates.flat().map((ring) => ring.map(convertToPosition));
  }
}

export function getOutlineDistanceM(position: Position, feature: OsmFeature): number {
  return Math.min(...getOutlines(feature).map((outline) => getDistanceToPathM(position, outline)));
}
