import { getGreatCircleBearing } from "geolib";
import { getDistanceM } from "../geo/distance";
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
  const [spot] = [...spots].sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
  return spot
    ? { spot, distanceM: getDistanceM(spot, position), bearingDeg: getGreatCircleBearing(spot, position) }
    : null;
}
