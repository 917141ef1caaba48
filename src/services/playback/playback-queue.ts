import {
  currentTrackAtom,
  playbackFailureAtom,
  playbackStatusAtom,
  positionSecAtom,
  queueAtom,
  transcriptAtom,
} from "@/atoms/playback-atoms";
import { isTriggeredByLocation, type PlaybackFailure, type QueueItem } from "@/domain/playback/playable-track";
import { appendToQueue } from "@/domain/playback/queue";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { ServiceContext } from "../service-context";
import type { PlaybackEvent, TrackOutcome } from "./playback-events";
import type { TrackLoader } from "./track-loader";
import { createTrackPlayer, type TrackPlayer } from "./track-player";

interface PlaybackQueue {
  player: TrackPlayer;
  /** Replaces the current track. */
  playItem: (item: QueueItem, startPositionSec: number) => void;
  enqueueItem: (item: QueueItem) => void;
  removeItems: (isMatch: (item: QueueItem) => boolean, outcome: TrackOutcome) => void;
  advanceQueue: (outcome: TrackOutcome) => void;
  /** Keeps tracks from starting by themselves until the result is called. */
  suspendQueue: () => Unsubscribe;
  isBusy: () => boolean;
  subscribe: (listener: (event: PlaybackEvent) => void) => Unsubscribe;
}

/** Decides which track is current, and reports how each one starts and ends. */
export function createPlaybackQueue(context: ServiceContext, loader: TrackLoader): PlaybackQueue {
  const { adapters, store, reportError } = context;
  const events = createEmitter<PlaybackEvent>();
  const player = createTrackPlayer(context, loader, {
    onAdvance: markTrackStarted,
    onFinish: handleFinish,
    onFailure: handleFailure,
  });
  let trackPhase: "starting" | "started" | "ended" = "ended";
  let suspensionCount = 0;

  function isBusy(): boolean {
    return trackPhase !== "ended" || suspensionCount > 0;
  }

  function markTrackStarted(): void {
    const item = store.get(currentTrackAtom);
    if (!item || trackPhase !== "starting") return;
    trackPhase = "started";
    events.emit({ type: "started", item });
  }

  function endTrack(outcome: TrackOutcome): void {
    const item = store.get(currentTrackAtom);
    if (!item || trackPhase === "ended") return;
    const hasStarted = trackPhase === "started";
    trackPhase = "ended";
    player.unloadTrack();
    events.emit({ type: "ended", item, outcome, hasStarted });
  }

  function startItem(item: QueueItem, startPositionSec: number, isAnnounced: boolean): void {
    trackPhase = "starting";
    store.set(playbackFailureAtom, null);
    if (isAnnounced) adapters.haptics.signalArrival().catch(reportError);
    player.startTrack(item, startPositionSec, isAnnounced);
    store.set(queueAtom, (queue) => queue.filter(({ track }) => track.id !== item.track.id));
  }

  function startNextItem(): void {
    const [nextItem] = store.get(queueAtom);
    if (nextItem && suspensionCount === 0) {
      startItem(nextItem, 0, isTriggeredByLocation(nextItem));
      return;
    }
    store.set(currentTrackAtom, null);
    store.set(transcriptAtom, null);
    store.set(positionSecAtom, 0);
    store.set(playbackFailureAtom, null);
    store.set(playbackStatusAtom, "idle");
  }

  function advanceQueue(outcome: TrackOutcome): void {
    endTrack(outcome);
    startNextItem();
  }

  function handleFinish(): void {
    const item = store.get(currentTrackAtom);
    markTrackStarted();
    advanceQueue("finished");
    if (item?.isPlaylistPartial && !isBusy()) adapters.audio.playCue("unavailable");
  }

  /** A failed track stays on screen for Retry when nothing follows, or when the rest of a playlist would fail too. */
  function handleFailure(failure: PlaybackFailure): void {
    const trigger = store.get(currentTrackAtom)?.trigger;
    const isPlaylistOffline = failure === "offline" && trigger === "playlist";
    const isPaused = store.get(playbackStatusAtom) === "paused";
    endTrack("failed");
    if (store.get(queueAtom).length > 0 && !isPlaylistOffline && !isPaused) {
      startNextItem();
      return;
    }
    store.set(playbackFailureAtom, failure);
    store.set(playbackStatusAtom, "failed");
    // These tracks usually start while the screen is locked, so the failure is not visible.
    if (!isPaused && (trigger === "proximity" || trigger === "playlist")) adapters.audio.playCue("unavailable");
  }

  function emitRemovals(items: QueueItem[], outcome: TrackOutcome): void {
    for (const item of items) events.emit({ type: "ended", item, outcome, hasStarted: false });
  }

  return {
    player,
    playItem(item, startPositionSec) {
      endTrack("dropped");
      startItem(item, startPositionSec, false);
    },
    enqueueItem(item) {
      if (!isBusy()) {
        startItem(item, 0, isTriggeredByLocation(item));
        return;
      }
      const { queue, droppedItems } = appendToQueue(store.get(queueAtom), item);
      store.set(queueAtom, queue);
      emitRemovals(droppedItems, "dropped");
    },
    removeItems(isMatch, outcome) {
      const removedItems = store.get(queueAtom).filter(isMatch);
      store.set(queueAtom, (queue) => queue.filter((item) => !isMatch(item)));
      emitRemovals(removedItems, outcome);
    },
    advanceQueue,
    suspendQueue() {
      suspensionCount += 1;
      return () => {
        suspensionCount -= 1;
        if (!isBusy()) startNextItem();
      };
    },
    isBusy,
    subscribe: events.subscribe,
  };
}
