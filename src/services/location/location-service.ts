import { headingDegAtom, isLocationAvailableAtom, latestFixAtom } from "@/atoms/location-atoms";
import type { Position } from "@/domain/geo/position";
import { isFixFresh, isFixNewer, normalizeFix, type LocationFix } from "@/domain/location/fix";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";
import type { SettingsService } from "../settings/settings-service";
import { createPermissionFlow, type PermissionFlow } from "./permission-flow";
import { createSharedWatch } from "./shared-watch";

const SIGNAL_CHECK_INTERVAL_MS = 5000;

export interface LocationService extends PermissionFlow {
  /** Null without permission or without a fix. Never shows a prompt. */
  getCurrentFix: () => Promise<LocationFix | null>;
  /** The coordinates of `getCurrentFix`. */
  getCurrentPosition: () => Promise<Position | null>;
  /** Keeps `latestFixAtom` current in the foreground until the result is called. */
  watchFixes: () => Unsubscribe;
  /** Keeps `headingDegAtom` current until the result is called. */
  watchHeading: () => Unsubscribe;
  /** Delivers each fix that is fresh and newer than the last, from the foreground watch or the background task. */
  subscribeToFixes: (listener: (fix: LocationFix) => void) => Unsubscribe;
}

export async function createLocationService(
  context: ServiceContext,
  dependencies: { settings: SettingsService },
): Promise<LocationService> {
  const { adapters, store, reportError } = context;
  const { clock, location } = adapters;
  const permissionFlow = await createPermissionFlow(context, dependencies);
  const freshFixes = createEmitter<LocationFix>();

  function handleFix(reportedFix: LocationFix): void {
    const fix = normalizeFix(reportedFix);
    if (!isFixNewer(fix, store.get(latestFixAtom), clock.getNowMs())) return;
    store.set(latestFixAtom, fix);
    if (isFixFresh(fix, clock.getNowMs())) freshFixes.emit(fix);
  }

  /** Location can be switched from the system's quick settings, which gives the app no event. */
  function checkSignal(): void {
    const lastFixAtMs = store.get(latestFixAtom)?.timestampMs ?? 0;
    if (clock.getNowMs() - lastFixAtMs > SIGNAL_CHECK_INTERVAL_MS)
      permissionFlow.refreshPermissions().catch(reportError);
  }

  async function getCurrentFix(): Promise<LocationFix | null> {
    if (!store.get(isLocationAvailableAtom)) return null;
    const latestFix = store.get(latestFixAtom);
    if (latestFix && isFixFresh(latestFix, clock.getNowMs())) return latestFix;
    const reportedFix = await location.getCurrentFix();
    return reportedFix && normalizeFix(reportedFix);
  }

  const addFixWatch = createSharedWatch(context, () => location.watchFixes(handleFix));
  const addHeadingWatch = createSharedWatch(context, () =>
    location.watchHeading((headingDeg) => store.set(headingDegAtom, Math.round(headingDeg))),
  );

  location.subscribeToBackgroundFixes((fixes) => {
    for (const fix of [...fixes].sort((first, second) => first.timestampMs - second.timestampMs)) handleFix(fix);
  });
  store.sub(isLocationAvailableAtom, () => {
    if (!store.get(isLocationAvailableAtom)) store.set(latestFixAtom, null);
  });

  return {
    ...permissionFlow,
    getCurrentFix,
    async getCurrentPosition() {
      const fix = await getCurrentFix();
      return fix && { lat: fix.lat, lng: fix.lng };
    },
    watchFixes() {
      const removeFixWatch = addFixWatch();
      const stopSignalChecks = clock.startInterval(checkSignal, SIGNAL_CHECK_INTERVAL_MS);
      return () => {
        removeFixWatch();
        stopSignalChecks();
      };
    },
    watchHeading: addHeadingWatch,
    subscribeToFixes: freshFixes.subscribe,
  };
}
