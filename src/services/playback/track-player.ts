import type { AudioEvent } from "@/adapters/audio/audio-adapter";
import { currentTrackAtom, playbackStatusAtom, positionSecAtom, transcriptAtom } from "@/atoms/playback-atoms";
import { languageAtom } from "@/atoms/settings-atom";
import type { PlaybackFailure, QueueItem } from "@/domain/playback/playable-track";
import { clampNumber } from "@/utils/clamp-number";
import type { ServiceContext } from "../service-context";
import { createStallDetector } from "./stall-detector";
import type { TrackLoader, TrackMedia } from "./track-loader";

/** Larger than the rounding of a seek, and smaller than the step between two progress events. */
const MIN_ADVANCE_SEC = 0.05;

/** One load of a track. A new signed URL or a new language is a new attempt. */
interface Attempt {
  item: QueueItem;
  /** Null until the audio adapter has been given the source. */
  media: TrackMedia | null;
  hasAdvanced: boolean;
  /** The player reports `paused` until a start takes effect. */
  isStartPending: boolean;
}

interface TrackListeners {
  onAdvance: () => void;
  onFinish: () => void;
  onFailure: (failure: PlaybackFailure) => void;
}

export interface TrackPlayer {
  startTrack: (item: QueueItem, startPositionSec: number, hasChime: boolean) => void;
  unloadTrack: () => void;
  pauseTrack: () => void;
  resumeTrack: () => void;
  seekTo: (positionSec: number) => void;
  /** Restarts the track in the narration language, since positions do not correspond between languages. */
  applyLanguage: () => Promise<void>;
  /** Changes how the current track is shown, without interrupting it. */
  updateItem: (update: (item: QueueItem) => QueueItem) => void;
  checkStall: () => void;
}

/** Plays one track at a time, independently of the queue. */
export function createTrackPlayer(
  { adapters: { audio, clock }, store, reportError }: ServiceContext,
  loader: TrackLoader,
  listeners: TrackListeners,
): TrackPlayer {
  const stallDetector = createStallDetector(clock, handleAudioFailure);
  let currentAttempt: Attempt | null = null;

  function isPaused(): boolean {
    return store.get(playbackStatusAtom) === "paused";
  }

  function isUrlExpired({ expiresAtMs }: TrackMedia): boolean {
    return expiresAtMs <= clock.getNowMs();
  }

  function setPaused(): void {
    stallDetector.clearDeadline();
    store.set(playbackStatusAtom, "paused");
  }

  function unloadTrack(): void {
    currentAttempt = null;
    stallDetector.clearDeadline();
    audio.unloadSource();
  }

  function handleAudioFailure(): void {
    if (!currentAttempt) return;
    const { item, media, hasAdvanced } = currentAttempt;
    if (isPaused()) {
      // The source is loaded again when the user resumes.
      replaceAttempt(item);
      return;
    }
    // Only an attempt that has played is renewed, so a wrong device clock cannot cause a retry loop.
    if (media && hasAdvanced && isUrlExpired(media)) startAttempt(item, false);
    else listeners.onFailure(media ? "audio" : "offline");
  }

  function handlePlaying(attempt: Attempt, positionSec: number): void {
    const hasAdvanced = positionSec - store.get(positionSecAtom) > MIN_ADVANCE_SEC;
    if (hasAdvanced || isPaused()) stallDetector.resetDeadline();
    attempt.isStartPending = false;
    attempt.hasAdvanced ||= hasAdvanced;
    store.set(playbackStatusAtom, "playing");
    store.set(positionSecAtom, positionSec);
    if (hasAdvanced) listeners.onAdvance();
  }

  function handleAudioEvent(attempt: Attempt, event: AudioEvent): void {
    if (event.type === "finished") listeners.onFinish();
    else if (event.type === "failed") handleAudioFailure();
    else if (event.type === "playing") handlePlaying(attempt, event.positionSec);
    else if (attempt.isStartPending || isPaused()) return;
    else if (event.type === "paused") setPaused();
    else store.set(playbackStatusAtom, "loading");
  }

  function showMedia(attempt: Attempt, { track, metadata, transcript }: TrackMedia): void {
    attempt.item = { ...attempt.item, track, title: metadata.title };
    store.set(currentTrackAtom, attempt.item);
    store.set(transcriptAtom, transcript);
  }

  /** A paused track only shows its media. Its source is loaded when it resumes. */
  function playMedia(attempt: Attempt, media: TrackMedia, hasChime: boolean): void {
    showMedia(attempt, media);
    if (isPaused()) return;

    attempt.media = media;
    stallDetector.resetDeadline();
    const source = { uri: media.uri, metadata: media.metadata, startPositionSec: store.get(positionSecAtom), hasChime };
    audio.playSource(source, (event) => handleAudioEvent(attempt, event));
  }

  function replaceAttempt(item: QueueItem): Attempt {
    unloadTrack();
    currentAttempt = { item, media: null, hasAdvanced: false, isStartPending: true };
    return currentAttempt;
  }

  async function loadAttempt(attempt: Attempt, hasChime: boolean): Promise<void> {
    const result = await loader.loadMedia(attempt.item);
    if (attempt !== currentAttempt) return;
    if (result.status === "loaded") playMedia(attempt, result.media, hasChime);
    else listeners.onFailure(result.failure);
  }

  function startAttempt(item: QueueItem, hasChime: boolean): void {
    const attempt = replaceAttempt(item);
    stallDetector.resetDeadline();
    store.set(playbackStatusAtom, "loading");
    loadAttempt(attempt, hasChime).catch(reportError);
  }

  return {
    startTrack(item, startPositionSec, hasChime) {
      store.set(currentTrackAtom, item);
      store.set(transcriptAtom, null);
      store.set(positionSecAtom, startPositionSec);
      startAttempt(item, hasChime);
    },
    unloadTrack,
    pauseTrack() {
      if (!currentAttempt) return;
      setPaused();
      audio.pauseSource();
    },
    resumeTrack() {
      if (!currentAttempt || !isPaused()) return;
      const { item, media } = currentAttempt;
      // An entitlement can end during a pause. The new attempt then fails with the reason.
      if (!media || isUrlExpired(media) || loader.getTrackAccess(item) !== "granted") {
        startAttempt(item, false);
        return;
      }
      currentAttempt.isStartPending = true;
      stallDetector.resetDeadline();
      store.set(playbackStatusAtom, "playing");
      audio.resumeSource();
    },
    seekTo(requestedPositionSec) {
      if (!currentAttempt) return;
      const positionSec = clampNumber(requestedPositionSec, 0, currentAttempt.item.track.durationSec);
      store.set(positionSecAtom, positionSec);
      audio.seekTo(positionSec);
    },
    async applyLanguage() {
      const attempt = currentAttempt;
      if (!attempt) return;
      const language = store.get(languageAtom);
      const previousTitle = attempt.item.title;
      const result = await loader.loadMedia(attempt.item);
      if (language !== store.get(languageAtom)) return;
      // The current narration continues when the other language is missing or cannot be fetched.
      if (attempt !== currentAttempt || result.status === "failed") return;
      if (result.media.track.language === attempt.item.track.language) {
        // A stored track echoes its previous title, which must not replace one that `updateItem` has translated since.
        if (result.media.metadata.title === previousTitle) return;
        showMedia(attempt, result.media);
        audio.setLockScreen(result.media.metadata);
        return;
      }

      store.set(positionSecAtom, 0);
      playMedia(replaceAttempt(attempt.item), result.media, false);
    },
    updateItem(update) {
      if (!currentAttempt) return;
      currentAttempt.item = update(currentAttempt.item);
      store.set(currentTrackAtom, currentAttempt.item);
    },
    checkStall: stallDetector.checkDeadline,
  };
}
