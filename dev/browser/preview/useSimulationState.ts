import { useSyncExternalStore } from "react";
import type { Simulation, SimulationState } from "../../simulation/simulation";

export function useSimulationState(simulation: Simulation): SimulationState {
  return useSyncExternalStore(simulation.subscribe, simulation.getState);
}
