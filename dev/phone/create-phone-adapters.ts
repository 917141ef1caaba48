import Constants from "expo-constants";
import type { Adapters } from "@/adapters/adapters";
import { createNativeAdapters } from "@/adapters/create-native-adapters";
import { getDevApiUrl } from "../api-url";
import { createFakeBilling } from "../fakeBilling";
import { createSimulatedClock } from "../simulation/simulated-clock";
import type { Simulation } from "../simulation/simulation";
import { createPhoneLocation } from "./phone-location";

/** The computer's LAN address, at which the phone has reached Metro. */
function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("expoConfig.hostUri is unset. Load this entry from the Metro server of `npm run dev`.");
  return new URL(`http://${hostUri}`).hostname;
}

export function createPhoneAdapters(simulation: Simulation): Adapters {
  const nativeAdapters = createNativeAdapters(getDevApiUrl(getMetroHostname()));
  const clock = createSimulatedClock(simulation, nativeAdapters.clock);
  return {
    ...nativeAdapters,
    clock,
    createBilling: () => createFakeBilling(simulation),
    location: createPhoneLocation(simulation, clock, nativeAdapters.location),
  };
}
