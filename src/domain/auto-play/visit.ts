import { HOUR_MS, MINUTE_MS } from "@/constants/units";

const OUTSIDE_TIMEOUT_MS = 30 * MINUTE_MS;
/** Ends a visit whose departure was never observed, because location updates had stopped. */
const INACTIVITY_TIMEOUT_MS = 8 * HOUR_MS;
/** Limits how often a fix changes the visit, since every change is written to storage. */
const ACTIVITY_RESOLUTION_MS = 60_000;

export type SpotState = "played" | "skipped" | "missed";

/** By spot id. A spot that the visit has not reached has no state. */
export type SpotStates = Partial<Record<string, SpotState>>;

export interface Visit {
  id: string;
  lastActiveAtMs: number;
  outsideSinceMs: number | null;
  spotStates: SpotStates;
  /** Spots that cannot trigger until the user has left their radius. */
  disarmedSpotIds: string[];
  /** Spots that came into range while a manual play was overriding auto-play. */
  deferredSpotIds: string[];
  hasPlayedLockedCue: boolean;
  /** The spot whose narration has started and not ended. It stays set when the process dies. */
  activeSpotId: string | null;
}

export function createVisit(id: string, nowMs: number): Visit {
  return {
    id,
    lastActiveAtMs: nowMs,
    outsideSinceMs: null,
    spotStates: {},
    disarmedSpotIds: [],
    deferredSpotIds: [],
    hasPlayedLockedCue: false,
    activeSpotId: null,
  };
}

export function hasVisitEnded({ outsideSinceMs, lastActiveAtMs }: Visit, nowMs: number): boolean {
  if (outsideSinceMs !== null && nowMs - outsideSinceMs >= OUTSIDE_TIMEOUT_MS) return true;
  return nowMs - lastActiveAtMs >= INACTIVITY_TIMEOUT_MS;
}

/** Returns `visit` itself when nothing changes. */
export function recordPresence(visit: Visit, isInArea: boolean, nowMs: number): Visit {
  if (!isInArea) return visit.outsideSinceMs === null ? { ...visit, outsideSinceMs: nowMs } : visit;

  const isCurrent = visit.outsideSinceMs === null && nowMs - visit.lastActiveAtMs < ACTIVITY_RESOLUTION_MS;
  return isCurrent ? visit : { ...visit, outsideSinceMs: null, lastActiveAtMs: nowMs };
}

/**
 * Disarms the spot, so that a missed or unmarked one does not trigger again where the user stands.
 * It also counts as presence: inside a museum there may be no fix to show that the user came in.
 */
export function setSpotState(visit: Visit, spotId: string, state: SpotState | undefined, nowMs: number): Visit {
  return {
    ...recordPresence(visit, true, nowMs),
    spotStates: { ...visit.spotStates, [spotId]: state },
    disarmedSpotIds: [...new Set([...visit.disarmedSpotIds, spotId])],
    deferredSpotIds: visit.deferredSpotIds.filter((id) => id !== spotId),
  };
}

/** A played or skipped spot does not trigger again in its visit. */
export function isSpotConsumed(spotStates: SpotStates, spotId: string): boolean {
  const state = spotStates[spotId];
  return state === "played" || state === "skipped";
}
