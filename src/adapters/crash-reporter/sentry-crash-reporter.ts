import { captureException, init, type ErrorEvent, type Exception } from "@sentry/react-native";
import type { CrashReporter } from "./crash-reporter";
import { redactText } from "./redact-text";

function redactException(exception: Exception): void {
  exception.value &&= redactText(exception.value);
  // The SDK parses a message's later lines as stack frames when they contain a URL or a path.
  for (const frame of exception.stacktrace?.frames ?? []) {
    frame.function &&= redactText(frame.function);
    frame.filename &&= redactText(frame.filename);
  }
}

function redactEvent(event: ErrorEvent): ErrorEvent {
  // The SDK merges native breadcrumbs into an event whatever `maxBreadcrumbs` is.
  delete event.breadcrumbs;
  // Holds the properties of a thrown value that is not an Error.
  delete event.extra;
  delete event.request;
  delete event.user;

  event.message &&= redactText(event.message);
  for (const exception of event.exception?.values ?? []) redactException(exception);
  return event;
}

/** Reports nothing when `dsn` is unset. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError: () => undefined };

  init({
    dsn,
    beforeSend: redactEvent,
    // A native crash skips `beforeSend`, so request URLs must never be recorded as breadcrumbs.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    // Only crashes and caught errors are sent. TurboModuleContext would send call statistics every 30 s.
    integrations: (defaults) => defaults.filter(({ name }) => name !== "TurboModuleContext"),
    enableAppHangTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // The native SDKs send each event from a disk cache, so 1 is the minimum. A newer event replaces an unsent one.
    maxCacheItems: 1,
  });
  return { captureError: (error) => captureException(error) };
}
