import { Platform } from "react-native";
import { mockAppState } from "@/test/native-modules/app-state";
import { getMockPlayers, mockAudioSystem } from "@/test/native-modules/expo-audio";
import type { AudioEvent, AudioSource } from "../audio-adapter";
import { createNativeAudio } from "../native-audio";

jest.mock("expo-audio", () => jest.requireActual("@/test/native-modules/expo-audio"));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SOURCE = { uri: "file:///a.m4a", metadata: { title: "A" }, startPositionSec: 0, hasChime: false };

function advanceOneSecond() {
  return jest.advanceTimersByTimeAsync(1000);
}

function getInterruptionModes() {
  return mockAudioSystem.modes.map((mode) => mode.interruptionMode);
}

function createFixture() {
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

describe("the audio mode", () => {
  it("plays in silent mode and in the background, and pauses other audio", async () => {
    const { playSource } = createFixture();

    await playSource();

    expect(mockAudioSystem.modes).toEqual([
      { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "doNotMix" },
    ]);
  });

  it("ducks other audio for a background start on iOS, and is set only once on Android", async () => {
    const { playSource, setAppState } = createFixture();
    await playSource();
    setAppState("background");

    await playSource();

    expect(getInterruptionModes()).toEqual(Platform.select({ ios: ["doNotMix", "duckOthers"], android: ["doNotMix"] }));
  });

  it("mixes with other audio on iOS while nothing is loaded", async () => {
    const { audio, playSource } = createFixture();
    await playSource();

    audio.unloadSource();
    await advanceOneSecond();

    expect(getInterruptionModes().at(-1)).toBe(Platform.select({ ios: "mixWithOthers", android: "doNotMix" }));
  });

  it("is set again after a video", async () => {
    const { audio, playSource } = createFixture();
    await playSource();

    await audio.restoreAudioMode();

    expect(getInterruptionModes()).toEqual(["doNotMix", "doNotMix"]);
  });
});

describe("starting a source", () => {
  it("waits for the previous deactivation on iOS, and uses no timer on Android", async () => {
    const { narrationPlayer, playSource } = createFixture();
    await playSource();

    await playSource({ uri: "file:///b.m4a" }, 0);

    expect(narrationPlayer.playing).toBe(Platform.select({ ios: false, android: true }));
  });

  it("applies the start position, the speed and full volume", async () => {
    const { audio, narrationPlayer, playSource } = createFixture();
    audio.setSpeed(1.5);
    narrationPlayer.volume = 0.5;

    await playSource({ startPositionSec: 20 });

    expect(narrationPlayer).toMatchObject({ playing: true, currentTime: 20, playbackRate: 1.5, volume: 1 });
  });

  it("takes no audio focus until the source has loaded", async () => {
    const { cuePlayer, playSource } = createFixture();
    mockAudioSystem.isLoadingInstant = false;

    await playSource({ hasChime: true });

    expect(mockAudioSystem.modes).toEqual([]);
    expect(cuePlayer.playing).toBe(false);
  });

  it("plays the chime first", async () => {
    const { cuePlayer, narrationPlayer, playSource } = createFixture();

    await playSource({ hasChime: true });

    expect([cuePlayer.playing, narrationPlayer.playing]).toEqual([true, false]);
  });

  it("overlaps the end of the chime, so audio focus is kept", async () => {
    const { cuePlayer, narrationPlayer, playSource } = createFixture();
    await playSource({ hasChime: true });

    cuePlayer.advancePlayback(0.7);
    await advanceOneSecond();

    expect([cuePlayer.playing, narrationPlayer.playing]).toEqual([true, true]);
  });

  it("is cancelled by a pause during the chime", async () => {
    const { audio, cuePlayer, narrationPlayer, playSource } = createFixture();
    await playSource({ hasChime: true });
    cuePlayer.advancePlayback(0.7);

    audio.pauseSource();
    await advanceOneSecond();

    expect([cuePlayer.playing, narrationPlayer.playing]).toEqual([false, false]);
  });

  it("fails on iOS, and emits nothing on Android, when the system refuses it", async () => {
    const { events, playSource } = createFixture();
    mockAudioSystem.isFocusRefused = true;

    await playSource();

    expect(events).toEqual(Platform.select({ ios: [{ type: "failed" }], android: [] }));
  });
});

describe("events", () => {
  it.each([
    [{ type: "playing", positionSec: 5 }, (player) => player.advancePlayback(5)],
    [{ type: "paused", positionSec: 0 }, (player) => player.pause()],
    [{ type: "finished" }, (player) => player.finishPlayback()],
    [{ type: "failed" }, (player) => player.emitStatus({ error: "Source error" })],
  ])("include %j", async (expectedEvent, changePlayer) => {
    const { events, narrationPlayer, playSource } = createFixture();
    await playSource();

    changePlayer(narrationPlayer);
    await advanceOneSecond();

    expect(events.at(-1)).toEqual(expectedEvent);
  });

  it("of the previous source do not reach the next one", async () => {
    const { events, narrationPlayer, playSource } = createFixture();
    await playSource();
    narrationPlayer.advancePlayback(60);
    narrationPlayer.finishPlayback();

    await playSource({ uri: "file:///b.m4a" });

    expect(events).toEqual([{ type: "playing", positionSec: 0 }]);
  });
});

it("resumes a ducking narration after a call on iOS, and leaves that to the system on Android", async () => {
  const { narrationPlayer, playSource } = createFixture();
  await playSource();
  narrationPlayer.volume = 0.5;
  narrationPlayer.pause();
  await jest.advanceTimersByTimeAsync(60_000);

  narrationPlayer.volume = 1;
  await advanceOneSecond();

  expect(narrationPlayer.playing).toBe(Platform.select({ ios: true, android: false }));
});

it("stays paused after headphones disconnect", async () => {
  const { narrationPlayer, playSource } = createFixture();
  await playSource();

  narrationPlayer.pause();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(narrationPlayer.playing).toBe(false);
});

it("seeks with no tolerance", async () => {
  const { audio, narrationPlayer, playSource } = createFixture();
  await playSource();
  const seekTo = jest.spyOn(narrationPlayer, "seekTo");

  audio.seekTo(12);

  expect(seekTo).toHaveBeenCalledWith(12, 0, 0);
});

describe("the lock screen", () => {
  it("shows each source's title and artwork", async () => {
    const { narrationPlayer, playSource } = createFixture();
    await playSource();

    await playSource({ metadata: { title: "B", artworkUrl: "file:///b.jpg" } });

    expect(narrationPlayer.lockScreen).toEqual({ title: "B", artworkUrl: "file:///b.jpg" });
  });

  it("is activated when background playback is prepared", () => {
    const { audio, narrationPlayer } = createFixture();

    audio.prepareBackgroundPlayback({ title: "Le Rocher" });

    expect(narrationPlayer.lockScreen).toEqual({ title: "Le Rocher" });
  });

  it("keeps the playing source's title when background playback is prepared", async () => {
    const { audio, narrationPlayer, playSource } = createFixture();
    await playSource();

    audio.prepareBackgroundPlayback({ title: "Le Rocher" });

    expect(narrationPlayer.lockScreen).toEqual({ title: "A" });
  });
});
