import { act } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { createNativeAdapters } from "@/adapters/create-native-adapters";
import { nativePlatformComponents } from "@/adapters/native-platform-components";
import { createServices } from "@/app/create-services";
import type { Position } from "@/domain/geo/position";
import { flushPromises } from "./flush-promises";
import { mockAppState } from "./native-modules/app-state";
import { getMockPlayers, mockAudioSystem } from "./native-modules/expo-audio";
import { mockFileDigest } from "./native-modules/expo-file-system";
import { emitMockLocation, mockLocationSystem } from "./native-modules/expo-location";
import { renderApp } from "./render-app";

// Importing this module mocks every native module and installs fake timers.
jest.mock("@notifee/react-native", () => jest.requireActual("./native-modules/notifee"));
jest.mock("@react-native-community/datetimepicker", () => jest.requireActual("./native-modules/datetimepicker"));
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: (error) => console.error(error) }));
jest.mock("expo-apple-authentication", () => jest.requireActual("./native-modules/expo-apple-authentication"));
jest.mock("expo-audio", () => jest.requireActual("./native-modules/expo-audio"));
jest.mock("expo-haptics", () => jest.requireActual("./native-modules/expo-haptics"));
jest.mock("expo-keep-awake", () => jest.requireActual("./native-modules/expo-keep-awake"));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [{ languageCode: "en", measurementSystem: "metric" }],
}));
jest.mock("expo-location", () => jest.requireActual("./native-modules/expo-location"));
jest.mock("expo-network", () => jest.requireActual("./native-modules/expo-network"));
jest.mock("expo-secure-store", () => jest.requireActual("./native-modules/expo-secure-store"));
jest.mock("expo-sqlite", () => jest.requireActual("./native-modules/expo-sqlite"));
jest.mock("expo-task-manager", () => jest.requireActual("./native-modules/expo-task-manager"));
jest.mock("expo-video", () => jest.requireActual("./native-modules/expo-video"));
jest.mock("react-native-maps", () => jest.requireActual("./native-modules/react-native-maps"));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

process.env.EXPO_PUBLIC_API_URL = "https://api.waytale.test";
process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.waytale.test/1";

/** Runs `action`, and waits for the promises and the renders that follow from it. */
function runAndFlush(action: () => unknown) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

/** In Android's background only the date moves: no timer runs. */
function advanceSeconds(durationSec: number) {
  const areTimersSuspended = Platform.OS === "android" && AppState.currentState !== "active";
  return runAndFlush(() =>
    areTimersSuspended
      ? jest.setSystemTime(Date.now() + durationSec * 1000)
      : jest.advanceTimersByTimeAsync(durationSec * 1000),
  );
}

/** Takes one second, in which a chime ends and a narration advances. */
async function advanceAudio() {
  await advanceSeconds(1);
  await runAndFlush(() => getMockPlayers().cuePlayer.finishPlayback());
  await runAndFlush(() => getMockPlayers().narrationPlayer.advancePlayback(1));
}

/**
 * Starts the services on the production adapters, in the foreground and with no screen.
 * A second call is a restart after process death: storage and the location task's registration remain.
 */
export async function startNativeApp() {
  jest.clearAllTimers();
  mockLocationSystem.positionListeners.clear();
  mockFileDigest();
  const setAppState = mockAppState();
  const services = await createServices(createNativeAdapters());
  await flushPromises();

  return {
    ...services,
    advanceSeconds,
    /** Mounts the whole navigator on the link `path`, and returns a `userEvent` instance. */
    renderScreen: (path: string) => renderApp(services, path, nativePlatformComponents),
    setAppActive: (isActive: boolean) => runAndFlush(() => setAppState(isActive ? "active" : "background")),
    /** Takes one second, after which a triggered narration is playing. `coords` has expo-location's field names. */
    async sendFix(position: Position, coords: object = {}) {
      await runAndFlush(() => emitMockLocation(position, coords));
      await advanceAudio();
    },
    /** Takes one second, after which a queued narration is playing. */
    async finishNarration() {
      await runAndFlush(() => getMockPlayers().narrationPlayer.finishPlayback());
      await advanceAudio();
    },
    /** The file name of each narration that the system has started, such as "track-1.m4a". */
    getPlayedFileNames: () => mockAudioSystem.playedUris.map((uri) => uri.split("/").at(-1)),
  };
}
