import type { Position } from "../schemas/position.ts";
import { getLongitudeScale, METERS_PER_DEGREE } from "./distance.ts";

export interface Bounds {
  swLat: number;
  swLng: number;
  neLat: number;
  neLng: number;
}

export function getBounds(positions: Position[]): Bounds {
  const bounds = { swLat: 90, swLng: 180, neLat: -90, neLng: -180 };
  for (const { lat, lng } of positions) {
    bounds.swLat = Math.min(bounds.swLat, lat);
    bounds.swLng = Math.min(bounds.swLng, lng);
    bounds.neLat = Math.max(bounds.neLat, lat);
    bounds.neLng = Math.max(bounds.neLng, lng);
  }
  return bounds;
}

/** Returns the box that covers a circle, or two boxes when the circle crosses the antimeridian. */
export function getCircleBoxes(center: Position, radiusM: number): Bounds[] {
  const latSpan = radiusM / METERS_PER_DEGREE;
  const swLat = Math.max(-90, center.lat - latSpan);
  const neLat = Math.min(90, center.lat + latSpan);
  const createBox = (swLng: number, neLng: number): Bounds => ({ swLat, swLng, neLat, neLng });

  const highestLat = Math.max(Math.abs(swLat), Math.abs(neLat));
  const lngSpan = latSpan / getLongitudeScale(highestLat);
  if (lngSpan >= 180) return [createBox(-180, 180)];

  const westLng = center.lng - lngSpan;
  const eastLng = center.lng + lngSpan;
  if (westLng < -180) return [createBox(westLng + 360, 180), createBox(-180, eastLng)];
  if (eastLng > 180) return [createBox(westLng, 180), createBox(-180, eastLng - 360)];
  return [createBox(westLng, eastLng)];
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  const hasLatOverlap = first.swLat <= second.neLat && second.swLat <= first.neLat;
  const hasLngOverlap = first.swLng <= second.neLng && second.swLng <= first.neLng;
  return hasLatOverlap && hasLngOverlap;
}
