import {
  currentTrackAtom,
  lastManualPlayAtMsAtom,
  playbackSpeedAtom,
  playbackStatusAtom,
  positionSecAtom,
} from "@/atoms/playback-atoms";
import { languageAtom } from "@/atoms/settings-atom";
import { createDocumentRepository } from "@/db/document-repository";
import type { Access } from "@/domain/access/access";
import type { PlayableTrack, QueueItem } from "@/domain/playback/playable-track";
import type { Unsubscribe } from "@/utils/subscription";
import type { CatalogService } from "../catalog/catalog-service";
import type { EntitlementService } from "../membership/entitlement-service";
import type { ServiceContext } from "../service-context";
import type { PlaybackEvent } from "./playback-events";
import { createPlaybackQueue } from "./playback-queue";
import { translateTrackLabels } from "./track-labels";
import { createTrackLoader } from "./track-loader";

export interface PlaybackService {
  /** A manual play, which replaces the current track. Changes nothing unless access is granted. */
  playTrack: (playable: PlayableTrack, startPositionSec?: number) => Access;
  /** Plays the accessible tracks as a playlist. Without any, returns the access of the first track. */
  playInOrder: (playables: PlayableTrack[]) => Access;
  /** Starts a triggered track at once in silence, and otherwise queues it. */
  enqueueItem: (item: QueueItem) => void;
  pausePlayback: () => void;
  /** Resumes a paused track, or retries a failed one. */
  resumePlayback: () => void;
  seekTo: (positionSec: number) => void;
  seekBy: (offsetSec: number) => void;
  setSpeed: (speed: number) => void;
  skipTrack: () => void;
  removeFromQueue: (trackId: string) => void;
  /** Ends the current track and empties the queue. */
  stopPlayback: () => void;
  /** Pauses narration for a video. Triggered tracks are only queued until the result is called. */
  suspendPlayback: () => Unsubscribe;
  /** True while a track is loading, playing or paused, and during a video. */
  isBusy: () => boolean;
  /** Fails a track that has made no progress for too long. */
  checkStall: () => void;
  /** Keeps the lock screen's media session between the tracks of a guide. Null releases it. */
  setGuideTitle: (title: string | null) => void;
  subscribe: (listener: (event: PlaybackEvent) => void) => Unsubscribe;
}

export async function createPlaybackService(
  context: ServiceContext,
  dependencies: { catalog: CatalogService; entitlement: EntitlementService },
): Promise<PlaybackService> {
  const { adapters, database, store, reportError } = context;
  const { audio, clock } = adapters;
  const speedRepository = createDocumentRepository<number>(database, "playback-speed");
  const loader = createTrackLoader(context, dependencies);
  const queue = createPlaybackQueue(context, loader);
  const { player } = queue;
  let guideTitle: string | null = null;

  function applySpeed(speed: number): void {
    store.set(playbackSpeedAtom, speed);
    audio.setSpeed(speed);
  }

  function resetIdleLockScreen(): void {
    const status = store.get(playbackStatusAtom);
    if (status === "idle" || status === "failed")
      audio.setLockScreen(guideTitle === null ? null : { title: guideTitle });
  }

  function startManualPlay(item: QueueItem, startPositionSec: number): void {
    store.set(lastManualPlayAtMsAtom, clock.getNowMs());
    queue.playItem(item, startPositionSec);
  }

  function stopPlayback(): void {
    queue.removeItems(() => true, "dropped");
    queue.advanceQueue("skipped");
  }

  applySpeed((await speedRepository.readDocument()) ?? 1);
  store.sub(playbackStatusAtom, resetIdleLockScreen);
  store.sub(languageAtom, () => {
    player.applyLanguage().catch(reportError);
    translateTrackLabels(context, { catalog: dependencies.catalog, player }).catch(reportError);
  });

  return {
    playTrack(playable, startPositionSec = 0) {
      const access = loader.getTrackAccess(playable);
      if (access !== "granted") return access;
      queue.removeItems(({ trigger, areaId }) => trigger === "playlist" && areaId !== playable.areaId, "dropped");
      startManualPlay({ ...playable, trigger: "manual" }, startPositionSec);
      return access;
    },
    playInOrder(playables) {
      const accessibleTracks = playables.filter((playable) => loader.getTrackAccess(playable) === "granted");
      const isPlaylistPartial = accessibleTracks.length < playables.length;
      const [firstItem, ...laterItems] = accessibleTracks.map((playable): QueueItem => ({
        ...playable,
        trigger: "playlist",
        isPlaylistPartial,
      }));
      if (!firstItem) return playables[0] ? loader.getTrackAccess(playables[0]) : "granted";
      queue.removeItems(() => true, "dropped");
      startManualPlay(firstItem, 0);
      for (const item of laterItems) queue.enqueueItem(item);
      return "granted";
    },
    enqueueItem: queue.enqueueItem,
    pausePlayback: player.pauseTrack,
    resumePlayback() {
      const item = store.get(currentTrackAtom);
      if (item && store.get(playbackStatusAtom) === "failed") queue.playItem(item, store.get(positionSecAtom));
      else player.resumeTrack();
    },
    seekTo: player.seekTo,
    seekBy: (offsetSec) => player.seekTo(store.get(positionSecAtom) + offsetSec),
    setSpeed(speed) {
      applySpeed(speed);
      speedRepository.writeDocument(speed).catch(reportError);
    },
    skipTrack: () => queue.advanceQueue("skipped"),
    removeFromQueue: (trackId) => queue.removeItems(({ track }) => track.id === trackId, "skipped"),
    stopPlayback,
    suspendPlayback() {
      player.pauseTrack();
      const resumeQueue = queue.suspendQueue();
      return () => void audio.restoreAudioMode().catch(reportError).then(resumeQueue);
    },
    isBusy: queue.isBusy,
    checkStall: player.checkStall,
    setGuideTitle(title) {
      guideTitle = title;
      if (title !== null) audio.prepareBackgroundPlayback({ title });
      resetIdleLockScreen();
    },
    subscribe: queue.subscribe,
  };
}
