import { atom } from "jotai";
import { listStoriesInStates, type DriveSession, type StoryRecords } from "@/domain/drive/drive-session";
import type { DriveStatus } from "@/domain/drive/status";
import type { RankedStory } from "@/domain/drive/story-ranking";
import { getDistanceM } from "@/domain/geo/distance";
import { latestFixAtom } from "./location-atoms";
import { currentTrackAtom } from "./playback-atoms";

/** An ended session stays until its summary is dismissed or expires. */
export const driveSessionAtom = atom<DriveSession | null>(null);

export const storyRecordsAtom = atom<StoryRecords>(new Map());

export const driveStatusAtom = atom<DriveStatus>({ kind: "no-fix" });

/** Changes with each fix: read it in leaf components only. */
export const nextStoryAtom = atom<RankedStory | null>(null);

export const currentStoryAtom = atom((get) => {
  const subject = get(currentTrackAtom)?.subject;
  return subject?.kind === "story" ? subject.story : null;
});

export const driveSummaryAtom = atom((get) => {
  const records = get(storyRecordsAtom);
  return {
    playedStories: listStoriesInStates(records, ["played"]),
    missedStories: listStoriesInStates(records, ["missed", "aborted"]),
    lockedStories: listStoriesInStates(records, ["locked"]),
  };
});

/** In a straight line. */
export const destinationDistanceMAtom = atom((get) => {
  const destination = get(driveSessionAtom)?.destination;
  const fix = get(latestFixAtom);
  return destination && fix ? getDistanceM(fix, destination) : null;
});
