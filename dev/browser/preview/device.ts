import type { Journey } from "../../simulation/journey/journey";
import type { JourneyRunner } from "../../simulation/journey/journey-runner";
import type { Simulation, SimulationState } from "../../simulation/simulation";

/** The simulated phone in the frame, as the panel controls it. */
export interface Device {
  simulation: Simulation;
  runner: JourneyRunner;
  /** Applies `changes` as the system's Settings would: the app reads its permissions again. */
  updatePermissions: (changes: Partial<SimulationState>) => void;
  /** Answers any unanswered permission prompt first, so that one click starts the guide. */
  startJourney: (journey: Journey) => Promise<void>;
}

/** Resolves to null when the app has failed to start. The frame then shows the error. */
export async function connectDevice(frameWindow: Window | null): Promise<Device | null> {
  if (!frameWindow?.waytale) return null;
  const { simulation, servicesPromise, runnerPromise } = frameWindow.waytale;
  const runner = await runnerPromise.catch(() => null);
  if (!runner) return null;
  const { adapters, location, reportError } = await servicesPromise;

  return {
    simulation,
    runner,
    updatePermissions(changes) {
      simulation.updateState(changes);
      location.refreshPermissions().catch(reportError);
    },
    async startJourney(journey) {
      await adapters.location.requestForegroundPermission();
      await adapters.location.requestBackgroundPermission();
      await location.refreshPermissions();
      runner.startJourney(journey);
    },
  };
}
