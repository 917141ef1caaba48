import { getGreatCircleBearing } from "geolib";
import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";

const COMPASS_DIRECTIONS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;
const SECTOR_DEG = 360 / COMPASS_DIRECTIONS.length;

interface RelativePosition<Spot> {
  spot: Spot;
  distanceM: number;
  /** From `spot`. */
  direction: (typeof COMPASS_DIRECTIONS)[number];
}

/** Expresses `position` relative to the nearest of `spots`. Returns null when `spots` is empty. */
export function getRelativePosition<Spot extends Position>(
  position: Position,
  spots: Spot[],
): RelativePosition<Spot> | null {
  const [spot] = [...spots].sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
  if (!spot) return null;

  // The last half sector rounds to 360°, which is north again.
  const direction = COMPASS_DIRECTIONS[Math.round(getGreatCircleBearing(spot, position) / SECTOR_DEG)] ?? "n";
  return { spot, distanceM: getDistanceM(spot, position), direction };
}
