import { createAudioPlayer, type AudioPlayer, type AudioStatus, type PitchCorrectionQuality } from "expo-audio";
import { Platform } from "react-native";
import { SEEK_STEP_SEC } from "@/constants/player";
import type { AudioAdapter, AudioCue, AudioEvent, LockScreenMetadata } from "./audio-adapter";
import { createAudioSession } from "./audio-session";
import { createCuePlayer } from "./cue-player";
import { createInterruptionWatch } from "./interruption-watch";

const LOCK_SCREEN_OPTIONS = {
  // Otherwise iOS treats a source that is still loading as live, and hides its duration and seek bar.
  isLiveStream: false,
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: SEEK_STEP_SEC,
  seekForwardIntervalSeconds: SEEK_STEP_SEC,
};

interface CurrentSource {
  listener: (event: AudioEvent) => void;
  phase: "loading" | "seeking" | "ready";
  startPositionSec: number;
  isChimePending: boolean;
  shouldPlay: boolean;
}

/** Reads the player itself, because a status event can be from before a pause or from the previous source. */
function readProgressEvent(player: AudioPlayer): AudioEvent {
  const { currentTime: positionSec, playing, isBuffering } = player.currentStatus;
  if (playing && !isBuffering) return { type: "playing", positionSec };
  // While buffering, Android reports both `paused` and `playing`, and iOS neither.
  return { type: player.paused && !playing ? "paused" : "buffering", positionSec };
}

/** The default `pitchCorrectionQuality` selects iOS's algorithm for speech. */
export function createNativeAudio(
  onError: (error: unknown) => void,
  pitchCorrectionQuality: PitchCorrectionQuality = "medium",
): AudioAdapter {
  let currentSource: CurrentSource | null = null;
  let speed = 1;
  let isLockScreenActive = false;

  const player = createAudioPlayer(null);
  const session = createAudioSession(onError);
  const cuePlayer = createCuePlayer(() => session.recordRelease(currentSource === null));
  const interruptionWatch = createInterruptionWatch(player, resumeSource);

  function releaseFocus(): void {
    interruptionWatch.stopWatch();
    cuePlayer.stopCue();
    player.pause();
    session.recordRelease(currentSource === null);
  }

  function isPlayRequested(source: CurrentSource): boolean {
    return source === currentSource && source.shouldPlay;
  }

  function failSource(source: CurrentSource): void {
    if (source === currentSource) source.listener({ type: "failed" });
  }

  async function startSource(source: CurrentSource): Promise<void> {
    await session.activateSession();
    if (isPlayRequested(source) && source.isChimePending) {
      source.isChimePending = false;
      await cuePlayer.playCue("chime");
    }
    if (isPlayRequested(source)) {
      player.volume = 1;
      player.setPlaybackRate(speed, pitchCorrectionQuality);
      player.play();
    } else if (!currentSource?.shouldPlay) {
      releaseFocus();
    }
  }

  /** Runs once the source has loaded, so that a slow network does not keep the user's music paused. */
  async function prepareSource(source: CurrentSource): Promise<void> {
    source.phase = "seeking";
    if (source.startPositionSec > 0) await player.seekTo(source.startPositionSec, 0, 0);
    source.phase = "ready";
    if (isPlayRequested(source)) await startSource(source);
  }

  function handleStatus({ didJustFinish, duration, error }: AudioStatus): void {
    const source = currentSource;
    if (!source) return;

    if (error) {
      failSource(source);
    } else if (source.phase === "loading" && player.isLoaded) {
      prepareSource(source).catch(() => failSource(source));
    } else if (source.phase === "ready") {
      // Android also reports a finish, with no duration, for unloading the previous source.
      const hasFinished = didJustFinish && duration > 0;
      const event: AudioEvent = hasFinished ? { type: "finished" } : readProgressEvent(player);
      if (event.type === "paused" && source.shouldPlay) interruptionWatch.startWatch();
      source.listener(event);
    }
  }

  function resumeSource(): void {
    const source = currentSource;
    if (!source) return;
    source.shouldPlay = true;
    if (source.phase === "ready") startSource(source).catch(() => failSource(source));
  }

  function unloadSource(): void {
    if (!currentSource) return;
    currentSource = null;
    releaseFocus();
    player.replace(null);
  }

  function setLockScreen(metadata: LockScreenMetadata | null): void {
    if (!metadata) player.clearLockScreenControls();
    else if (isLockScreenActive) player.updateLockScreenMetadata(metadata);
    else player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    isLockScreenActive = metadata !== null;
  }

  function playCue(cue: AudioCue): void {
    session
      .activateSession()
      .then(() => (currentSource ? undefined : cuePlayer.playCue(cue)))
      .catch(onError);
  }

  player.addListener("playbackStatusUpdate", handleStatus);

  return {
    playSource({ uri, metadata, startPositionSec, hasChime }, listener) {
      unloadSource();
      // After Play on an idle lock screen or headset, Android would start the source by itself, over the chime.
      if (Platform.OS === "android") player.pause();
      currentSource = { listener, phase: "loading", startPositionSec, isChimePending: hasChime, shouldPlay: true };
      player.replace({ uri });
      setLockScreen(metadata);
    },
    pauseSource() {
      if (!currentSource) return;
      currentSource.shouldPlay = false;
      releaseFocus();
    },
    resumeSource,
    unloadSource,
    seekTo(positionSec) {
      if (currentSource?.phase === "loading") currentSource.startPositionSec = positionSec;
      // iOS seeks with unlimited tolerance by default.
      else if (currentSource) player.seekTo(positionSec, 0, 0).catch(onError);
    },
    setSpeed(value) {
      speed = value;
      player.setPlaybackRate(speed, pitchCorrectionQuality);
    },
    playCue,
    prepareBackgroundPlayback(metadata) {
      // On Android this starts the media foreground service, which cannot be started from the background.
      if (!isLockScreenActive) setLockScreen(metadata);
      // Setting Android's mode switches the speakerphone on, so it must not wait for a spot reached during a call.
      if (Platform.OS === "android") session.activateSession().catch(onError);
      // iOS can refuse a background start to an app that has played nothing in the foreground.
      if (Platform.OS === "ios" && !currentSource) playCue("chime");
    },
    setLockScreen,
    restoreAudioMode: session.restoreMode,
  };
}
