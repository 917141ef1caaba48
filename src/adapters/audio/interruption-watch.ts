import type { AudioPlayer } from "expo-audio";
import { Platform } from "react-native";

const POLL_INTERVAL_MS = 1000;

interface InterruptionWatch {
  /** Must be called when the system has paused the player. */
  startWatch: () => void;
  stopWatch: () => void;
}

/**
 * In duckOthers mode on iOS, expo-audio does not resume after a call and emits no event for it.
 * It halves the volume when the call starts and restores it at the end, so the volume is the only signal.
 */
export function createInterruptionWatch(player: AudioPlayer, onInterruptionEnd: () => void): InterruptionWatch {
  let timer: ReturnType<typeof setInterval> | undefined;
  let wasVolumeLowered = false;

  function stopWatch(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function checkVolume(): void {
    if (player.volume < 1) {
      wasVolumeLowered = true;
      return;
    }
    stopWatch();
    if (wasVolumeLowered) onInterruptionEnd();
  }

  function startWatch(): void {
    if (Platform.OS !== "ios" || timer !== undefined) return;
    wasVolumeLowered = player.volume < 1;
    timer = setInterval(checkVolume, POLL_INTERVAL_MS);
  }

  return { startWatch, stopWatch };
}
