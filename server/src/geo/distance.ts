import type { Position } from "../schemas/position.ts";

const EARTH_RADIUS_M = 6_371_000;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = getLongitudeScale(from.lat) * getLongitudeScale(to.lat);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latTerm + lngScale * lngTerm)));
}
