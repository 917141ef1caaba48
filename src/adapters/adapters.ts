import type { ApiClient } from "@/api/client";
import type { AppInfo } from "./app-info/app-info";
import type { AppStateAdapter } from "./app-state/app-state-adapter";
import type { AppleSignInAdapter } from "./apple-sign-in/apple-sign-in-adapter";
import type { AudioAdapter } from "./audio/audio-adapter";
import type { Billing } from "./billing/billing";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crash-reporter/crash-reporter";
import type { SqlConnection } from "./database/sql-connection";
import type { FileStorage } from "./file-storage/file-storage";
import type { HapticsAdapter } from "./haptics/haptics-adapter";
import type { KeepAwakeAdapter } from "./keep-awake/keep-awake-adapter";
import type { LocationAdapter } from "./location/location-adapter";
import type { NetworkAdapter } from "./network/network-adapter";
import type { NotificationAdapter } from "./notification/notification-adapter";
import type { ScreenReaderAdapter } from "./screen-reader/screen-reader-adapter";
import type { ShareAdapter } from "./share/share-adapter";
import type { TokenStore } from "./token-store/token-store";

/** Every device capability that the app uses. An entry point supplies them. */
export interface Adapters {
  appInfo: AppInfo;
  /** Null where Sign in with Apple does not exist. */
  appleSignIn: AppleSignInAdapter | null;
  appState: AppStateAdapter;
  audio: AudioAdapter;
  clock: Clock;
  crashReporter: CrashReporter;
  createBilling: (api: ApiClient) => Billing;
  fileStorage: FileStorage;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  notification: NotificationAdapter;
  openSqlConnection: () => Promise<SqlConnection>;
  screenReader: ScreenReaderAdapter;
  share: ShareAdapter;
  tokenStore: TokenStore;
}
