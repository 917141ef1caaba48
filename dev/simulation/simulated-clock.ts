import type { Clock } from "@/adapters/clock";
import type { Simulation } from "./simulation";

/**
 * Runs ahead of `baseClock` by the time that journeys have skipped. An entry point must persist `clockOffsetMs`:
 * the app distrusts its cached entitlement when the clock moves back.
 */
export function createSimulatedClock(simulation: Simulation, baseClock: Clock): Clock {
  return {
    getNowMs: () => baseClock.getNowMs() + simulation.getState().clockOffsetMs,
    startInterval: baseClock.startInterval,
  };
}
