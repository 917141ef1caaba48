import type { LocationAdapter } from "@/adapters/location/location-adapter";
import type { LocationFix } from "@/domain/location/fix";
import type { PermissionState } from "@/domain/location/permissions";
import type { Simulation, SimulationState } from "./simulation";

const FIX_INTERVAL_MS = 500;

function toPermissionState(permission: SimulationState["foregroundPermission"]): PermissionState {
  return permission === "will-grant" || permission === "will-deny" ? "undetermined" : permission;
}

export function createSimulatedLocation(simulation: Simulation): LocationAdapter {
  function readFix(): LocationFix | null {
    const { position, accuracyM, speedMps, headingDeg } = simulation.getState();
    return position && { ...position, accuracyM, speedMps, headingDeg, timestampMs: Date.now() };
  }

  function answerPrompt(key: "foregroundPermission" | "backgroundPermission"): Promise<void> {
    const permission = simulation.getState()[key];
    if (permission === "will-grant") simulation.updateState({ [key]: "granted" });
    if (permission === "will-deny") simulation.updateState({ [key]: "denied" });
    return Promise.resolve();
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
    openSettings: () => Promise.resolve(),
    getCurrentFix: () => Promise.resolve(readFix()),
    watchFixes(listener) {
      const timer = setInterval(() => {
        const fix = readFix();
        if (fix) listener(fix);
      }, FIX_INTERVAL_MS);
      return Promise.resolve(() => clearInterval(timer));
    },
    watchHeading: () => Promise.resolve(() => undefined),
    startBackgroundUpdates: () => Promise.resolve(),
    stopBackgroundUpdates: () => Promise.resolve(),
    subscribeToBackgroundFixes: () => () => undefined,
  };
}
