import { atom } from "jotai";
import type { LocationFix } from "@/domain/location/fix";
import type { GuideMode } from "@/domain/location/guide-mode";
import { getLocationIssue, type LocationPermissions } from "@/domain/location/permissions";
import { settingsAtom } from "./settings-atom";

export const locationPermissionsAtom = atom<LocationPermissions>({
  foreground: "undetermined",
  background: "undetermined",
  isPrecise: true,
  areServicesEnabled: true,
});

export const locationIssueAtom = atom((get) => getLocationIssue(get(locationPermissionsAtom)));

/** True when the system delivers fixes, even approximate ones. */
export const isLocationAvailableAtom = atom((get) => {
  const { foreground, areServicesEnabled } = get(locationPermissionsAtom);
  return foreground === "granted" && areServicesEnabled;
});

export const isBackgroundLocationAllowedAtom = atom(
  (get) => get(settingsAtom).backgroundLocation && get(locationPermissionsAtom).background === "granted",
);

export const isDisclosureVisibleAtom = atom(false);

/** Changes about once a second: read it in leaf components only. */
export const latestFixAtom = atom<LocationFix | null>(null);

/** The compass heading, clockwise from north. */
export const headingDegAtom = atom<number | null>(null);

/** The guide that is running. */
export const guideModeAtom = atom<GuideMode | null>(null);

export const isForegroundOnlyAtom = atom(
  (get) => get(guideModeAtom) !== null && get(isLocationAvailableAtom) && !get(isBackgroundLocationAllowedAtom),
);
