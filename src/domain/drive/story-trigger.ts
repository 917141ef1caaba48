import { getElapsedMs } from "@/utils/elapsed-time";
import { getDistanceM } from "../geo/distance";
import { canStoryTrigger, listStoriesInStates, type StoryRecord, type StoryRecords } from "./drive-session";
import type { DriveStory } from "./drive-story";
import { isMoving, type Motion } from "./motion";
import type { StoryIndex } from "./story-index";
import { rankStories, type RankedStory } from "./story-ranking";

const MIN_DRIVING_SPEED_MPS = 15 / 3.6;
const STORY_COOLDOWN_MS = 90_000;
const MAX_PENDING_DISTANCE_M = 5000;

export interface DriveSnapshot {
  motion: Motion;
  storyIndex: StoryIndex;
  /** The stories along the route to the destination. */
  routeIndex: StoryIndex;
  records: StoryRecords;
  isStoryAccessible: (story: DriveStory) => boolean;
  isPlaybackBusy: boolean;
  lastStoryEndedAtMs: number | null;
  nowMs: number;
}

export function isDrivingSpeed(speedMps: number): boolean {
  return speedMps > MIN_DRIVING_SPEED_MPS;
}

export function getCooldownRemainingMs(lastStoryEndedAtMs: number | null, nowMs: number): number {
  if (lastStoryEndedAtMs === null) return 0;
  return Math.max(0, STORY_COOLDOWN_MS - getElapsedMs(lastStoryEndedAtMs, nowMs));
}

function isStartBlocked({ isPlaybackBusy, lastStoryEndedAtMs, nowMs }: DriveSnapshot): boolean {
  return isPlaybackBusy || getCooldownRemainingMs(lastStoryEndedAtMs, nowMs) > 0;
}

function getReachedState(story: DriveStory, snapshot: DriveSnapshot): StoryRecord["state"] {
  if (!snapshot.isStoryAccessible(story)) return "locked";
  if (isStartBlocked(snapshot) || isDrivingSpeed(snapshot.motion.speedMps)) return "pending";
  return snapshot.records.get(story.id)?.state === "pending" ? "pending" : "missed";
}

function findReachedStories(snapshot: DriveSnapshot): StoryRecord[] {
  const { motion, storyIndex, records } = snapshot;
  if (!isMoving(motion.speedMps)) return [];

  return storyIndex
    .findInRange(motion.position)
    .filter((story) => canStoryTrigger(records, story.id))
    .map((story) => ({ story, state: getReachedState(story, snapshot) }))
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

export function rankPendingStories(snapshot: DriveSnapshot): RankedStory[] {
  const { motion, records, storyIndex, routeIndex, isStoryAccessible } = snapshot;
  // The index holds a story in the current language, and its record holds it as it was reached.
  const stories = listStoriesInStates(records, ["pending"]).map((story) => storyIndex.findStory(story.id) ?? story);
  return rankStories(stories.filter(isStoryAccessible), motion, routeIndex);
}

/** `snapshot.records` must include the changes from `findStoryChanges`. */
export function selectStoryToStart(snapshot: DriveSnapshot): DriveStory | null {
  if (isStartBlocked(snapshot) || !isDrivingSpeed(snapshot.motion.speedMps)) return null;
  return rankPendingStories(snapshot)[0]?.story ?? null;
}
