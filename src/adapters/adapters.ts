import type { AppInfo } from "./app-info/app-info";
import type { AppStateAdapter } from "./app-state/app-state-adapter";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crash-reporter/crash-reporter";
import type { SqlConnection } from "./database/sql-connection";
import type { NetworkAdapter } from "./network/network-adapter";

/** Every device capability that the app uses. An entry point supplies them. */
export interface Adapters {
  appInfo: AppInfo;
  appState: AppStateAdapter;
  clock: Clock;
  crashReporter: CrashReporter;
  network: NetworkAdapter;
  openSqlConnection: () => Promise<SqlConnection>;
}
