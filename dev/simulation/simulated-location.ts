import type { Clock } from "@/adapters/clock";
import type { LocationAdapter } from "@/adapters/location/location-adapter";
import type { LocationFix } from "@/domain/location/fix";
import type { PermissionState } from "@/domain/location/permissions";
import type { Unsubscribe } from "@/utils/subscription";
import type { Simulation, SimulationState } from "./simulation";

const FIX_INTERVAL_MS = 500;

const ALL_PERMISSIONS_GRANTED: Partial<SimulationState> = {
  foregroundPermission: "granted",
  backgroundPermission: "granted",
  isLocationPrecise: true,
};

function toPermissionState(permission: SimulationState["foregroundPermission"]): PermissionState {
  return permission === "will-grant" || permission === "will-deny" ? "undetermined" : permission;
}

export function createSimulatedLocation(simulation: Simulation, clock: Clock): LocationAdapter {
  function readFix(): LocationFix | null {
    const { position, accuracyM, speedMps, headingDeg } = simulation.getState();
    return position && { ...position, accuracyM, speedMps, headingDeg, timestampMs: clock.getNowMs() };
  }

  function answerPrompt(key: "foregroundPermission" | "backgroundPermission"): Promise<void> {
    const permission = simulation.getState()[key];
    if (permission === "will-grant") simulation.updateState({ [key]: "granted" });
    if (permission === "will-deny") simulation.updateState({ [key]: "denied" });
    return Promise.resolve();
  }

  /** Delivers each new position at once, so that a fast journey skips none, and repeats the fix at rest. */
  function watchFixes(listener: (fix: LocationFix) => void): Promise<Unsubscribe> {
    let deliveredPosition = simulation.getState().position;

    function deliverFix(): void {
      deliveredPosition = simulation.getState().position;
      const fix = readFix();
      if (fix) listener(fix);
    }

    const stopInterval = clock.startInterval(deliverFix, FIX_INTERVAL_MS);
    const unsubscribe = simulation.subscribe(({ position }) => {
      if (position !== deliveredPosition) deliverFix();
    });
    return Promise.resolve(() => {
      stopInterval();
      unsubscribe();
    });
  }

  return {
    getPermissions() {
      const state = simulation.getState();
      return Promise.resolve({
        foreground: toPermissionState(state.foregroundPermission),
        background: toPermissionState(state.backgroundPermission),
        isPrecise: state.isLocationPrecise,
        areServicesEnabled: state.areLocationServicesEnabled,
      });
    },
    requestForegroundPermission: () => answerPrompt("foregroundPermission"),
    requestBackgroundPermission: () => answerPrompt("backgroundPermission"),
    // There is no Settings app, so this applies what the user went there to change.
    openSettings(page) {
      simulation.updateState(page === "app" ? ALL_PERMISSIONS_GRANTED : { areLocationServicesEnabled: true });
      return Promise.resolve();
    },
    getCurrentFix: () => Promise.resolve(readFix()),
    watchFixes,
    watchHeading: (listener) =>
      watchFixes(({ headingDeg }) => {
        if (headingDeg !== null) listener(headingDeg);
      }),
    startBackgroundUpdates: () => Promise.resolve(),
    stopBackgroundUpdates: () => Promise.resolve(),
    subscribeToBackgroundFixes: () => () => undefined,
  };
}
