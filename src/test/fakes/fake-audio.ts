import type { AudioCue, AudioEvent, AudioSource, LockScreenMetadata } from "@/adapters/audio/audio-adapter";
import type { Clock } from "@/adapters/clock";

const DEFAULT_DURATION_SEC = 60;

/** A player that runs on `clock`: advancing the time moves its position and ends its source. */
export function createFakeAudio(clock: Clock) {
  const playedSources: (AudioSource & { startedAtMs: number })[] = [];
  const playedCues: AudioCue[] = [];
  const durationsByUriSuffix = new Map<string, number>();
  const state = {
    uri: null as string | null,
    isPlaying: false,
    positionSec: 0,
    speed: 1,
    lockScreen: null as LockScreenMetadata | null,
    modeRestoreCount: 0,
  };
  let listener: ((event: AudioEvent) => void) | null = null;
  let durationSec = DEFAULT_DURATION_SEC;
  let isStalled = false;
  let lastTickAtMs = clock.getNowMs();

  function setPlaying(isPlaying: boolean) {
    state.isPlaying = isPlaying && listener !== null;
    listener?.({ type: isPlaying ? "playing" : "paused", positionSec: state.positionSec });
  }

  clock.startInterval(() => {
    const elapsedSec = (clock.getNowMs() - lastTickAtMs) / 1000;
    lastTickAtMs = clock.getNowMs();
    if (!state.isPlaying || isStalled) return;
    state.positionSec += elapsedSec * state.speed;
    const { positionSec } = state;
    listener?.(positionSec >= durationSec ? { type: "finished" } : { type: "playing", positionSec });
  }, 0);

  return {
    playSource(source: AudioSource, sourceListener: (event: AudioEvent) => void) {
      playedSources.push({ ...source, startedAtMs: clock.getNowMs() });
      const durationEntry = [...durationsByUriSuffix].find(([suffix]) => source.uri.endsWith(suffix));
      durationSec = durationEntry?.[1] ?? DEFAULT_DURATION_SEC;
      listener = sourceListener;
      Object.assign(state, { uri: source.uri, positionSec: source.startPositionSec, lockScreen: source.metadata });
      setPlaying(true);
    },
    /** A test also calls these two as the system does, for a call or lost headphones. */
    pauseSource: () => setPlaying(false),
    resumeSource: () => setPlaying(true),
    unloadSource() {
      listener = null;
      Object.assign(state, { uri: null, isPlaying: false, positionSec: 0 });
    },
    seekTo(positionSec: number) {
      state.positionSec = positionSec;
    },
    setSpeed(speed: number) {
      state.speed = speed;
    },
    playCue(cue: AudioCue) {
      playedCues.push(cue);
    },
    prepareBackgroundPlayback(metadata: LockScreenMetadata) {
      state.lockScreen ??= metadata;
    },
    setLockScreen(metadata: LockScreenMetadata | null) {
      state.lockScreen = metadata;
    },
    async restoreAudioMode() {
      state.modeRestoreCount += 1;
    },

    playedSources,
    playedCues,
    getState: () => ({ ...state }),
    setDuration(uriSuffix: string, value: number) {
      durationsByUriSuffix.set(uriSuffix, value);
    },
    setStalled(value: boolean) {
      isStalled = value;
    },
    finishSource: () => listener?.({ type: "finished" }),
    failSource: () => listener?.({ type: "failed" }),
  };
}
