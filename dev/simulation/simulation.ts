import type { Position } from "@/domain/geo/position";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";

/** `will-grant` and `will-deny` are an unanswered permission, with the answer that its prompt will get. */
type SimulatedPermission = "will-grant" | "will-deny" | "granted" | "denied" | "blocked";

/** The conditions that the dev entries' fake adapters present to the app. */
export interface SimulationState {
  network: "online" | "offline" | "unresponsive";
  freeSpaceMb: number;
  billingOutcome: "success" | "cancel" | "failure" | "slow";
  position: Position | null;
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  foregroundPermission: SimulatedPermission;
  backgroundPermission: SimulatedPermission;
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
  /** Simulated seconds per real second, while a journey runs and no narration plays. */
  timeScale: number;
  /** How far the simulated clock is ahead of the system clock. */
  clockOffsetMs: number;
}

export interface Simulation {
  getState: () => SimulationState;
  updateState: (changes: Partial<SimulationState>) => void;
  subscribe: (listener: (state: SimulationState) => void) => Unsubscribe;
}

const PLACE_D_ARMES_MONACO = { lat: 43.73235, lng: 7.4197 };

const DEFAULT_STATE: SimulationState = {
  network: "online",
  freeSpaceMb: 8000,
  billingOutcome: "success",
  position: PLACE_D_ARMES_MONACO,
  accuracyM: 8,
  speedMps: null,
  headingDeg: null,
  foregroundPermission: "will-grant",
  backgroundPermission: "will-grant",
  isLocationPrecise: true,
  areLocationServicesEnabled: true,
  timeScale: 10,
  clockOffsetMs: 0,
};

export function createSimulation(initialState: Partial<SimulationState> = {}): Simulation {
  const stateChanges = createEmitter<SimulationState>();
  let state = { ...DEFAULT_STATE, ...initialState };
  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      stateChanges.emit(state);
    },
    subscribe: stateChanges.subscribe,
  };
}
