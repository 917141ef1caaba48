import { atom } from "jotai";
import type { Area } from "@/api/types";
import { latestFixAtom, locationIssueAtom } from "@/atoms/location-atoms";
import { activeTrackIdsAtom, lastManualPlayAtMsAtom, playbackStatusAtom } from "@/atoms/playback-atoms";
import { settingsAtom } from "@/atoms/settings-atom";
import { measureProximity } from "@/domain/auto-play/proximity";
import { evaluateSpotTriggers, isManualOverrideActive, type TriggerConditions } from "@/domain/auto-play/spot-trigger";
import { getAutoPlayStatus, type AutoPlayStatus, type DisabledReason } from "@/domain/auto-play/status";
import { recordPresence } from "@/domain/auto-play/visit";
import { isFixOutsideBoundary, isWithinBoundaryMargin } from "@/domain/catalog/area-presence";
import { isFixAccurate } from "@/domain/location/fix";
import type { EntitlementService } from "../membership/entitlement-service";
import { toSpotTrack } from "../playback/playable-tracks";
import type { PlaybackService } from "../playback/playback-service";
import type { ServiceContext } from "../service-context";
import type { VisitService } from "./visit-service";

export interface AreaTrackerDependencies {
  entitlement: EntitlementService;
  playback: PlaybackService;
  visits: VisitService;
}

/** Applies the auto-play rules of one area to the latest fix. */
export interface AreaTracker {
  area: Area;
  routeId: string | null;
  /** In the area, or as close to it as Home's "You're here" allows. */
  isUserAtArea: () => boolean;
  /** False when the fix's accuracy radius overlaps the area. */
  isUserOutside: () => boolean;
  updatePresence: () => void;
  triggerSpots: () => void;
  getStatus: (disabledReason: DisabledReason | null) => AutoPlayStatus;
}

export function createAreaTracker(
  { adapters: { audio, clock }, store }: ServiceContext,
  { entitlement, playback, visits }: AreaTrackerDependencies,
  area: Area,
  routeId: string | null,
): AreaTracker {
  const freeTrackIds = new Set(area.tracks.filter((track) => track.isFree).map((track) => track.id));
  const routeSpotIds = area.routes.find((route) => route.id === routeId)?.spotIds ?? [];
  const proximityAtom = atom((get) => {
    const fix = get(latestFixAtom);
    return fix && measureProximity(area, fix, get(settingsAtom).radiusScale);
  });

  function getTriggerConditions(): TriggerConditions {
    const paidAccess = entitlement.getAccess({ isFree: false, areaId: area.id });
    return {
      isMuseum: area.type === "museum",
      isPlaybackBusy: playback.isBusy(),
      isManualOverrideActive: isManualOverrideActive(store.get(lastManualPlayAtMsAtom), clock.getNowMs()),
      activeTrackIds: store.get(activeTrackIdsAtom),
      getSpotAccess: (spot) => (freeTrackIds.has(spot.audioId) ? "granted" : paidAccess),
    };
  }

  function enqueueSpot(spotId: string): void {
    const spot = area.spots.find(({ id }) => id === spotId);
    if (spot) playback.enqueueItem({ ...toSpotTrack(area, spot), trigger: "proximity" });
  }

  function isUserOutside(): boolean {
    const proximity = store.get(proximityAtom);
    return proximity !== null && !proximity.isInArea && isFixOutsideBoundary(proximity.fix, area.boundary);
  }

  return {
    area,
    routeId,
    isUserAtArea() {
      const proximity = store.get(proximityAtom);
      return proximity !== null && (proximity.isInArea || isWithinBoundaryMargin(proximity.fix, area.boundary));
    },
    isUserOutside,
    updatePresence() {
      const proximity = store.get(proximityAtom);
      if (!proximity || !visits.hasVisit(area.id)) return;
      if (!proximity.isInArea && !isUserOutside()) return;
      visits.saveVisit(area.id, recordPresence(visits.getVisit(area.id), proximity.isInArea, clock.getNowMs()));
    },
    triggerSpots() {
      const proximity = store.get(proximityAtom);
      if (!proximity || !isFixAccurate(proximity.fix)) return;

      const result = evaluateSpotTriggers(visits.getVisit(area.id), proximity, getTriggerConditions());
      visits.saveVisit(area.id, result.visit);
      if (result.shouldPlayLockedCue) audio.playCue("unavailable");
      for (const spot of result.triggeredSpots) enqueueSpot(spot.id);
    },
    getStatus: (disabledReason) =>
      getAutoPlayStatus(store.get(proximityAtom), {
        ...getTriggerConditions(),
        locationIssue: store.get(locationIssueAtom),
        disabledReason,
        isPaused: store.get(playbackStatusAtom) === "paused",
        spotStates: visits.getVisit(area.id).spotStates,
        routeSpotIds,
        nowMs: clock.getNowMs(),
      }),
  };
}
