import { getDistanceM } from "../geo/distance";
import { canStoryTrigger, listStoriesInStates, type StoryRecord, type StoryRecords } from "./drive-session";
import type { DriveStory } from "./drive-story";
import { isMoving, type Motion } from "./motion";
import type { StoryIndex } from "./story-index";
import { isStoryAhead, rankStories, type RankedStory } from "./story-ranking";

const MIN_DRIVING_SPEED_MPS = 15 / 3.6;
const STORY_COOLDOWN_MS = 90_000;
const MAX_PENDING_DISTANCE_M = 5000;

export interface DriveSnapshot {
  motion: Motion;
  storyIndex: StoryIndex;
  records: StoryRecords;
  routeStoryIds: ReadonlySet<string>;
  isStoryAccessible: (story: DriveStory) => boolean;
  isPlaybackBusy: boolean;
  lastStoryEndedAtMs: number | null;
  nowMs: number;
}

export function isDrivingSpeed(speedMps: number): boolean {
  return speedMps > MIN_DRIVING_SPEED_MPS;
}

export function getCooldownRemainingMs(lastStoryEndedAtMs: number | null, nowMs: number): number {
  return lastStoryEndedAtMs === null ? 0 : Math.max(0, lastStoryEndedAtMs + STORY_COOLDOWN_MS - nowMs);
}

function isStartBlocked({ isPlaybackBusy, lastStoryEndedAtMs, nowMs }: DriveSnapshot): boolean {
  return isPlaybackBusy || getCooldownRemainingMs(lastStoryEndedAtMs, nowMs) > 0;
}

function findReachedStories(snapshot: DriveSnapshot): StoryRecord[] {
  const { motion, storyIndex, records, isStoryAccessible } = snapshot;
  const isPassing = isStartBlocked(snapshot) ? isMoving(motion.speedMps) : isDrivingSpeed(motion.speedMps);
  if (!isPassing) return [];

  return storyIndex
    .findInRange(motion.position)
    .filter((story) => canStoryTrigger(records, story.id))
    .map((story): StoryRecord => ({ story, state: isStoryAccessible(story) ? "pending" : "locked" }))
    .filter(({ story, state }) => records.get(story.id)?.state !== state);
}

function findMissedStories({ motion, records }: DriveSnapshot): StoryRecord[] {
  return listStoriesInStates(records, ["pending"])
    .filter((story) => getDistanceM(motion.position, story.anchor) > story.radiusM + MAX_PENDING_DISTANCE_M)
    .map((story) => ({ story, state: "missed" }));
}

/** The stories that become pending, locked or missed at this position. */
export function findStoryChanges(snapshot: DriveSnapshot): StoryRecord[] {
  return [...findReachedStories(snapshot), ...findMissedStories(snapshot)];
}

function rankPendingStories({ motion, records, routeStoryIds, isStoryAccessible }: DriveSnapshot): RankedStory[] {
  return rankStories(listStoriesInStates(records, ["pending"]).filter(isStoryAccessible), motion, routeStoryIds);
}

/** `snapshot.records` must include the changes from `findStoryChanges`. */
export function selectStoryToStart(snapshot: DriveSnapshot): DriveStory | null {
  if (isStartBlocked(snapshot) || !isDrivingSpeed(snapshot.motion.speedMps)) return null;
  return rankPendingStories(snapshot)[0]?.story ?? null;
}

/** The stories likeliest to play next: up to `maxCount` pending ones, then up to `maxCount` ahead. */
export function findUpcomingStories(snapshot: DriveSnapshot, maxCount: number): RankedStory[] {
  const { motion, storyIndex, records, routeStoryIds, isStoryAccessible } = snapshot;

  function isUpcoming(story: DriveStory): boolean {
    if (!isStoryAhead(story, motion) || records.get(story.id)?.state === "pending") return false;
    return canStoryTrigger(records, story.id) && isStoryAccessible(story);
  }

  const storiesAhead = storyIndex.findNearby(motion.position).filter(isUpcoming).slice(0, maxCount);
  return [...rankPendingStories(snapshot).slice(0, maxCount), ...rankStories(storiesAhead, motion, routeStoryIds)];
}
