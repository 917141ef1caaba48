import type { DeviceLocale } from "@/domain/settings";

/** Facts about this build and this device. */
export interface AppInfo {
  /** Without a trailing slash. */
  apiUrl: string;
  version: string | null;
  locale: DeviceLocale;
  /** Reads the system setting, which can change while the app is in the background. */
  uses24HourClock: () => boolean;
  termsUrl?: string;
  privacyUrl?: string;
}
