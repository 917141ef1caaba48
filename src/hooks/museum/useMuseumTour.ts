import { useAtomValue } from "jotai";
import type { Area, Spot } from "@/api/types";
import { currentTrackAtom, playbackStatusAtom } from "@/atoms/playback-atoms";
import { getNarrationDurationSec } from "@/domain/catalog/narration-duration";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { useServices } from "../app/useServices";
import { useAccess } from "../membership/useAccess";
import { useRunWithAccess } from "../membership/useRunWithAccess";
import { useSpotStates } from "../visit/useSpotStates";

export type TourAction = "playInOrder" | "pause" | "resume" | "unlockRest";

interface MuseumTour {
  playedCount: number;
  remainingDurationSec: number;
  /** Null once every exhibit has been played. */
  action: TourAction | null;
  performAction: () => void;
}

/** The progress through `exhibits`, and the one action that continues it. */
export function useMuseumTour(area: Area, exhibits: Spot[]): MuseumTour {
  const { playback } = useServices();
  const runWithAccess = useRunWithAccess();
  const spotStates = useSpotStates(area.id);
  const currentTrack = useAtomValue(currentTrackAtom);
  const playbackStatus = useAtomValue(playbackStatusAtom);

  const remainingExhibits = exhibits.filter((exhibit) => spotStates[exhibit.id] !== "played");
  const remainingTracks = remainingExhibits.map((exhibit) => toSpotTrack(area, exhibit));
  const remainingContent = { isFree: remainingTracks.some(({ track }) => track.isFree), areaId: area.id };
  const access = useAccess(remainingContent);

  function getAction(): TourAction | null {
    const isPlaylistActive = currentTrack?.trigger === "playlist" && currentTrack.areaId === area.id;
    if (isPlaylistActive) return playbackStatus === "paused" || playbackStatus === "failed" ? "resume" : "pause";
    if (remainingExhibits.length === 0) return null;
    return access === "locked" ? "unlockRest" : "playInOrder";
  }

  const action = getAction();

  function performAction(): void {
    if (action === "pause") playback.pausePlayback();
    else if (action === "resume") playback.resumePlayback();
    else runWithAccess(remainingContent, () => playback.playInOrder(remainingTracks));
  }

  return {
    playedCount: exhibits.length - remainingExhibits.length,
    remainingDurationSec: getNarrationDurationSec(remainingExhibits, area.tracks),
    action,
    performAction,
  };
}
