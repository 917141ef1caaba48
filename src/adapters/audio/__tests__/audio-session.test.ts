import { Platform } from "react-native";
import { advanceOneSecond, createAudioFixture } from "@/test/native-audio-fixture";
import { mockAudioSystem } from "@/test/native-modules/expo-audio";

function getInterruptionModes() {
  return mockAudioSystem.modes.map((mode) => mode.interruptionMode);
}

describe("the audio mode", () => {
  it("plays in silent mode and in the background, and pauses other audio", async () => {
    const { playSource } = createAudioFixture();

    await playSource();

    expect(mockAudioSystem.modes).toEqual([
      { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "doNotMix" },
    ]);
  });

  it("ducks other audio for a background start on iOS, and is set only once on Android", async () => {
    const { playSource, setAppState } = createAudioFixture();
    await playSource();
    setAppState("background");

    await playSource();

    expect(getInterruptionModes()).toEqual(Platform.select({ ios: ["doNotMix", "duckOthers"], android: ["doNotMix"] }));
  });

  it("mixes with other audio on iOS while nothing is loaded", async () => {
    const { audio, playSource } = createAudioFixture();
    await playSource();

    audio.unloadSource();
    await advanceOneSecond();

    expect(getInterruptionModes().at(-1)).toBe(Platform.select({ ios: "mixWithOthers", android: "doNotMix" }));
  });

  it("is set while the app is visible, when background playback is prepared", async () => {
    const { audio } = createAudioFixture();

    audio.prepareBackgroundPlayback({ title: "Le Rocher" });
    await advanceOneSecond();

    expect(getInterruptionModes()).toEqual(["doNotMix"]);
  });

  it("is set again after a video", async () => {
    const { audio, playSource } = createAudioFixture();
    await playSource();

    await audio.restoreAudioMode();

    expect(getInterruptionModes()).toEqual(["doNotMix", "doNotMix"]);
  });
});

describe("the lock screen", () => {
  it("shows each source's title and artwork", async () => {
    const { narrationPlayer, playSource } = createAudioFixture();
    await playSource();

    await playSource({ metadata: { title: "B", artworkUrl: "file:///b.jpg" } });

    expect(narrationPlayer.lockScreen).toEqual({ title: "B", artworkUrl: "file:///b.jpg" });
  });

  it("does not show a source as a live stream", async () => {
    const { narrationPlayer, playSource } = createAudioFixture();

    await playSource();

    expect(narrationPlayer.lockScreenOptions).toMatchObject({ isLiveStream: false });
  });

  it("is activated when background playback is prepared", () => {
    const { audio, narrationPlayer } = createAudioFixture();

    audio.prepareBackgroundPlayback({ title: "Le Rocher" });

    expect(narrationPlayer.lockScreen).toEqual({ title: "Le Rocher" });
  });

  it("keeps the playing source's title when background playback is prepared", async () => {
    const { audio, narrationPlayer, playSource } = createAudioFixture();
    await playSource();

    audio.prepareBackgroundPlayback({ title: "Le Rocher" });

    expect(narrationPlayer.lockScreen).toEqual({ title: "A" });
  });
});
