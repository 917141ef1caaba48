import { createSimulation, type Simulation, type SimulationState } from "../simulation/simulation";

const STORAGE_KEY = "simulation";

/** The state survives a reload, so that a reload is a cold start under the same conditions. */
export function createBrowserSimulation(): Simulation {
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") as Partial<SimulationState>;
  const simulation = createSimulation(storedState);
  simulation.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return simulation;
}
