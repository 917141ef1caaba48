import { Storage } from "expo-sqlite/kv-store";
import { createSimulation, type Simulation } from "../simulation/simulation";

const CLOCK_OFFSET_KEY = "simulation-clock-offset-ms";

/** Starts with no simulated position, so the phone's own GPS is used. */
export function createPhoneSimulation(): Simulation {
  const simulation = createSimulation({ position: null, clockOffsetMs: Number(Storage.getItemSync(CLOCK_OFFSET_KEY)) });
  simulation.subscribe(({ clockOffsetMs }) => Storage.setItemSync(CLOCK_OFFSET_KEY, String(clockOffsetMs)));
  return simulation;
}
