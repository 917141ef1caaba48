import type { Adapters } from "./adapters";
import { readApiUrl, readNativeAppInfo } from "./app-info/native-app-info";
import { nativeAppState } from "./app-state/native-app-state";
import { systemClock } from "./clock";
import { createSentryCrashReporter } from "./crash-reporter/sentry-crash-reporter";
import { openNativeSqlConnection } from "./database/native-sql-connection";
import { nativeNetwork } from "./network/native-network";

export function createNativeAdapters(apiUrl = readApiUrl()): Adapters {
  return {
    appInfo: readNativeAppInfo(apiUrl),
    appState: nativeAppState,
    clock: systemClock,
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    network: nativeNetwork,
    openSqlConnection: openNativeSqlConnection,
  };
}
