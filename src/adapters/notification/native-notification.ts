import notifee, { AndroidForegroundServiceType, AndroidImportance, EventType, type Event } from "@notifee/react-native";
import { Platform } from "react-native";
import { createEmitter } from "@/utils/subscription";
import type { GuideNotification, NotificationAdapter } from "./notification-adapter";

const CHANNEL_ID = "guide";
const NOTIFICATION_ID = "guide";
const STOP_ACTION_ID = "stop";
/** A drawable resource that a config plugin adds. */
const SMALL_ICON_NAME = "notification_icon";

let emitStopRequest: (() => void) | undefined;

/** Notifee renders a notification's text as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.ACTION_PRESS && detail.pressAction?.id === STOP_ACTION_ID) emitStopRequest?.();
}

// Notifee requires these at module scope. The runner never settles: `stopForegroundService` ends the service.
if (Platform.OS === "android") {
  notifee.registerForegroundService(() => new Promise(() => undefined));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(event).then(handleEvent));
}

async function showNotification({ title, body, stopLabel, channelName }: GuideNotification): Promise<void> {
  if (Platform.OS !== "android") return;
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName, importance: AndroidImportance.LOW });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: "default" },
      actions: [{ title: stopLabel, pressAction: { id: STOP_ACTION_ID } }],
    },
  });
}

export function createNativeNotification(): NotificationAdapter {
  const stopRequests = createEmitter();
  emitStopRequest = stopRequests.emit;
  let hasRequestedPermission = false;

  return {
    async requestPermission() {
      // A request changes the app state, and a failed start is retried on that change, so a second one could loop.
      if (Platform.OS !== "android" || hasRequestedPermission) return;
      hasRequestedPermission = true;
      await notifee.requestPermission();
    },
    showNotification,
    async hideNotification() {
      if (Platform.OS === "android") await notifee.stopForegroundService();
    },
    subscribeToStop: stopRequests.subscribe,
  };
}
