import type { NotificationAdapter } from "@/adapters/notification/notification-adapter";

/** A browser has no foreground service, so it shows no notification for one. */
export const browserNotification: NotificationAdapter = {
  requestPermission: () => Promise.resolve(),
  showNotification: () => Promise.resolve(),
  hideNotification: () => Promise.resolve(),
  subscribeToStop: () => () => undefined,
};
