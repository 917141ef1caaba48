import { Platform } from "react-native";
import notifee, { mockNotificationSystem } from "@/test/native-modules/notifee";
import { createNativeNotification } from "../native-notification";

jest.mock("@notifee/react-native", () => jest.requireActual("@/test/native-modules/notifee"));

const nativeNotification = createNativeNotification();
const NOTIFICATION = { title: "Le Rocher", body: "Next: Cathedral", stopLabel: "Stop", channelName: "Auto-play" };
const LOCATION_SERVICE_TYPE = 8;

it("runs a location foreground service on Android only", async () => {
  await nativeNotification.showNotification(NOTIFICATION);

  const service = expect.objectContaining({
    asForegroundService: true,
    foregroundServiceTypes: [LOCATION_SERVICE_TYPE],
  });
  expect(mockNotificationSystem.notification?.android).toEqual(Platform.select({ android: service }));
});

it("escapes a name that Android would render as HTML", async () => {
  await nativeNotification.showNotification({ ...NOTIFICATION, body: "Next: <b>Q&A" });

  expect(mockNotificationSystem.notification?.body).toBe(Platform.select({ android: "Next: &lt;b>Q&amp;A" }));
});

it("stops the service when it is hidden", async () => {
  await nativeNotification.showNotification(NOTIFICATION);

  await nativeNotification.hideNotification();

  expect(mockNotificationSystem.notification).toBeNull();
});

it("requests the permission once on Android, and never on iOS", async () => {
  const notification = createNativeNotification();
  await notification.requestPermission();

  await notification.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
