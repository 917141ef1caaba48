import type { Adapters } from "@/adapters/adapters";
import { readNativeAppInfo } from "@/adapters/app-info/native-app-info";
import { nativeAppState } from "@/adapters/app-state/native-app-state";
import { createNativeAudio } from "@/adapters/audio/native-audio";
import { systemClock } from "@/adapters/clock";
import { openNativeSqlConnection } from "@/adapters/database/native-sql-connection";
import { createFakeBilling } from "../fakeBilling";
import { createSimulatedAudio } from "../simulation/simulated-audio";
import { createSimulatedClock } from "../simulation/simulated-clock";
import { createSimulatedLocation } from "../simulation/simulated-location";
import { createSimulatedNetwork } from "../simulation/simulated-network";
import type { Simulation } from "../simulation/simulation";
import { getBrowserApiUrl } from "./browser-api-url";
import { createBrowserFileStorage } from "./browser-file-storage";
import { browserNotification } from "./browser-notification";
import { createBrowserScreenReader } from "./browser-screen-reader";
import { browserShare } from "./browser-share";
import { browserTokenStore } from "./browser-token-store";

export function createBrowserAdapters(simulation: Simulation): Adapters {
  const clock = createSimulatedClock(simulation, systemClock);
  return {
    appInfo: readNativeAppInfo(getBrowserApiUrl()),
    appleSignIn: null,
    appState: nativeAppState,
    // In a browser, expo-audio keeps the pitch only at the high quality.
    audio: createSimulatedAudio(simulation, createNativeAudio(console.error, "high")),
    clock,
    crashReporter: { captureError: console.error },
    createBilling: () => createFakeBilling(simulation),
    fileStorage: createBrowserFileStorage(simulation),
    haptics: { signalArrival: () => Promise.resolve() },
    keepAwake: { setEnabled: () => Promise.resolve() },
    location: createSimulatedLocation(simulation, clock),
    network: createSimulatedNetwork(simulation),
    notification: browserNotification,
    openSqlConnection: openNativeSqlConnection,
    screenReader: createBrowserScreenReader(),
    share: browserShare,
    tokenStore: browserTokenStore,
  };
}
