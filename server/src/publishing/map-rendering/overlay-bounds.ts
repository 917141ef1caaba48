import { bbox } from "@turf/bbox";
import { round } from "es-toolkit";
import type { Polygon } from "geojson";
import type { Bounds } from "../../geo/bounds.ts";
import { getLongitudeScale, METERS_PER_DEGREE } from "../../geo/distance.ts";

/** The margin on every side, as a fraction of the boundary's longer side. */
const MARGIN_RATIO = 0.25;
/** A large area spends its pixels on itself rather than on distant streets. */
const MAX_MARGIN_M = 400;
const COORDINATE_DECIMALS = 6;

export function getOverlayBounds(boundary: Polygon): Bounds {
  const [west, south, east, north] = bbox(boundary);
  const longitudeScale = getLongitudeScale((south + north) / 2);
  const longerSide = Math.max(north - south, (east - west) * longitudeScale);
  const latMargin = Math.min(MARGIN_RATIO * longerSide, MAX_MARGIN_M / METERS_PER_DEGREE);
  const lngMargin = latMargin / longitudeScale;
  return {
    swLat: round(south - latMargin, COORDINATE_DECIMALS),
    swLng: round(west - lngMargin, COORDINATE_DECIMALS),
    neLat: round(north + latMargin, COORDINATE_DECIMALS),
    neLng: round(east + lngMargin, COORDINATE_DECIMALS),
  };
}
