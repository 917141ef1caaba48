import { registerApp } from "@/app/register-app";
import type { Services } from "@/services/services";
import { createJourneyRunner, type JourneyRunner } from "../simulation/journey/journey-runner";
import type { Simulation } from "../simulation/simulation";
import { browserPlatformComponents } from "./browser-platform-components";
import { createBrowserSimulation } from "./browser-simulation";
import { createBrowserAdapters } from "./create-browser-adapters";

declare global {
  interface Window {
    /** The simulation panel and the end-to-end tests control the app through this handle. */
    waytale?: {
      simulation: Simulation;
      servicesPromise: Promise<Services>;
      runnerPromise: Promise<JourneyRunner>;
    };
  }
}

/** In a browser, React Navigation receives links as `popstate` events. */
function openLink(linkPath: string): void {
  history.replaceState(history.state, "", linkPath);
  dispatchEvent(new PopStateEvent("popstate"));
}

export function startBrowserApp(): void {
  const simulation = createBrowserSimulation();
  const servicesPromise = registerApp(createBrowserAdapters(simulation), browserPlatformComponents);
  const runnerPromise = servicesPromise.then((services) => {
    const runner = createJourneyRunner(simulation, services, openLink);
    // The stored state must not keep the speed of a journey that a reload ends.
    addEventListener("pagehide", runner.stopJourney);
    return runner;
  });
  window.waytale = { simulation, servicesPromise, runnerPromise };
}
