import type { Adapters } from "./adapters";
import { readApiUrl, readNativeAppInfo } from "./app-info/native-app-info";
import { nativeAppState } from "./app-state/native-app-state";
import { nativeAppleSignIn } from "./apple-sign-in/native-apple-sign-in";
import { createNativeAudio } from "./audio/native-audio";
import { createServerBilling } from "./billing/server-billing";
import { systemClock } from "./clock";
import { createSentryCrashReporter } from "./crash-reporter/sentry-crash-reporter";
import { openNativeSqlConnection } from "./database/native-sql-connection";
import { createNativeFileStorage } from "./file-storage/native-file-storage";
import { nativeHaptics } from "./haptics/native-haptics";
import { nativeKeepAwake } from "./keep-awake/native-keep-awake";
import { createNativeLocation } from "./location/native-location";
import { nativeNetwork } from "./network/native-network";
import { createNativeNotification } from "./notification/native-notification";
import { nativeScreenReader } from "./screen-reader/native-screen-reader";
import { nativeShare } from "./share/native-share";
import { nativeTokenStore } from "./token-store/native-token-store";

export function createNativeAdapters(apiUrl = readApiUrl()): Adapters {
  const crashReporter = createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    appInfo: readNativeAppInfo(apiUrl),
    appleSignIn: nativeAppleSignIn,
    appState: nativeAppState,
    audio: createNativeAudio(crashReporter.captureError),
    clock: systemClock,
    crashReporter,
    createBilling: createServerBilling,
    fileStorage: createNativeFileStorage(),
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    location: createNativeLocation(),
    network: nativeNetwork,
    notification: createNativeNotification(),
    openSqlConnection: openNativeSqlConnection,
    screenReader: nativeScreenReader,
    share: nativeShare,
    tokenStore: nativeTokenStore,
  };
}
