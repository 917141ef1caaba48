import { bbox } from "@turf/bbox";
import type { Polygon } from "geojson";

/** The margin on every side, as a fraction of the boundary's longer side. */
const MARGIN_RATIO = 0.25;
const COORDINATE_DECIMALS = 6;

export interface OverlayBounds {
  swLat: number;
  swLng: number;
  neLat: number;
  neLng: number;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getOverlayBounds(boundary: Polygon): OverlayBounds {
  const [west, south, east, north] = bbox(boundary);
  const longitudeScale = getLongitudeScale((south + north) / 2);
  const latMargin = MARGIN_RATIO * Math.max(north - south, (east - west) * longitudeScale);
  const lngMargin = latMargin / longitudeScale;
  return {
    swLat: roundDegrees(south - latMargin),
    swLng: roundDegrees(west - lngMargin),
    neLat: roundDegrees(north + latMargin),
    neLng: roundDegrees(east + lngMargin),
  };
}
