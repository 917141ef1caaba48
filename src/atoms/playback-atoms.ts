import { atom } from "jotai";
import type { PlaybackFailure, PlaybackStatus, QueueItem } from "@/domain/playback/playable-track";
import { findActiveCueIndex, type Transcript } from "@/domain/playback/transcript";

export const currentTrackAtom = atom<QueueItem | null>(null);

export const playbackStatusAtom = atom<PlaybackStatus>("idle");

/** Set while the status is `failed`. */
export const playbackFailureAtom = atom<PlaybackFailure | null>(null);

/** Changes twice a second: read it in leaf components only. */
export const positionSecAtom = atom(0);

export const playbackSpeedAtom = atom(1);

/** The tracks that follow the current one. */
export const queueAtom = atom<QueueItem[]>([]);

/** The ids of the queued tracks and, unless it has failed, of the current one. */
export const activeTrackIdsAtom = atom((get) => {
  const currentItem = get(playbackFailureAtom) ? null : get(currentTrackAtom);
  const items = [currentItem, ...get(queueAtom)];
  return new Set(items.flatMap((item) => item?.track.id ?? []));
});

export const lastManualPlayAtMsAtom = atom<number | null>(null);

/** Null until the current track has loaded. */
export const transcriptAtom = atom<Transcript | null>(null);

export const activeCueIndexAtom = atom((get) =>
  findActiveCueIndex(get(transcriptAtom)?.cues ?? [], get(positionSecAtom)),
);

/** The position in seconds of each unfinished track, by track id. */
export const resumePositionsAtom = atom<Partial<Record<string, number>>>({});
