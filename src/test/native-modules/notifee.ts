import type { Notification } from "@notifee/react-native";
import { EventType } from "@notifee/react-native/dist/types/Notification";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import { AppState } from "react-native";

export { AndroidForegroundServiceType, AndroidImportance } from "@notifee/react-native/dist/types/NotificationAndroid";
export { EventType };

type EventHandler = (event: object) => unknown;

const handlers: { foreground?: EventHandler; background?: EventHandler } = {};
let isServiceRegistered = false;

export const mockNotificationSystem = { notification: null as Notification | null };

export async function pressMockAction(title: string) {
  const action = mockNotificationSystem.notification?.android?.actions?.find((candidate) => candidate.title === title);
  if (!action) throw new Error(`title must name an action of the visible notification, received ${title}`);
  const handler = AppState.currentState === "active" ? handlers.foreground : handlers.background;
  await handler?.({ type: EventType.ACTION_PRESS, detail: { pressAction: action.pressAction } });
}

export default {
  registerForegroundService() {
    isServiceRegistered = true;
  },
  onForegroundEvent(handler: EventHandler) {
    handlers.foreground = handler;
  },
  onBackgroundEvent(handler: EventHandler) {
    handlers.background = handler;
  },
  requestPermission: jest.fn(() => Promise.resolve()),
  createChannel: () => Promise.resolve(),
  /** Checks the notification with the library's own validator. */
  async displayNotification(notification: Notification) {
    if (!isServiceRegistered) throw new Error("registerForegroundService must be called first");
    validateNotification(notification);
    mockNotificationSystem.notification = notification;
  },
  async stopForegroundService() {
    mockNotificationSystem.notification = null;
  },
};

beforeEach(() => {
  mockNotificationSystem.notification = null;
});
