import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Linking, Platform } from "react-native";
import { MINUTE_MS } from "@/constants/units";
import type { LocationFix } from "@/domain/location/fix";
import type { PermissionState } from "@/domain/location/permissions";
import { createEmitter } from "@/utils/subscription";
import type { LocationAdapter } from "./location-adapter";

const LOCATION_TASK_NAME = "guide-location";
const MAX_LAST_KNOWN_AGE_MS = 2 * MINUTE_MS;

/** Without `distanceInterval: 0`, Android reports only every 25 m, which is too coarse for a 30 m radius. */
const UPDATE_OPTIONS = { accuracy: Location.Accuracy.Highest, distanceInterval: 0 };
const FOREGROUND_INTERVAL_MS = 1000;
const BACKGROUND_INTERVAL_MS = 2000;

let emitBackgroundFixes: ((fixes: LocationFix[]) => void) | undefined;

/** Android reports an unknown speed or heading as 0. */
function toMeasurement(value: number | null): number | null {
  return Platform.OS === "android" && value === 0 ? null : value;
}

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: toMeasurement(coords.speed),
    headingDeg: toMeasurement(coords.heading),
    timestampMs: timestamp,
  };
}

function toPermissionState({ granted, status, canAskAgain }: Location.PermissionResponse): PermissionState {
  if (granted) return "granted";
  if (status === Location.PermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

/** `trueHeading` is -1 when it is unknown, and can be another negative angle on Android. */
function toHeadingDeg({ trueHeading, magHeading }: Location.LocationHeadingObject): number {
  return ((trueHeading === -1 ? magHeading : trueHeading) + 360) % 360;
}

// The task is defined at module scope, because the system can start the bundle for it with no screen.
defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, ({ data, error }) => {
  // An error is a transient failure to get a fix. It has no data, and updates continue.
  if (!error) emitBackgroundFixes?.(data.locations.map(toFix));
  return Promise.resolve();
});

export function createNativeLocation(): LocationAdapter {
  const backgroundFixes = createEmitter<LocationFix[]>();
  emitBackgroundFixes = backgroundFixes.emit;

  return {
    async getPermissions() {
      const [foreground, background, areServicesEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        foreground: toPermissionState(foreground),
        background: toPermissionState(background),
        isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
        areServicesEnabled,
      };
    },
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    openSettings(page) {
      const hasSystemPage = page === "location-services" && Platform.OS === "android";
      return hasSystemPage ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS") : Linking.openSettings();
    },
    async getCurrentFix() {
      const lastKnownLocation = await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS });
      if (lastKnownLocation) return toFix(lastKnownLocation);
      const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
      return Location.getCurrentPositionAsync(options).then(toFix, () => null);
    },
    async watchFixes(listener) {
      const options = { ...UPDATE_OPTIONS, timeInterval: FOREGROUND_INTERVAL_MS, mayShowUserSettingsDialog: false };
      const subscription = await Location.watchPositionAsync(options, (location) => listener(toFix(location)));
      return () => subscription.remove();
    },
    async watchHeading(listener) {
      const subscription = await Location.watchHeadingAsync((heading) => listener(toHeadingDeg(heading)));
      return () => subscription.remove();
    },
    // The `foregroundService` option stays unset: the notification adapter runs the only location service.
    startBackgroundUpdates: (mode) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...UPDATE_OPTIONS,
        timeInterval: BACKGROUND_INTERVAL_MS,
        activityType: mode === "drive" ? Location.ActivityType.AutomotiveNavigation : Location.ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      }),
    async stopBackgroundUpdates() {
      const hasStarted = await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
      if (hasStarted) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    },
    subscribeToBackgroundFixes: backgroundFixes.subscribe,
  };
}
