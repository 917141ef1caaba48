import { RADIANS_PER_DEGREE } from "@/constants/units";
import type { Position } from "./position";

export const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE_LAT = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. geolib's `getDistance` rounds its result and uses the equatorial radius. */
export function getDistanceM(from: Position, to: Position): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

/** Returns a copy of `positions`, nearest to `origin` first. */
export function sortByDistance<Item extends Position>(positions: Item[], origin: Position): Item[] {
  return [...positions].sort((first, second) => getDistanceM(origin, first) - getDistanceM(origin, second));
}
