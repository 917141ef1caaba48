import type { AppStateAdapter } from "@/adapters/app-state/app-state-adapter";
import type { Clock } from "@/adapters/clock";
import type { Position } from "@/domain/geo/position";
import type { LocationFix } from "@/domain/location/fix";
import type { GuideMode } from "@/domain/location/guide-mode";
import type { LocationPermissions, PermissionState } from "@/domain/location/permissions";
import { createEmitter } from "@/utils/subscription";

type PermissionKind = "foreground" | "background";

/** Every permission is granted by default. */
export function createFakeLocation(clock: Clock, appState: AppStateAdapter) {
  const fixListeners = new Set<{ listener: (fix: LocationFix) => void }>();
  const backgroundFixes = createEmitter<LocationFix[]>();
  const shownPrompts: PermissionKind[] = [];
  const openedSettingsPages: string[] = [];
  const promptAnswers: Record<PermissionKind, PermissionState> = { foreground: "granted", background: "granted" };
  const permissions: LocationPermissions = { ...promptAnswers, isPrecise: true, areServicesEnabled: true };
  let backgroundMode: GuideMode | null = null;
  let lastFix: LocationFix | null = null;

  async function showPrompt(kind: PermissionKind) {
    shownPrompts.push(kind);
    permissions[kind] = promptAnswers[kind];
  }

  return {
    getPermissions: async () => ({ ...permissions }),
    requestForegroundPermission: () => showPrompt("foreground"),
    requestBackgroundPermission: () => showPrompt("background"),
    async openSettings(page: string) {
      openedSettingsPages.push(page);
    },
    getCurrentFix: async () => lastFix,
    async watchFixes(listener: (fix: LocationFix) => void) {
      const subscription = { listener };
      fixListeners.add(subscription);
      return () => fixListeners.delete(subscription);
    },
    watchHeading: async () => () => undefined,
    async startBackgroundUpdates(mode: GuideMode) {
      if (!appState.isActive()) throw new Error("Background updates must start in the foreground");
      backgroundMode = mode;
    },
    async stopBackgroundUpdates() {
      backgroundMode = null;
    },
    subscribeToBackgroundFixes: backgroundFixes.subscribe,

    shownPrompts,
    openedSettingsPages,
    getWatchCount: () => fixListeners.size,
    getBackgroundMode: () => backgroundMode,
    setPermissions: (changes: Partial<LocationPermissions>) => Object.assign(permissions, changes),
    setPromptAnswers: (changes: Partial<typeof promptAnswers>) => Object.assign(promptAnswers, changes),
    emitBackgroundFixes: backgroundFixes.emit,
    /** Delivers a fix as a device does: to watches in the foreground only, and to the task while it runs. */
    emitFix({ lat, lng, ...measurements }: Position & Partial<LocationFix>) {
      const { accuracyM = 5, speedMps = null, headingDeg = null, timestampMs = clock.getNowMs() } = measurements;
      const fix = { lat, lng, accuracyM, speedMps, headingDeg, timestampMs };
      lastFix = fix;
      if (appState.isActive()) for (const { listener } of [...fixListeners]) listener(fix);
      if (backgroundMode) backgroundFixes.emit([fix]);
    },
  };
}
