import { canStoryTrigger } from "./drive-session";
import { deduplicateStories, type DriveStory } from "./drive-story";
import type { Motion } from "./motion";
import { isStoryAhead, rankStories, type RankedStory } from "./story-ranking";
import { rankPendingStories, type DriveSnapshot } from "./story-trigger";

const LOOKAHEAD_DISTANCE_M = 30_000;
const LOOKAHEAD_STORY_COUNT = 5;

/** The course keeps a story ahead through a hairpin or a roundabout, where the heading points away from it. */
function isStoryOnCourse(story: DriveStory, motion: Motion): boolean {
  const { position, course } = motion;
  if (isStoryAhead(story, motion)) return true;
  return course.bearingDeg !== null && isStoryAhead(story, { position, headingDeg: course.bearingDeg });
}

/** The stories likeliest to play next: the pending ones, those ahead on the route, then the others ahead. */
export function findUpcomingStories(snapshot: DriveSnapshot): RankedStory[] {
  const { motion, storyIndex, routeIndex, records, isStoryAccessible } = snapshot;

  function isUpcoming(story: DriveStory): boolean {
    if (!isStoryOnCourse(story, motion) || records.get(story.id)?.state === "pending") return false;
    return canStoryTrigger(records, story.id) && isStoryAccessible(story);
  }

  function selectUpcoming(stories: DriveStory[]): DriveStory[] {
    return stories.filter(isUpcoming).slice(0, LOOKAHEAD_STORY_COUNT);
  }

  const storiesAhead = deduplicateStories([
    ...selectUpcoming(routeIndex.findNearest(motion.position, Infinity)),
    ...selectUpcoming(storyIndex.findNearest(motion.position, LOOKAHEAD_DISTANCE_M)),
  ]);
  return [
    ...rankPendingStories(snapshot).slice(0, LOOKAHEAD_STORY_COUNT),
    // Without a heading, every story ranks as ahead.
    ...rankStories(storiesAhead, { position: motion.position, headingDeg: null }, routeIndex),
  ];
}

export function hasLockedStoryAhead({ motion, storyIndex, isStoryAccessible }: DriveSnapshot): boolean {
  return storyIndex
    .findNearest(motion.position, LOOKAHEAD_DISTANCE_M)
    .some((story) => isStoryOnCourse(story, motion) && !isStoryAccessible(story));
}
