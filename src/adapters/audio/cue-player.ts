import { createAudioPlayer } from "expo-audio";
import chimeAsset from "@/assets/sounds/chime.m4a";
import unavailableAsset from "@/assets/sounds/unavailable.m4a";
import type { AudioCue } from "./audio-adapter";

const CUE_ASSETS: Record<AudioCue, number> = { chime: chimeAsset, unavailable: unavailableAsset };
const FADE_START_SEC = 0.7;
const UPDATE_INTERVAL_MS = 100;

interface CuePlayer {
  /**
   * Resolves when the cue starts to fade, so that a narration can overlap its end and audio focus is never lost.
   * A cue that is stopped or refused never resolves.
   */
  playCue: (cue: AudioCue) => Promise<void>;
  stopCue: () => void;
}

export function createCuePlayer(onCueEnd: () => void): CuePlayer {
  const player = createAudioPlayer(null, { updateInterval: UPDATE_INTERVAL_MS });
  let onFade: (() => void) | null = null;

  function stopCue(): void {
    if (!onFade) return;
    onFade = null;
    player.pause();
    onCueEnd();
  }

  player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
    const hasEnded = didJustFinish || Boolean(error);
    if (hasEnded || player.currentTime >= FADE_START_SEC) onFade?.();
    if (hasEnded) stopCue();
  });

  return {
    playCue: (cue) =>
      new Promise((resolve) => {
        onFade = resolve;
        player.replace(CUE_ASSETS[cue]);
        player.play();
      }),
    stopCue,
  };
}
