import { driveStatusAtom } from "@/atoms/drive-atoms";
import { guideModeAtom } from "@/atoms/location-atoms";
import { settingsAtom } from "@/atoms/settings-atom";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import type { Services } from "@/services/services";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { Simulation } from "../simulation";
import type { Journey } from "./journey";
import {
  advanceProgress,
  createProgress,
  findCurrentStop,
  getMeasurements,
  isJourneyFinished,
  type JourneyProgress,
} from "./journey-progress";

const TICK_INTERVAL_MS = 250;

export interface JourneyRunner {
  /** Replaces the current journey, and opens its screen. */
  startJourney: (journey: Journey) => void;
  setPaused: (isPaused: boolean) => void;
  stopJourney: () => void;
  getProgress: () => JourneyProgress | null;
  subscribe: (listener: () => void) => Unsubscribe;
}

/**
 * Moves the simulated position along a journey. The clock is accelerated together with the position, so the app's
 * time rules see the journey at its true speed. Audio cannot be accelerated, so narration runs in real time.
 */
export function createJourneyRunner(
  simulation: Simulation,
  { adapters: { clock }, drive, playback, store, reportError }: Services,
  openLink: (linkPath: string) => void,
): JourneyRunner {
  const progressChanges = createEmitter();
  let progress: JourneyProgress | null = null;
  let lastTickAtMs = 0;
  let stopTicks: Unsubscribe | null = null;

  function setProgress(value: JourneyProgress | null): void {
    progress = value;
    progressChanges.emit();
  }

  /** The screen and the stories load in real time, and must not be overtaken. */
  function isGuideReady(journey: Journey): boolean {
    const isGuideRunning = store.get(guideModeAtom) === journey.mode;
    if (journey.mode === "drive") {
      return !isGuideRunning || !["no-fix", "loading"].includes(store.get(driveStatusAtom).kind);
    }
    if (!store.get(settingsAtom).autoPlay) return true;
    return isGuideRunning && store.get(resumableVisitAtom)?.areaId === journey.areaId;
  }

  function canAdvance(current: JourneyProgress): boolean {
    if (current.isPaused || isJourneyFinished(current)) return false;
    return !findCurrentStop(current) || (isGuideReady(current.journey) && !playback.isBusy());
  }

  function applyProgress(value: JourneyProgress, skippedMs = 0): void {
    setProgress(value);
    const clockOffsetMs = simulation.getState().clockOffsetMs + skippedMs;
    simulation.updateState({ ...getMeasurements(value), clockOffsetMs });
  }

  function handleTick(): void {
    if (progress && canAdvance(progress)) {
      const timeScale = playback.isBusy() ? 1 : simulation.getState().timeScale;
      const skippedMs = (timeScale - 1) * TICK_INTERVAL_MS;
      const elapsedMs = clock.getNowMs() - lastTickAtMs + skippedMs;
      applyProgress(advanceProgress(progress, elapsedMs / 1000), skippedMs);
    }
    lastTickAtMs = clock.getNowMs();
  }

  function stopJourney(): void {
    if (!progress) return;
    stopTicks?.();
    setProgress(null);
    simulation.updateState({ speedMps: null, headingDeg: null });
  }

  playback.subscribe(({ type, item }) => {
    if (progress && type === "started")
      setProgress({ ...progress, playedTitles: [...progress.playedTitles, item.title] });
  });

  return {
    startJourney(journey) {
      stopJourney();
      playback.stopPlayback();
      drive.stopDrive();
      drive.dismissSummary();
      applyProgress(createProgress(journey));
      openLink(journey.linkPath);
      if (journey.mode === "drive") drive.startDrive(journey.destination).catch(reportError);
      lastTickAtMs = clock.getNowMs();
      stopTicks = clock.startInterval(handleTick, TICK_INTERVAL_MS);
    },
    setPaused(isPaused) {
      if (progress) applyProgress({ ...progress, isPaused });
    },
    stopJourney,
    getProgress: () => progress,
    subscribe: progressChanges.subscribe,
  };
}
