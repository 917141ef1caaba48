import { getElapsedMs } from "@/utils/elapsed-time";
import type { Access } from "../access/access";
import type { Proximity, TriggerSpot } from "./proximity";
import { isSpotConsumed, type Visit } from "./visit";

const MANUAL_OVERRIDE_MS = 60_000;
/** Keeps GPS jitter at the edge of a radius from counting as leaving and returning. */
const EXIT_MARGIN_M = 5;

export interface TriggerConditions {
  isMuseum: boolean;
  isPlaybackBusy: boolean;
  isManualOverrideActive: boolean;
  /** The current track and the queued ones. */
  activeTrackIds: ReadonlySet<string>;
  getSpotAccess: (spot: TriggerSpot) => Access;
}

interface TriggerResult {
  /** The same object when nothing changed. */
  visit: Visit;
  /** Nearest first. */
  triggeredSpots: TriggerSpot[];
  shouldPlayLockedCue: boolean;
}

export function isManualOverrideActive(lastManualPlayAtMs: number | null, nowMs: number): boolean {
  return lastManualPlayAtMs !== null && getElapsedMs(lastManualPlayAtMs, nowMs) < MANUAL_OVERRIDE_MS;
}

/** Rearms the spots that the user has left, and lists the deferred ones among them as missed. */
function recordSpotExits(visit: Visit, { spotDistances }: Proximity): Visit {
  const nearbySpots = spotDistances.filter(({ distanceM, radiusM }) => distanceM <= radiusM + EXIT_MARGIN_M);
  const nearbySpotIds = new Set(nearbySpots.map(({ spot }) => spot.id));
  const isNearby = (spotId: string): boolean => nearbySpotIds.has(spotId);
  if (visit.disarmedSpotIds.every(isNearby) && visit.deferredSpotIds.every(isNearby)) return visit;

  const spotStates = { ...visit.spotStates };
  for (const spotId of visit.deferredSpotIds) {
    if (!isNearby(spotId)) spotStates[spotId] = "missed";
  }
  return {
    ...visit,
    spotStates,
    disarmedSpotIds: visit.disarmedSpotIds.filter(isNearby),
    deferredSpotIds: visit.deferredSpotIds.filter(isNearby),
  };
}

/** In a museum all radii overlap, so the user has reached only the nearest exhibit. */
export function getReachedSpots({ spotsInRange }: Proximity, isMuseum: boolean): TriggerSpot[] {
  return isMuseum ? spotsInRange.slice(0, 1) : spotsInRange;
}

/** An exhibit is never queued or deferred: it triggers only in silence. */
function findCandidateSpots(visit: Visit, proximity: Proximity, conditions: TriggerConditions): TriggerSpot[] {
  if (conditions.isMuseum && (conditions.isPlaybackBusy || conditions.isManualOverrideActive)) return [];

  return getReachedSpots(proximity, conditions.isMuseum).filter(
    (spot) =>
      !isSpotConsumed(visit.spotStates, spot.id) &&
      !visit.disarmedSpotIds.includes(spot.id) &&
      !conditions.activeTrackIds.has(spot.audioId),
  );
}

function addDeferredSpots(visit: Visit, spots: TriggerSpot[]): Visit {
  const deferredSpotIds = [...new Set([...visit.deferredSpotIds, ...spots.map((spot) => spot.id)])];
  return deferredSpotIds.length === visit.deferredSpotIds.length ? visit : { ...visit, deferredSpotIds };
}

function removeDeferredSpots(visit: Visit, spots: TriggerSpot[]): Visit {
  const deferredSpotIds = visit.deferredSpotIds.filter((spotId) => !spots.some((spot) => spot.id === spotId));
  return deferredSpotIds.length === visit.deferredSpotIds.length ? visit : { ...visit, deferredSpotIds };
}

/** Applies the proximity rule to one fix, which must be fresh and accurate. */
export function evaluateSpotTriggers(
  previousVisit: Visit,
  proximity: Proximity,
  conditions: TriggerConditions,
): TriggerResult {
  const visit = recordSpotExits(previousVisit, proximity);
  const candidateSpots = findCandidateSpots(visit, proximity, conditions);
  const playableSpots = candidateSpots.filter((spot) => conditions.getSpotAccess(spot) === "granted");

  if (conditions.isManualOverrideActive) {
    return { visit: addDeferredSpots(visit, playableSpots), triggeredSpots: [], shouldPlayLockedCue: false };
  }

  const isSilentAtLockedSpot = candidateSpots.length > 0 && playableSpots.length === 0 && !conditions.isPlaybackBusy;
  if (isSilentAtLockedSpot && !visit.hasPlayedLockedCue) {
    return { visit: { ...visit, hasPlayedLockedCue: true }, triggeredSpots: [], shouldPlayLockedCue: true };
  }

  return {
    visit: removeDeferredSpots(visit, playableSpots),
    triggeredSpots: playableSpots,
    shouldPlayLockedCue: false,
  };
}
