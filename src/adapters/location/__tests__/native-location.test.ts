import { Linking, Platform } from "react-native";
import { mockAppState } from "@/test/native-modules/app-state";
import { emitMockLocation, mockLocationSystem } from "@/test/native-modules/expo-location";
import { executeMockTask } from "@/test/native-modules/expo-task-manager";
import { createNativeLocation } from "../native-location";

jest.mock("expo-location", () => jest.requireActual("@/test/native-modules/expo-location"));
jest.mock("expo-task-manager", () => jest.requireActual("@/test/native-modules/expo-task-manager"));

const nativeLocation = createNativeLocation();
const POSITION = { lat: 43.731, lng: 7.423 };

beforeEach(() => {
  mockAppState();
});

it.each(["undetermined", "granted", "denied", "blocked"] as const)("reads a permission that is %s", async (state) => {
  mockLocationSystem.permissions.foreground = state;

  expect(await nativeLocation.getPermissions()).toMatchObject({ foreground: state, isPrecise: true });
});

it("tells an approximate permission from a precise one", async () => {
  mockLocationSystem.isPrecise = false;

  expect(await nativeLocation.getPermissions()).toMatchObject({ foreground: "granted", isPrecise: false });
});

it("converts a watched location to a fix", async () => {
  const listener = jest.fn();
  await nativeLocation.watchFixes(listener);

  await emitMockLocation(POSITION, { accuracy: 8, speed: 1.4, heading: 270 });

  expect(listener).toHaveBeenCalledWith({
    ...POSITION,
    accuracyM: 8,
    speedMps: 1.4,
    headingDeg: 270,
    timestampMs: expect.any(Number),
  });
});

it("treats a speed of 0 as unknown on Android only", async () => {
  await emitMockLocation(POSITION, { speed: 0 });

  const fix = await nativeLocation.getCurrentFix();

  expect(fix?.speedMps).toBe(Platform.select({ ios: 0, android: null }));
});

it("gives no current fix when the system has none", async () => {
  expect(await nativeLocation.getCurrentFix()).toBeNull();
});

it.each([
  [{ trueHeading: 10, magHeading: 12 }, 10],
  [{ trueHeading: -1, magHeading: 12 }, 12],
  [{ trueHeading: -20, magHeading: 12 }, 340],
])("converts the compass reading %j to %i°", async (reading, expectedHeadingDeg) => {
  const listener = jest.fn();
  await nativeLocation.watchHeading(listener);

  for (const emitHeading of mockLocationSystem.headingListeners) emitHeading(reading);

  expect(listener).toHaveBeenCalledWith(expectedHeadingDeg);
});

it("opens the system's location page on Android, and the app's settings on iOS", async () => {
  await nativeLocation.openSettings("location-services");

  expect(Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent })).toHaveBeenCalledTimes(1);
});

describe("background updates", () => {
  it.each([
    ["walk", 3],
    ["drive", 2],
  ] as const)("for a %s have no distance filter and no service of their own", async (mode, activityType) => {
    await nativeLocation.startBackgroundUpdates(mode);

    expect(mockLocationSystem.optionsByTaskName.get("guide-location")).toEqual({
      accuracy: 5,
      activityType,
      distanceInterval: 0,
      timeInterval: 2000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  it("continue after a task error without data", async () => {
    const listener = jest.fn();
    nativeLocation.subscribeToBackgroundFixes(listener);
    await nativeLocation.startBackgroundUpdates("walk");

    await executeMockTask("guide-location", { data: null, error: { code: 0, message: "kCLErrorLocationUnknown" } });
    await emitMockLocation(POSITION);

    expect(listener.mock.calls).toEqual([[[expect.objectContaining(POSITION)]]]);
  });

  it("can be stopped when they never started", async () => {
    await expect(nativeLocation.stopBackgroundUpdates()).resolves.toBeUndefined();
  });
});
