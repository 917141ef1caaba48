import type { Adapters } from "@/adapters/adapters";
import { readNativeAppInfo } from "@/adapters/app-info/native-app-info";
import { nativeAppState } from "@/adapters/app-state/native-app-state";
import { createNativeAudio } from "@/adapters/audio/native-audio";
import { systemClock } from "@/adapters/clock";
import { openNativeSqlConnection } from "@/adapters/database/native-sql-connection";
import { createFakeBilling } from "../fakeBilling";
import { createSimulatedAudio } from "../simulation/simulated-audio";
import { createSimulatedLocation } from "../simulation/simulated-location";
import { createSimulatedNetwork } from "../simulation/simulated-network";
import type { Simulation } from "../simulation/simulation";
import { createBrowserFileStorage } from "./browser-file-storage";
import { browserNotification } from "./browser-notification";
import { createBrowserScreenReader } from "./browser-screen-reader";
import { browserShare } from "./browser-share";
import { browserTokenStore } from "./browser-token-store";

/** End-to-end tests store the URL of their own server. */
function getApiUrl(): string {
  return localStorage.getItem("apiUrl") ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export function createBrowserAdapters(simulation: Simulation): Adapters {
  return {
    appInfo: readNativeAppInfo(getApiUrl()),
    appleSignIn: null,
    appState: nativeAppState,
    // In a browser, expo-audio keeps the pitch only at the high quality.
    audio: createSimulatedAudio(simulation, createNativeAudio(console.error, "high")),
    clock: systemClock,
    crashReporter: { captureError: console.error },
    createBilling: () => createFakeBilling(simulation),
    fileStorage: createBrowserFileStorage(simulation),
    haptics: { signalArrival: () => Promise.resolve() },
    keepAwake: { setEnabled: () => Promise.resolve() },
    location: createSimulatedLocation(simulation),
    network: createSimulatedNetwork(simulation),
    notification: browserNotification,
    openSqlConnection: openNativeSqlConnection,
    screenReader: createBrowserScreenReader(),
    share: browserShare,
    tokenStore: browserTokenStore,
  };
}
