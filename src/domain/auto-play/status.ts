import { isFixAccurate, isFixFresh } from "../location/fix";
import type { LocationIssue } from "../location/permissions";
import { findNearestSpot, type Proximity, type SpotDistance, type TriggerSpot } from "./proximity";
import { getReachedSpots, type TriggerConditions } from "./spot-trigger";
import { isSpotConsumed, type SpotStates } from "./visit";

/** `off` is the user's setting. `stopped` follows the notification's Stop, or two hours without movement. */
export type DisabledReason = "off" | "stopped" | "drive-active";

export type AutoPlayStatus =
  | { kind: LocationIssue | DisabledReason | "no-fix" | "weak-gps" | "paused" | "manual-override" | "all-played" }
  | { kind: "outside-area"; distanceM: number }
  | { kind: "locked" | "needs-connection"; spotId: string; spotName: string }
  | { kind: "next"; spotId: string; spotName: string; distanceM: number };

interface StatusConditions extends TriggerConditions {
  locationIssue: LocationIssue | null;
  disabledReason: DisabledReason | null;
  isPaused: boolean;
  spotStates: SpotStates;
  /** The active route's spots in walking order. Empty without a route. */
  routeSpotIds: string[];
  nowMs: number;
}

/** Follows the route from its last consumed spot, and otherwise selects the nearest candidate. */
function findNextSpot(candidates: SpotDistance[], { routeSpotIds, spotStates }: StatusConditions): SpotDistance | null {
  const lastConsumedIndex = routeSpotIds.findLastIndex((spotId) => isSpotConsumed(spotStates, spotId));
  for (const spotId of routeSpotIds.slice(lastConsumedIndex + 1)) {
    if (spotStates[spotId] === "missed") continue;
    const candidate = candidates.find(({ spot }) => spot.id === spotId);
    if (candidate) return candidate;
  }
  return findNearestSpot(candidates);
}

function getLockedStatus(spot: TriggerSpot | undefined, { getSpotAccess }: StatusConditions): AutoPlayStatus | null {
  if (!spot) return null;
  const access = getSpotAccess(spot);
  return access === "granted" ? null : { kind: access, spotId: spot.id, spotName: spot.name };
}

function getSpotStatus(proximity: Proximity, conditions: StatusConditions): AutoPlayStatus {
  const { spotStates, activeTrackIds, getSpotAccess } = conditions;
  const isRemaining = (spot: TriggerSpot): boolean =>
    !isSpotConsumed(spotStates, spot.id) && !activeTrackIds.has(spot.audioId);

  const spotInRange = getReachedSpots(proximity, conditions.isMuseum).find(isRemaining);
  const lockedStatus = getLockedStatus(spotInRange, conditions);
  if (lockedStatus) return lockedStatus;
  if (spotInRange && conditions.isManualOverrideActive && !conditions.isPlaybackBusy)
    return { kind: "manual-override" };

  const remainingSpots = proximity.spotDistances.filter(({ spot }) => isRemaining(spot));
  const playableSpots = remainingSpots.filter(({ spot }) => getSpotAccess(spot) === "granted");
  const next = findNextSpot(playableSpots, conditions);
  if (next) return { kind: "next", spotId: next.spot.id, spotName: next.spot.name, distanceM: next.distanceM };
  return getLockedStatus(findNearestSpot(remainingSpots)?.spot, conditions) ?? { kind: "all-played" };
}

/** Says what is next and how far away, or why nothing plays. `proximity` is null before the first fix. */
export function getAutoPlayStatus(proximity: Proximity | null, conditions: StatusConditions): AutoPlayStatus {
  if (conditions.locationIssue) return { kind: conditions.locationIssue };
  if (conditions.disabledReason) return { kind: conditions.disabledReason };
  if (!proximity || !isFixFresh(proximity.fix, conditions.nowMs)) return { kind: "no-fix" };
  if (!isFixAccurate(proximity.fix)) return { kind: "weak-gps" };

  const nearestSpotOutside = proximity.isInArea ? null : findNearestSpot(proximity.spotDistances);
  if (nearestSpotOutside) return { kind: "outside-area", distanceM: nearestSpotOutside.distanceM };
  return conditions.isPaused ? { kind: "paused" } : getSpotStatus(proximity, conditions);
}
