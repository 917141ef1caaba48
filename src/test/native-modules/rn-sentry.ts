const NATIVE_BREADCRUMB = { type: "http", data: { url: "https://api.waytale.test/nearby?lat=43.73235&lng=7.41971" } };

/** The native module of @sentry/react-native. Assign it to `NativeModules.RNSentry` before the SDK loads. */
export const RNSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => undefined),
  fetchNativeDeviceContexts: jest.fn(async () => ({ breadcrumbs: [NATIVE_BREADCRUMB] })),
  fetchNativeRelease: jest.fn(async () => ({ id: "app.waytale", version: "1.0.0", build: "1" })),
  fetchNativeSdkInfo: jest.fn(async () => null),
  fetchModules: jest.fn(async () => null),
  addBreadcrumb: jest.fn(),
  addListener: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  removeListeners: jest.fn(),
  setContext: jest.fn(),
  setExtra: jest.fn(),
  setTag: jest.fn(),
};
