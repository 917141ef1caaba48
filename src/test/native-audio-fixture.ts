import type { AudioEvent, AudioSource } from "@/adapters/audio/audio-adapter";
import { createNativeAudio } from "@/adapters/audio/native-audio";
import { mockAppState } from "./native-modules/app-state";
import { getMockPlayers } from "./native-modules/expo-audio";

// Importing this module mocks expo-audio and installs fake timers.
jest.mock("expo-audio", () => jest.requireActual("./native-modules/expo-audio"));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SOURCE = { uri: "file:///a.m4a", metadata: { title: "A" }, startPositionSec: 0, hasChime: false };

export function advanceOneSecond() {
  return jest.advanceTimersByTimeAsync(1000);
}

export function createAudioFixture() {
  const setAppState = mockAppState();
  const audio = createNativeAudio(jest.fn());
  const events: AudioEvent[] = [];

  async function playSource(overrides: Partial<AudioSource> = {}, waitMs = 1000) {
    events.length = 0;
    audio.playSource({ ...SOURCE, ...overrides }, (event) => events.push(event));
    await jest.advanceTimersByTimeAsync(waitMs);
  }

  return { audio, events, playSource, setAppState, ...getMockPlayers() };
}
