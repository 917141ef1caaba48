import { Platform } from "react-native";

type StatusListener = (status: object) => void;

const SOURCE_DURATION_SEC = 60;

/** What the operating system knows about the app's audio. */
export const mockAudioSystem = {
  players: [] as MockAudioPlayer[],
  modes: [] as { interruptionMode: string }[],
  /** The URI of each narration that has started, in order. */
  playedUris: [] as string[],
  /** As during a call: iOS rejects the session, and Android ignores `play`. */
  isFocusRefused: false,
  /** When false, a source loads only on `finishLoading`. */
  isLoadingInstant: true,
};

/** Like the native players, it delivers its events asynchronously. */
class MockAudioPlayer {
  source: { uri?: string } | number | null = null;
  lockScreen: object | null = null;
  lockScreenOptions: object | null = null;
  currentTime = 0;
  isLoaded = false;
  playing = false;
  playbackRate = 1;
  volume = 1;
  private listeners: StatusListener[] = [];

  get paused() {
    return !this.playing;
  }

  get uri() {
    return typeof this.source === "object" ? this.source?.uri : undefined;
  }

  get currentStatus() {
    const { currentTime, isLoaded, playing } = this;
    const duration = isLoaded ? SOURCE_DURATION_SEC : 0;
    return { currentTime, duration, isLoaded, playing, isBuffering: false, didJustFinish: false, error: null };
  }

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.push(listener);
  }

  replace(source: MockAudioPlayer["source"]) {
    Object.assign(this, { source, currentTime: 0, isLoaded: false });
    // ExoPlayer enters its ended state when its media items are cleared.
    if (source === null && Platform.OS === "android") this.emitStatus({ didJustFinish: true });
    if (source !== null && mockAudioSystem.isLoadingInstant) void Promise.resolve().then(() => this.finishLoading());
  }

  play() {
    if (mockAudioSystem.isFocusRefused || this.playing) return;
    if (this.uri && this.currentTime === 0) mockAudioSystem.playedUris.push(this.uri);
    this.playing = true;
    this.emitStatus();
  }

  pause() {
    this.playing = false;
    this.emitStatus();
  }

  async seekTo(positionSec: number, _toleranceBeforeMs?: number, _toleranceAfterMs?: number) {
    this.currentTime = positionSec;
    this.emitStatus();
  }

  setPlaybackRate(rate: number) {
    this.playbackRate = rate;
  }

  setActiveForLockScreen(_isActive: boolean, metadata: object, options: object) {
    this.lockScreenOptions = options;
    this.lockScreen = metadata;
  }

  updateLockScreenMetadata(metadata: object) {
    if (this.lockScreen) this.lockScreen = metadata;
  }

  clearLockScreenControls() {
    this.lockScreen = null;
  }

  // The remaining methods are for tests.

  emitStatus(overrides: object = {}) {
    const status = { ...this.currentStatus, ...overrides };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  finishLoading() {
    this.isLoaded = true;
    this.emitStatus();
  }

  advancePlayback(durationSec: number) {
    if (!this.playing) return;
    this.currentTime += durationSec;
    this.emitStatus();
  }

  finishPlayback() {
    if (!this.playing) return;
    this.playing = false;
    this.emitStatus({ didJustFinish: true });
  }
}

export function createAudioPlayer() {
  const player = new MockAudioPlayer();
  mockAudioSystem.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: { interruptionMode: string }) {
  mockAudioSystem.modes.push(mode);
}

export async function setIsAudioActiveAsync() {
  if (Platform.OS === "ios" && mockAudioSystem.isFocusRefused) throw new Error("Session activation failed");
}

/** The players of the audio adapter that was created last. */
export function getMockPlayers() {
  const [narrationPlayer, cuePlayer] = mockAudioSystem.players.slice(-2);
  return { narrationPlayer, cuePlayer };
}

beforeEach(() => {
  Object.assign(mockAudioSystem, {
    players: [],
    modes: [],
    playedUris: [],
    isFocusRefused: false,
    isLoadingInstant: true,
  });
});
