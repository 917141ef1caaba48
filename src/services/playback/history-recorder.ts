import uuid from "react-native-uuid";
import type { HistoryEntry } from "@/api/types";
import { currentTrackAtom, playbackStatusAtom, positionSecAtom, resumePositionsAtom } from "@/atoms/playback-atoms";
import { ownerIdAtom } from "@/atoms/session-atom";
import { createHistoryRepository } from "@/db/history-repository";
import type { QueueItem } from "@/domain/playback/playable-track";
import { isResumable } from "@/domain/playback/resume-position";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { VisitService } from "../auto-play/visit-service";
import type { ServiceContext } from "../service-context";
import type { PlaybackService } from "./playback-service";

/** The most that a resume position can lag after the process dies. */
const SAVE_INTERVAL_SEC = 5;

type ProgressField = "title" | "durationSec" | "language" | "positionSec" | "updatedAt";

export interface HistoryRecorder {
  /** Must be called after history rows are written elsewhere. */
  loadResumePositions: () => Promise<void>;
  /** Calls `listener` once the start, a pause or the end of a play is stored. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export async function createHistoryRecorder(
  { adapters: { clock }, database, store, reportError }: ServiceContext,
  { playback, visits }: { playback: PlaybackService; visits: VisitService },
): Promise<HistoryRecorder> {
  const repository = createHistoryRepository(database);
  const changes = createEmitter();
  let entry: HistoryEntry | null = null;

  async function loadResumePositions(): Promise<void> {
    const tracks = await repository.listUnfinishedTracks(store.get(ownerIdAtom));
    const positions = tracks.filter(isResumable).map(({ trackId, positionSec }) => [trackId, positionSec] as const);
    store.set(resumePositionsAtom, Object.fromEntries(positions));
  }

  function readProgress({ title, track }: QueueItem): Pick<HistoryEntry, ProgressField> {
    const { durationSec, language } = track;
    const updatedAt = new Date(clock.getNowMs()).toISOString();
    return { title, durationSec, language, positionSec: store.get(positionSecAtom), updatedAt };
  }

  function recordStart(item: QueueItem): void {
    const { track, subtitle, imageUrl, thumbnailUrl, areaId, subject } = item;
    const progress = readProgress(item);
    entry = {
      ...progress,
      id: uuid.v4(),
      trackId: track.id,
      areaId,
      subtitle,
      imageUrl,
      thumbnailUrl,
      isFree: track.isFree,
      playedAt: progress.updatedAt,
      heardInVisitId: areaId !== null && subject.kind === "spot" ? visits.getVisit(areaId).id : null,
    };
    repository.insertEntry(store.get(ownerIdAtom), entry).then(changes.emit).catch(reportError);
  }

  function recordProgress(): void {
    const item = store.get(currentTrackAtom);
    if (!entry || !item || Math.abs(store.get(positionSecAtom) - entry.positionSec) < SAVE_INTERVAL_SEC) return;
    entry = { ...entry, ...readProgress(item) };
    repository.updateEntry(entry).catch(reportError);
  }

  function recordStop(hasFinished: boolean): void {
    const item = store.get(currentTrackAtom);
    if (!entry || !item) return;
    entry = { ...entry, ...readProgress(item) };
    if (hasFinished) entry.positionSec = entry.durationSec;

    const resumePositionSec = isResumable(entry) ? entry.positionSec : undefined;
    store.set(resumePositionsAtom, (positions) => ({ ...positions, [item.track.id]: resumePositionSec }));
    repository.updateEntry(entry).then(changes.emit).catch(reportError);
  }

  await loadResumePositions();
  playback.subscribe((event) => {
    if (event.type === "started") {
      recordStart(event.item);
    } else if (event.hasStarted) {
      recordStop(event.outcome === "finished");
      entry = null;
    }
  });
  store.sub(positionSecAtom, recordProgress);
  store.sub(playbackStatusAtom, () => {
    if (store.get(playbackStatusAtom) === "paused") recordStop(false);
  });
  store.sub(ownerIdAtom, () => void loadResumePositions().catch(reportError));

  return { loadResumePositions, subscribe: changes.subscribe };
}
