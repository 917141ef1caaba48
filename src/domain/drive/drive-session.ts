import { HOUR_MS } from "@/constants/units";
import type { Position } from "../geo/position";
import type { DriveStory } from "./drive-story";

export const ACTIVITY_SAVE_INTERVAL_MS = 60_000;
/** Longer than a stop for a visit, and shorter than a night. */
const SUMMARY_LIFETIME_MS = 6 * HOUR_MS;

export interface DriveDestination extends Position {
  name: string;
  /** The planned end of the route. The route from the car to its first position is requested. */
  path?: Position[];
  /** The catalog areas at which the user plans to stop. */
  areaIds?: string[];
}

export interface DriveSession {
  id: string;
  startedAtMs: number;
  endedAtMs: number | null;
  /** When the car last drove, up to `ACTIVITY_SAVE_INTERVAL_MS` early. */
  lastActiveAtMs: number;
  lastStoryEndedAtMs: number | null;
  destination: DriveDestination | null;
}

/**
 * `missed` was left behind while pending or was reached below driving speed, and can still trigger in its radius.
 * `aborted` failed or was skipped before its audio started, and does not trigger again.
 */
type StoryState = "pending" | "starting" | "played" | "missed" | "aborted" | "locked";

export interface StoryRecord {
  story: DriveStory;
  state: StoryState;
}

/** The stories that a drive has reached, by story id, in the order of their last change. */
export type StoryRecords = ReadonlyMap<string, StoryRecord>;

export function listStoriesInStates(records: StoryRecords, states: StoryState[]): DriveStory[] {
  const stories: DriveStory[] = [];
  for (const { story, state } of records.values()) {
    if (states.includes(state)) stories.push(story);
  }
  return stories;
}

export function canStoryTrigger(records: StoryRecords, storyId: string): boolean {
  const state = records.get(storyId)?.state;
  return state !== "starting" && state !== "played" && state !== "aborted";
}

/** False when either has no destination. */
export function hasDestination({ destination }: DriveSession, position: Position | null): boolean {
  return position !== null && destination?.lat === position.lat && destination.lng === position.lng;
}

export function isSummaryExpired({ endedAtMs }: DriveSession, nowMs: number): boolean {
  return endedAtMs !== null && nowMs - endedAtMs >= SUMMARY_LIFETIME_MS;
}
