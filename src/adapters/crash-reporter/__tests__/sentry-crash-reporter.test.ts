import { addBreadcrumb, close } from "@sentry/react-native";
import { createApiClient } from "@/api/client";
import { RNSentry } from "@/test/native-modules/rn-sentry";
import { createSentryCrashReporter } from "../sentry-crash-reporter";

// The real SDK runs. Only its native module, which would send the events, is mocked.
jest.mock("@sentry/react-native", () => {
  const { RNSentry: nativeModule } = jest.requireActual("@/test/native-modules/rn-sentry");
  // A copy, since the SDK replaces the module's methods with wrappers.
  jest.requireActual("react-native").NativeModules.RNSentry = { ...nativeModule };
  // Loading the SDK starts an interval, which would keep the process alive.
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual("@sentry/react-native");
});

const DSN = "https://key@sentry.waytale.test/1";
const TOKEN = "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhbmEifQ.c2lnbmF0dXJl";
const NEARBY_URL = "https://api.waytale.test/nearby?lat=43.73235&lng=7.41971";
const FAILURE_MESSAGE = `Failed at 43.73235,7.41971 for josé@example.com with code 493817 and ${TOKEN} on ${NEARBY_URL}`;
const PRIVATE_TEXTS = ["43.73235", "7.41971", "lat=", "example.com", " 493817", TOKEN];

/** Returns the envelope that the SDK hands to its native transport. */
async function captureEnvelope(error) {
  const crashReporter = createSentryCrashReporter(DSN);
  addBreadcrumb({ type: "http", data: { url: NEARBY_URL } });
  const base64Envelope = await new Promise((resolve) => {
    RNSentry.captureEnvelope.mockImplementationOnce(async (envelope) => resolve(envelope));
    crashReporter.captureError(error);
  });
  return Buffer.from(base64Envelope, "base64").toString();
}

function sendFailingRequest() {
  const network = { fetch: () => Promise.reject(new TypeError(FAILURE_MESSAGE)) };
  const api = createApiClient({ apiUrl: "https://api.waytale.test", network, onReachabilityChange: jest.fn() });
  api.setToken(TOKEN);
  return api.sendRequest(new Request(NEARBY_URL), (response) => response.text()).catch((error) => error);
}

// In development the SDK asks Metro to symbolicate each event.
beforeEach(() => jest.replaceProperty(globalThis, "__DEV__", false));
afterEach(() => close());

it("does not start the SDK without a DSN", () => {
  createSentryCrashReporter(undefined).captureError(new Error("Disk full"));

  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

it("reports a caught error with its message", async () => {
  expect(await captureEnvelope(new Error("Disk full"))).toContain('"value":"Disk full"');
});

it.each(PRIVATE_TEXTS)("keeps %j out of the event for a failing request", async (privateText) => {
  const error = await sendFailingRequest();

  expect(await captureEnvelope(error)).not.toContain(privateText);
});

it.each(PRIVATE_TEXTS)("keeps %j out of the event for a native module's multi-line error", async (privateText) => {
  const error = new Error(`Call to function 'start' has been rejected.\n→ Caused by: ${FAILURE_MESSAGE}`);

  expect(await captureEnvelope(error)).not.toContain(privateText);
});

it("keeps the redacted cause of a failing request", async () => {
  const error = await sendFailingRequest();

  expect(await captureEnvelope(error)).toContain(
    "Failed at [number],[number] for [email] with code [code] and [token] on https://api.waytale.test/nearby?[query]",
  );
});

it("omits the properties of a thrown object", async () => {
  expect(await captureEnvelope({ lat: 43.73235 })).not.toContain("43.73235");
});

it("makes the native SDK record no request and keep at most one unsent event", async () => {
  await captureEnvelope(new Error("Disk full"));

  expect(RNSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false, maxCacheItems: 1 }),
  );
});
