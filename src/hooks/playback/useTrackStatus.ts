import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { currentTrackAtom, playbackStatusAtom } from "@/atoms/playback-atoms";
import type { PlaybackStatus } from "@/domain/playback/playable-track";

/** `idle` unless the track is the current one, so another track's changes cause no render. */
export function useTrackStatus(trackId: string): PlaybackStatus {
  const statusAtom = useMemo(
    () => atom((get) => (get(currentTrackAtom)?.track.id === trackId ? get(playbackStatusAtom) : "idle")),
    [trackId],
  );
  return useAtomValue(statusAtom);
}
