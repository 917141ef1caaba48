import { Platform } from "react-native";
import { advanceOneSecond, createAudioFixture } from "@/test/native-audio-fixture";
import { mockAudioSystem } from "@/test/native-modules/expo-audio";

describe("starting a source", () => {
  it("waits for the previous deactivation on iOS, and uses no timer on Android", async () => {
    const { narrationPlayer, playSource } = createAudioFixture();
    await playSource();

    await playSource({ uri: "file:///b.m4a" }, 0);

    expect(narrationPlayer.playing).toBe(Platform.select({ ios: false, android: true }));
  });

  it("applies the start position, the speed and full volume", async () => {
    const { audio, narrationPlayer, playSource } = createAudioFixture();
    audio.setSpeed(1.5);
    narrationPlayer.volume = 0.5;

    await playSource({ startPositionSec: 20 });

    expect(narrationPlayer).toMatchObject({ playing: true, currentTime: 20, playbackRate: 1.5, volume: 1 });
  });

  it("takes no audio focus until the source has loaded", async () => {
    const { cuePlayer, playSource } = createAudioFixture();
    mockAudioSystem.isLoadingInstant = false;

    await playSource({ hasChime: true });

    expect(mockAudioSystem.modes).toEqual([]);
    expect(cuePlayer.playing).toBe(false);
  });

  it("plays the chime first", async () => {
    const { cuePlayer, narrationPlayer, playSource } = createAudioFixture();

    await playSource({ hasChime: true });

    expect([cuePlayer.playing, narrationPlayer.playing]).toEqual([true, false]);
  });

  if (Platform.OS === "android") {
    it("waits for the chime after Play was pressed on the idle lock screen", async () => {
      const { narrationPlayer, playSource } = createAudioFixture();
      narrationPlayer.play();

      await playSource({ hasChime: true });

      expect(narrationPlayer.playing).toBe(false);
    });
  }

  it("overlaps the end of the chime, so audio focus is kept", async () => {
    const { cuePlayer, narrationPlayer, playSource } = createAudioFixture();
    await playSource({ hasChime: true });

    cuePlayer.advancePlayback(0.7);
    await advanceOneSecond();

    expect([cuePlayer.playing, narrationPlayer.playing]).toEqual([true, true]);
  });

  it("is cancelled by a pause during the chime", async () => {
    const { audio, cuePlayer, narrationPlayer, playSource } = createAudioFixture();
    await playSource({ hasChime: true });
    cuePlayer.advancePlayback(0.7);

    audio.pauseSource();
    await advanceOneSecond();

    expect([cuePlayer.playing, narrationPlayer.playing]).toEqual([false, false]);
  });

  it("fails on iOS, and emits nothing on Android, when the system refuses it", async () => {
    const { events, playSource } = createAudioFixture();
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
    const { events, narrationPlayer, playSource } = createAudioFixture();
    await playSource();

    changePlayer(narrationPlayer);
    await advanceOneSecond();

    expect(events.at(-1)).toEqual(expectedEvent);
  });

  it("of the previous source do not reach the next one", async () => {
    const { events, narrationPlayer, playSource } = createAudioFixture();
    await playSource();
    narrationPlayer.advancePlayback(60);
    narrationPlayer.finishPlayback();

    await playSource({ uri: "file:///b.m4a" });

    expect(events).toEqual([{ type: "playing", positionSec: 0 }]);
  });

  it("do not finish a source that loads before the previous source's events arrive", async () => {
    const { events, narrationPlayer, playSource } = createAudioFixture();
    await playSource();

    const secondPlay = playSource({ uri: "file:///b.m4a" });
    narrationPlayer.finishLoading();
    await secondPlay;

    expect(events).not.toContainEqual({ type: "finished" });
  });
});

it("resumes a ducking narration after a call on iOS, and leaves that to the system on Android", async () => {
  const { narrationPlayer, playSource } = createAudioFixture();
  await playSource();
  narrationPlayer.volume = 0.5;
  narrationPlayer.pause();
  await jest.advanceTimersByTimeAsync(60_000);

  narrationPlayer.volume = 1;
  await advanceOneSecond();

  expect(narrationPlayer.playing).toBe(Platform.select({ ios: true, android: false }));
});

it("stays paused after headphones disconnect", async () => {
  const { narrationPlayer, playSource } = createAudioFixture();
  await playSource();

  narrationPlayer.pause();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(narrationPlayer.playing).toBe(false);
});

it("seeks with no tolerance", async () => {
  const { audio, narrationPlayer, playSource } = createAudioFixture();
  await playSource();
  const seekTo = jest.spyOn(narrationPlayer, "seekTo");

  audio.seekTo(12);

  expect(seekTo).toHaveBeenCalledWith(12, 0, 0);
});
