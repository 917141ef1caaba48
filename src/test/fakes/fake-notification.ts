import type { GuideNotification } from "@/adapters/notification/notification-adapter";
import { createEmitter } from "@/utils/subscription";

export function createFakeNotification() {
  const stopRequests = createEmitter();
  let visibleNotification: GuideNotification | null = null;
  return {
    requestPermission: () => Promise.resolve(),
    async showNotification(notification: GuideNotification) {
      visibleNotification = notification;
    },
    async hideNotification() {
      visibleNotification = null;
    },
    subscribeToStop: stopRequests.subscribe,

    getNotification: () => visibleNotification,
    pressStop: () => stopRequests.emit(),
  };
}
