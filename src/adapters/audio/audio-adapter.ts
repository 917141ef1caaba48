export interface LockScreenMetadata {
  title: string;
  artist?: string;
  artworkUrl?: string;
}

export interface AudioSource {
  uri: string;
  metadata: LockScreenMetadata;
  startPositionSec: number;
  /** Whether a chime precedes the narration. */
  hasChime: boolean;
}

/** The system also pauses and resumes by itself: for a call, lost headphones or the lock screen's controls. */
export type AudioEvent =
  { type: "playing" | "buffering" | "paused"; positionSec: number } | { type: "finished" } | { type: "failed" };

/** `chime` precedes a narration. `unavailable` replaces one that is locked or has failed. */
export type AudioCue = "chime" | "unavailable";

export interface AudioAdapter {
  /** Replaces the current source, whose listener gets no more events. A start that is refused may emit nothing. */
  playSource: (source: AudioSource, listener: (event: AudioEvent) => void) => void;
  pauseSource: () => void;
  resumeSource: () => void;
  /** Unloads the source and releases audio focus. The lock screen's controls stay for the next source. */
  unloadSource: () => void;
  seekTo: (positionSec: number) => void;
  /** Also applies to later sources. */
  setSpeed: (speed: number) => void;
  playCue: (cue: AudioCue) => void;
  /** Lets later sources start in the background. Must be called while the app is in the foreground. */
  prepareBackgroundPlayback: (metadata: LockScreenMetadata) => void;
  /** Shows `metadata` on the lock screen in place of the last source's. Null removes the controls. */
  setLockScreen: (metadata: LockScreenMetadata | null) => void;
  /** Sets the audio mode again after a video has changed it. */
  restoreAudioMode: () => Promise<void>;
}
