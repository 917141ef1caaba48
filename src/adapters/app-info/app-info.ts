import type { DeviceLocale } from "@/domain/settings";

/** Facts about this build and this device that are fixed while the app runs. */
export interface AppInfo {
  /** Without a trailing slash. */
  apiUrl: string;
  version: string | null;
  locale: DeviceLocale;
  termsUrl?: string;
  privacyUrl?: string;
}
