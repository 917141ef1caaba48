import type { Adapters } from "@/adapters/adapters";
import { createServerBilling } from "@/adapters/billing/server-billing";
import { createFakeAppState } from "./fakes/fake-app-state";
import { createFakeAudio } from "./fakes/fake-audio";
import { createFakeClock } from "./fakes/fake-clock";
import { createFakeCrashReporter } from "./fakes/fake-crash-reporter";
import { createFakeFileStorage } from "./fakes/fake-file-storage";
import { createFakeHaptics } from "./fakes/fake-haptics";
import { createFakeKeepAwake } from "./fakes/fake-keep-awake";
import { createFakeLocation } from "./fakes/fake-location";
import { createFakeNetwork } from "./fakes/fake-network";
import { createFakeNotification } from "./fakes/fake-notification";
import { createFakeScreenReader } from "./fakes/fake-screen-reader";
import { createFakeShare } from "./fakes/fake-share";
import { createFakeTokenStore } from "./fakes/fake-token-store";
import { createNodeSqlConnection } from "./fakes/node-sql-connection";

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/**
 * One fake device. Its storage outlives the services, so a second `createServices(adapters)` is an app restart.
 * Scripts and benchmarks use it too, so no fake depends on Jest or React Native.
 */
export function createFakeAdapters() {
  const sqlConnection = createNodeSqlConnection();
  const appState = createFakeAppState();
  const clock = createFakeClock();
  return {
    appInfo: {
      apiUrl: "https://api.waytale.test",
      version: "1.0.0",
      locale: { languageCode: "en", regionCode: "US", usesMiles: false },
      uses24HourClock: (): boolean => true,
    },
    appleSignIn: null,
    appState,
    audio: createFakeAudio(clock),
    clock,
    crashReporter: createFakeCrashReporter(),
    createBilling: createServerBilling,
    fileStorage: createFakeFileStorage(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation(clock, appState),
    network: createFakeNetwork(),
    notification: createFakeNotification(),
    openSqlConnection: async () => sqlConnection,
    screenReader: createFakeScreenReader(),
    share: createFakeShare(),
    tokenStore: createFakeTokenStore(),
  } satisfies Adapters;
}
