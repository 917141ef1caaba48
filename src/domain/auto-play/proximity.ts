import { isPointInPolygon } from "geolib";
import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";
import type { LocationFix } from "../location/fix";

export interface TriggerSpot extends Position {
  id: string;
  name: string;
  audioId: string;
  triggerRadiusM: number;
}

export interface SpotDistance {
  spot: TriggerSpot;
  distanceM: number;
  /** The trigger radius, scaled by the user's setting. */
  radiusM: number;
}

/** Where one fix lies in relation to an area and its spots. */
export interface Proximity {
  fix: LocationFix;
  spotDistances: SpotDistance[];
  /** Nearest first. */
  spotsInRange: TriggerSpot[];
  /** Inside the boundary, or in range of a spot. */
  isInArea: boolean;
}

export function measureProximity(
  area: { spots: TriggerSpot[]; boundary: Position[] },
  fix: LocationFix,
  radiusScale: number,
): Proximity {
  const spotDistances = area.spots.map((spot) => ({
    spot,
    distanceM: getDistanceM(fix, spot),
    radiusM: spot.triggerRadiusM * radiusScale,
  }));
  const spotsInRange = spotDistances
    .filter(({ distanceM, radiusM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ spot }) => spot);
  const isInArea = spotsInRange.length > 0 || isPointInPolygon(fix, area.boundary);
  return { fix, spotDistances, spotsInRange, isInArea };
}

export function findNearestSpot(spotDistances: SpotDistance[]): SpotDistance | null {
  let nearest: SpotDistance | null = null;
  for (const candidate of spotDistances) {
    if (!nearest || candidate.distanceM < nearest.distanceM) nearest = candidate;
  }
  return nearest;
}
