import type { LocationFix } from "@/domain/location/fix";
import type { GuideMode } from "@/domain/location/guide-mode";
import type { LocationPermissions } from "@/domain/location/permissions";
import type { Unsubscribe } from "@/utils/subscription";

export interface LocationAdapter {
  /** Never shows a prompt. */
  getPermissions: () => Promise<LocationPermissions>;
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
  openSettings: (page: "app" | "location-services") => Promise<void>;
  /** A quick fix of low accuracy, or null when the system has none. */
  getCurrentFix: () => Promise<LocationFix | null>;
  /** Delivers about one fix a second, also at rest, while the app is in the foreground. */
  watchFixes: (listener: (fix: LocationFix) => void) => Promise<Unsubscribe>;
  watchHeading: (listener: (headingDeg: number) => void) => Promise<Unsubscribe>;
  /** Must be called while the app is in the foreground. */
  startBackgroundUpdates: (mode: GuideMode) => Promise<void>;
  /** Does nothing when updates are not running. */
  stopBackgroundUpdates: () => Promise<void>;
  /** A batch can be late and out of order, and can repeat fixes from `watchFixes`. */
  subscribeToBackgroundFixes: (listener: (fixes: LocationFix[]) => void) => Unsubscribe;
}
