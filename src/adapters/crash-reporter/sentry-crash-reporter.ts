import { captureException, init } from "@sentry/react-native";
import type { CrashReporter } from "./crash-reporter";

/** Reports nothing when `dsn` is unset. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) init({ dsn, enableNetworkBreadcrumbs: false, maxBreadcrumbs: 0 });
  return { captureError: (error) => captureException(error) };
}
