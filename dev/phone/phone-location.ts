import type { Clock } from "@/adapters/clock";
import type { LocationAdapter } from "@/adapters/location/location-adapter";
import type { LocationFix } from "@/domain/location/fix";
import { createSimulatedLocation } from "../simulation/simulated-location";
import type { Simulation } from "../simulation/simulation";

/** Replaces the phone's fixes while the simulation has a position. Permissions and the background task stay native. */
export function createPhoneLocation(
  simulation: Simulation,
  clock: Clock,
  nativeLocation: LocationAdapter,
): LocationAdapter {
  const simulatedLocation = createSimulatedLocation(simulation, clock);

  function isPositionSimulated(): boolean {
    return simulation.getState().position !== null;
  }

  /** Without the offset, a native fix would be stale on the simulated clock. */
  function addClockOffset(fix: LocationFix): LocationFix {
    return { ...fix, timestampMs: fix.timestampMs + simulation.getState().clockOffsetMs };
  }

  return {
    ...nativeLocation,
    async getCurrentFix() {
      if (isPositionSimulated()) return simulatedLocation.getCurrentFix();
      const fix = await nativeLocation.getCurrentFix();
      return fix && addClockOffset(fix);
    },
    async watchFixes(listener) {
      const stopNativeWatch = await nativeLocation.watchFixes((fix) => {
        if (!isPositionSimulated()) listener(addClockOffset(fix));
      });
      const stopSimulatedWatch = await simulatedLocation.watchFixes(listener);
      return () => {
        stopNativeWatch();
        stopSimulatedWatch();
      };
    },
    subscribeToBackgroundFixes: (listener) =>
      nativeLocation.subscribeToBackgroundFixes((fixes) =>
        listener(isPositionSimulated() ? [] : fixes.map(addClockOffset)),
      ),
  };
}
