import { bbox } from "@turf/bbox";
import type { Polygon } from "geojson";
import type { Bounds } from "../../geo/bounds.ts";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../geo/distance.ts";

/** The margin on every side, as a fraction of the boundary's longer side. */
const MARGIN_RATIO = 0.25;
/** A large area spends its pixels on itself rather than on distant streets. */
const MAX_MARGIN_M = 400;
const COORDINATE_DECIMALS = 6;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getOverlayBounds(boundary: Polygon): Bounds {
  const [west, south, east, north] = bbox(boundary);
  const longitudeScale = getLongitudeScale((south + north) / 2);
  const longerSide = Math.max(north - south, (east - west) * longitudeScale);
  const latMargin = Math.min(MARGIN_RATIO * longerSide, MAX_MARGIN_M / METERS_PER_DEGREE);
  const lngMargin = latMargin / longitudeScale;
  return {
    swLat: roundDegrees(south - latMargin),
    swLng: roundDegrees(west - lngMargin),
    neLat: roundDegrees(north + latMargin),
    neLng: roundDegrees(east + lngMargin),
  };
}
