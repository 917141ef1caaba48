import type { Area } from "@/api/types";
import { guideModeAtom, locationIssueAtom } from "@/atoms/location-atoms";
import { playbackStatusAtom } from "@/atoms/playback-atoms";
import { settingsAtom } from "@/atoms/settings-atom";
import { autoPlayStatusAtom, visitsAtom } from "@/atoms/visit-atoms";
import type { DisabledReason } from "@/domain/auto-play/status";
import type { Unsubscribe } from "@/utils/subscription";
import type { DriveService } from "../drive/drive-service";
import { STATUS_INTERVAL_MS } from "../guide-session/guide-session";
import type { LocationService } from "../location/location-service";
import type { ServiceContext } from "../service-context";
import type { SettingsService } from "../settings/settings-service";
import { createAreaTracker, type AreaTracker } from "./area-tracker";
import { createWalkGuide, type WalkGuideDependencies } from "./walk-guide";

export interface AutoPlayService {
  /**
   * Declares that the area's guide is on screen, until the result is called.
   * Auto-play starts on the first fix at the area, and then outlives the screen.
   */
  openArea: (area: Area, routeId: string | null) => Unsubscribe;
  /** Stores the setting. Turning it on also undoes a Stop and, from an area's guide, ends a drive. */
  setAutoPlay: (isEnabled: boolean) => Promise<void>;
  /** Stops auto-play and its location updates. The setting and the played spots stay. */
  stopVisit: () => void;
}

interface Dependencies extends WalkGuideDependencies {
  drive: DriveService;
  location: LocationService;
  settings: SettingsService;
}

export async function createAutoPlayService(
  context: ServiceContext,
  dependencies: Dependencies,
): Promise<AutoPlayService> {
  const { adapters, store } = context;
  const { drive, location, settings, visits } = dependencies;
  let visibleTracker: AreaTracker | null = null;
  let isStopped = false;
  const walkGuide = await createWalkGuide(context, dependencies, () => {
    isStopped = true;
    updateStatus();
  });

  function getDisabledReason(): DisabledReason | null {
    if (!store.get(settingsAtom).autoPlay) return "off";
    if (store.get(guideModeAtom) === "drive") return "drive-active";
    return isStopped ? "stopped" : null;
  }

  function updateStatus(): void {
    if (visibleTracker) store.set(autoPlayStatusAtom, visibleTracker.getStatus(getDisabledReason()));
  }

  function startGuideIfAtArea(tracker: AreaTracker): void {
    visits.removeEndedVisits();
    tracker.updatePresence();
    const canStart = getDisabledReason() === null && store.get(locationIssueAtom) === null;
    // In the background only a running walk can move to another area. A walk that has just ended stays ended.
    const hasLocationUpdates = adapters.appState.isActive() || walkGuide.getRunningAreaId() !== null;
    if (canStart && hasLocationUpdates && tracker.isUserAtArea()) walkGuide.startGuide(tracker);
  }

  location.subscribeToFixes(() => {
    if (visibleTracker && visibleTracker.area.id !== walkGuide.getRunningAreaId()) startGuideIfAtArea(visibleTracker);
    updateStatus();
  });
  store.sub(settingsAtom, () => {
    if (!store.get(settingsAtom).autoPlay) walkGuide.stopGuide();
    updateStatus();
  });
  store.sub(visitsAtom, () => {
    if (visibleTracker && !isStopped) walkGuide.recordManualVisit(visibleTracker);
  });
  for (const statusInput of [guideModeAtom, locationIssueAtom, playbackStatusAtom, visitsAtom]) {
    store.sub(statusInput, updateStatus);
  }

  return {
    openArea(area, routeId) {
      const tracker = createAreaTracker(context, dependencies, area, routeId);
      visibleTracker = tracker;
      isStopped = false;
      if (area.id === walkGuide.getRunningAreaId()) walkGuide.startGuide(tracker);
      else walkGuide.recordManualVisit(tracker);
      updateStatus();

      const stopWatch = location.watchFixes();
      const stopStatusUpdates = adapters.clock.startInterval(updateStatus, STATUS_INTERVAL_MS);
      return () => {
        stopWatch();
        stopStatusUpdates();
        if (visibleTracker === tracker) visibleTracker = null;
      };
    },
    async setAutoPlay(isEnabled) {
      if (isEnabled && visibleTracker) drive.stopDrive();
      isStopped = false;
      await settings.updateSettings({ autoPlay: isEnabled });
    },
    stopVisit: walkGuide.stopGuide,
  };
}
