import { registerApp } from "@/app/register-app";
import { createBrowserSimulation } from "./browser-simulation";
import { createBrowserAdapters } from "./create-browser-adapters";

const simulation = createBrowserSimulation();
const servicesPromise = registerApp(createBrowserAdapters(simulation));

// End-to-end tests drive the simulation through this handle.
Object.assign(window, { waytale: { simulation, servicesPromise } });
