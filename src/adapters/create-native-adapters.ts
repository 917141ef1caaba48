import type { Adapters } from "./adapters";
import { readApiUrl, readNativeAppInfo } from "./app-info/native-app-info";
import { nativeAppState } from "./app-state/native-app-state";
import { nativeAppleSignIn } from "./apple-sign-in/native-apple-sign-in";
import { createServerBilling } from "./billing/server-billing";
import { systemClock } from "./clock";
import { createSentryCrashReporter } from "./crash-reporter/sentry-crash-reporter";
import { openNativeSqlConnection } from "./database/native-sql-connection";
import { nativeKeepAwake } from "./keep-awake/native-keep-awake";
import { nativeNetwork } from "./network/native-network";
import { nativeScreenReader } from "./screen-reader/native-screen-reader";
import { nativeTokenStore } from "./token-store/native-token-store";

export function createNativeAdapters(apiUrl = readApiUrl()): Adapters {
  return {
    appInfo: readNativeAppInfo(apiUrl),
    appleSignIn: nativeAppleSignIn,
    appState: nativeAppState,
    clock: systemClock,
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    createBilling: createServerBilling,
    keepAwake: nativeKeepAwake,
    network: nativeNetwork,
    openSqlConnection: openNativeSqlConnection,
    screenReader: nativeScreenReader,
    tokenStore: nativeTokenStore,
  };
}
