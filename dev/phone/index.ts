import { nativePlatformComponents } from "@/adapters/native-platform-components";
import { registerApp } from "@/app/register-app";
import { createPhoneAdapters } from "./create-phone-adapters";
import { registerJourneyMenu } from "./journey-menu";
import { createPhoneSimulation } from "./phone-simulation";

const simulation = createPhoneSimulation();

registerApp(createPhoneAdapters(simulation), nativePlatformComponents)
  .then((services) => registerJourneyMenu(simulation, services))
  .catch(console.error);
