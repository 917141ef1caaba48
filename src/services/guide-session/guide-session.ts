import { guideModeAtom, latestFixAtom } from "@/atoms/location-atoms";
import type { LocationFix } from "@/domain/location/fix";
import type { GuideMode } from "@/domain/location/guide-mode";
import { STATIONARY_TIMEOUT_MS, updateMovement, type Movement } from "@/domain/location/movement";
import type { Unsubscribe } from "@/utils/subscription";
import type { LocationService } from "../location/location-service";
import type { PlaybackService } from "../playback/playback-service";
import type { ServiceContext } from "../service-context";
import { createBackgroundUpdates, type NotificationText } from "./background-updates";

export const STATUS_INTERVAL_MS = 1000;

interface Guide {
  mode: GuideMode;
  handleFix: (fix: LocationFix) => void;
  /** Called every second while timers run. Android suspends them in the background, so no trigger may depend on it. */
  handleTick: () => void;
  /** Called when the session ends without `stopSession`: by Stop, after two hours at rest, or for the other guide. */
  handleStop: () => void;
}

/** Location updates and the notification for auto-play or Drive, of which one runs at a time. */
export interface GuideSession {
  startSession: (guide: Guide) => void;
  stopSession: () => void;
  /** Background updates start with the first text. */
  setNotificationText: (text: NotificationText) => void;
}

export function createGuideSession(
  context: ServiceContext,
  { location, playback }: { location: LocationService; playback: PlaybackService },
): GuideSession {
  const { adapters, store } = context;
  const { appState, clock, notification } = adapters;
  const backgroundUpdates = createBackgroundUpdates(context, { playback });
  let session: { guide: Guide; movement: Movement; subscriptions: Unsubscribe[] } | null = null;

  function stopSession(): void {
    for (const unsubscribe of session?.subscriptions ?? []) unsubscribe();
    session = null;
    backgroundUpdates.setRequest(null);
    store.set(guideModeAtom, null);
  }

  function interruptSession(): void {
    const guide = session?.guide;
    stopSession();
    guide?.handleStop();
  }

  function stopSessionIfStationary(): void {
    if (session && clock.getNowMs() - session.movement.movedAtMs >= STATIONARY_TIMEOUT_MS) interruptSession();
  }

  function handleTick(): void {
    stopSessionIfStationary();
    session?.guide.handleTick();
  }

  function handleFix(fix: LocationFix): void {
    if (!session || !(appState.isActive() || backgroundUpdates.isRunning())) return;
    session.movement = updateMovement(session.movement, fix, clock.getNowMs());
    playback.checkStall();
    session.guide.handleFix(fix);
    stopSessionIfStationary();
  }

  location.subscribeToFixes(handleFix);
  notification.subscribeToStop(() => {
    playback.stopPlayback();
    interruptSession();
  });

  return {
    startSession(guide) {
      interruptSession();
      session = {
        guide,
        movement: { position: store.get(latestFixAtom), movedAtMs: clock.getNowMs() },
        subscriptions: [location.watchFixes(), clock.startInterval(handleTick, STATUS_INTERVAL_MS)],
      };
      store.set(guideModeAtom, guide.mode);
    },
    stopSession,
    setNotificationText(text) {
      if (session) backgroundUpdates.setRequest({ ...text, mode: session.guide.mode });
    },
  };
}
