import { isBackgroundLocationAllowedAtom, isLocationAvailableAtom } from "@/atoms/location-atoms";
import type { GuideMode } from "@/domain/location/guide-mode";
import { i18n } from "@/i18n/i18n";
import { createSerialQueue } from "@/utils/serial-queue";
import type { PlaybackService } from "../playback/playback-service";
import type { ServiceContext } from "../service-context";

export interface NotificationText {
  title: string;
  body: string;
}

interface BackgroundRequest extends NotificationText {
  mode: GuideMode;
}

interface BackgroundUpdates {
  /** Null stops the updates. A start waits for the permission and for the foreground. */
  setRequest: (request: BackgroundRequest | null) => void;
  isRunning: () => boolean;
}

function isSameRequest(first: BackgroundRequest | null, second: BackgroundRequest | null): boolean {
  return first?.mode === second?.mode && first?.title === second?.title && first?.body === second?.body;
}

/** Synchronizes the location task, its notification and the media service with the running guide. */
export function createBackgroundUpdates(
  { adapters, store, reportError }: ServiceContext,
  { playback }: { playback: PlaybackService },
): BackgroundUpdates {
  const { appState, location, notification } = adapters;
  // Serial, so that a slow start cannot finish after the stop that followed it.
  const enqueueTask = createSerialQueue();
  let pendingRequest: BackgroundRequest | null = null;
  let appliedRequest: BackgroundRequest | null = null;

  function showNotification({ title, body }: NotificationText): Promise<void> {
    const labels = { stopLabel: i18n.t("notification.stop"), channelName: i18n.t("notification.channelName") };
    return notification.showNotification({ title, body, ...labels });
  }

  async function stopUpdates(): Promise<void> {
    appliedRequest = null;
    playback.setGuideTitle(null);
    await Promise.all([location.stopBackgroundUpdates(), notification.hideNotification()]);
  }

  async function startUpdates(request: BackgroundRequest): Promise<void> {
    try {
      await notification.requestPermission();
      await location.startBackgroundUpdates(request.mode);
      await showNotification(request);
      playback.setGuideTitle(request.title);
      appliedRequest = request;
    } catch (error) {
      await stopUpdates();
      // A start is refused when the phone locks during it, and is repeated on the next foreground.
      if (appState.isActive()) throw error;
    }
  }

  async function applyRequest(): Promise<void> {
    const request = store.get(isBackgroundLocationAllowedAtom) ? pendingRequest : null;
    if (isSameRequest(request, appliedRequest)) return;

    if (!request) {
      await stopUpdates();
    } else if (request.mode === appliedRequest?.mode) {
      await showNotification(request);
      appliedRequest = request;
    } else if (appState.isActive() && store.get(isLocationAvailableAtom)) {
      await startUpdates(request);
    }
  }

  function syncUpdates(): void {
    enqueueTask(applyRequest).catch(reportError);
  }

  /** The task's registration outlives the process, so the system can run it for a guide that no longer exists. */
  function stopOrphanedTask(): void {
    enqueueTask(async () => {
      if (!appliedRequest) await stopUpdates();
    }).catch(reportError);
  }

  stopOrphanedTask();
  location.subscribeToBackgroundFixes(stopOrphanedTask);
  appState.subscribe(syncUpdates);
  store.sub(isBackgroundLocationAllowedAtom, syncUpdates);
  store.sub(isLocationAvailableAtom, syncUpdates);

  return {
    setRequest(request) {
      if (isSameRequest(request, pendingRequest)) return;
      pendingRequest = request;
      syncUpdates();
    },
    isRunning: () => appliedRequest !== null,
  };
}
