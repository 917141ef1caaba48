import { clamp } from "es-toolkit";
import type { Position } from "geojson";
import type { Bounds } from "../../geo/bounds.ts";
import { getLongitudeScale, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../geo/distance.ts";
import type { Vector } from "./plane-geometry.ts";

const LONGER_SIDE_PX = 2048;
/** Symbols grow more slowly than the map scale, so that they stay legible in a park and modest in a museum. */
const SYMBOL_SCALE_EXPONENT = 0.6;
const MIN_PIXELS_PER_UNIT = 0.55;
const MAX_PIXELS_PER_UNIT = 5;

/** Maps positions to scene units, x east and y south. Every symbol size and line width is in scene units. */
export interface Projection {
  widthPx: number;
  heightPx: number;
  pixelsPerUnit: number;
  projectPosition: (position: Position) => Vector;
}

/** The Web Mercator northing, in degrees of longitude. */
function getMercatorY(lat: number): number {
  return Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function createProjection(bounds: Bounds): Projection {
  const northY = getMercatorY(bounds.neLat);
  const spanX = bounds.neLng - bounds.swLng;
  const spanY = northY - getMercatorY(bounds.swLat);
  const widthPx = Math.round((LONGER_SIDE_PX * spanX) / Math.max(spanX, spanY));
  const heightPx = Math.round((LONGER_SIDE_PX * spanY) / Math.max(spanX, spanY));

  const widthM = spanX * METERS_PER_DEGREE * getLongitudeScale((bounds.swLat + bounds.neLat) / 2);
  const pixelsPerM = widthPx / widthM;
  const symbolScale = pixelsPerM ** SYMBOL_SCALE_EXPONENT;
  const pixelsPerUnit = clamp(symbolScale, MIN_PIXELS_PER_UNIT, MAX_PIXELS_PER_UNIT);

  return {
    widthPx,
    heightPx,
    pixelsPerUnit,
    projectPosition: ([lng = 0, lat = 0]) => [
      (((lng - bounds.swLng) / spanX) * widthPx) / pixelsPerUnit,
      (((northY - getMercatorY(lat)) / spanY) * heightPx) / pixelsPerUnit,
    ],
  };
}
