import { getGreatCircleBearing } from "geolib";
import { getDistanceM, sortByDistance } from "../geo/distance";
import type { Position } from "../geo/position";

interface RelativePosition<Spot> {
  spot: Spot;
  distanceM: number;
  /** From `spot`. */
  bearingDeg: number;
}

/** Expresses `position` relative to the nearest of `spots`. Returns null when `spots` is empty. */
export function getRelativePosition<Spot extends Position>(
  position: Position,
  spots: Spot[],
): RelativePosition<Spot> | null {
  const [spot] = sortByDistance(spots, position);
  return spot
    ? { spot, distanceM: getDistanceM(spot, position), bearingDeg: getGreatCircleBearing(spot, position) }
    : null;
}
