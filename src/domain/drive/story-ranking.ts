import { getDistanceM } from "../geo/distance";
import type { DriveStory } from "./drive-story";
import type { Motion } from "./motion";

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface RankedStory {
  story: DriveStory;
  distanceM: number;
  isAhead: boolean;
  isOnRoute: boolean;
}

/** True within 90° of the heading, where the offset to the anchor has a positive component along the heading. */
export function isStoryAhead({ anchor }: DriveStory, { position, headingDeg }: Motion): boolean {
  if (headingDeg === null) return true;
  const lngOffsetDeg = ((anchor.lng - position.lng + 540) % 360) - 180;
  const eastOffset = lngOffsetDeg * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const northOffset = anchor.lat - position.lat;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return eastOffset * Math.sin(headingRad) + northOffset * Math.cos(headingRad) >= 0;
}

/** Stories on the route come first, then those ahead of the heading, then the nearest. */
export function rankStories(stories: DriveStory[], motion: Motion, routeStoryIds: ReadonlySet<string>): RankedStory[] {
  const rankedStories = stories.map((story) => ({
    story,
    distanceM: getDistanceM(motion.position, story.anchor),
    isAhead: isStoryAhead(story, motion),
    isOnRoute: routeStoryIds.has(story.id),
  }));
  return rankedStories.sort(
    (first, second) =>
      Number(second.isOnRoute) - Number(first.isOnRoute) ||
      Number(second.isAhead) - Number(first.isAhead) ||
      first.distanceM - second.distanceM,
  );
}
