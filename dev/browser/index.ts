import { registerApp } from "@/app/register-app";
import { browserPlatformComponents } from "./browser-platform-components";
import { createBrowserSimulation } from "./browser-simulation";
import { createBrowserAdapters } from "./create-browser-adapters";

const simulation = createBrowserSimulation();
const servicesPromise = registerApp(createBrowserAdapters(simulation), browserPlatformComponents);

// End-to-end tests drive the simulation through this handle.
Object.assign(window, { waytale: { simulation, servicesPromise } });
