import type { Adapters } from "@/adapters/adapters";
import { createServerBilling } from "@/adapters/billing/server-billing";
import { createFakeAppState } from "./fakes/fake-app-state";
import { createFakeClock } from "./fakes/fake-clock";
import { createFakeCrashReporter } from "./fakes/fake-crash-reporter";
import { createFakeKeepAwake } from "./fakes/fake-keep-awake";
import { createFakeNetwork } from "./fakes/fake-network";
import { createFakeScreenReader } from "./fakes/fake-screen-reader";
import { createFakeTokenStore } from "./fakes/fake-token-store";
import { createNodeSqlConnection } from "./fakes/node-sql-connection";

/**
 * One fake device. Its storage outlives the services, so a second `createServices(adapters)` is an app restart.
 * Scripts and benchmarks use it too, so no fake depends on Jest or React Native.
 */
export function createFakeAdapters() {
  const sqlConnection = createNodeSqlConnection();
  const clock = createFakeClock();
  return {
    appInfo: { apiUrl: "https://api.waytale.test", version: "1.0.0", locale: { languageCode: "en", usesMiles: false } },
    appleSignIn: null,
    appState: createFakeAppState(),
    clock,
    crashReporter: createFakeCrashReporter(),
    createBilling: createServerBilling,
    keepAwake: createFakeKeepAwake(),
    network: createFakeNetwork(),
    openSqlConnection: async () => sqlConnection,
    screenReader: createFakeScreenReader(),
    tokenStore: createFakeTokenStore(),
  } satisfies Adapters;
}
