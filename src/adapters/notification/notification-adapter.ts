import type { Unsubscribe } from "@/utils/subscription";

export interface GuideNotification {
  title: string;
  body: string;
  stopLabel: string;
  /** The name of the notification's category in the system settings. */
  channelName: string;
}

/** The notification of Android's location foreground service. iOS shows its own indicator instead. */
export interface NotificationAdapter {
  /** Prompts at most once a launch. A refusal only hides the notification: the service still runs. */
  requestPermission: () => Promise<void>;
  /** The first call starts the service, and must be made while the app is in the foreground. */
  showNotification: (notification: GuideNotification) => Promise<void>;
  hideNotification: () => Promise<void>;
  subscribeToStop: (listener: () => void) => Unsubscribe;
}
