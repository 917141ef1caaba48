import { RADIANS_PER_DEGREE } from "@/constants/units";
import { getDistanceM } from "../geo/distance";
import type { DriveStory } from "./drive-story";
import type { Motion } from "./motion";
import type { StoryIndex } from "./story-index";

type Pose = Pick<Motion, "position" | "headingDeg">;

export interface RankedStory {
  story: DriveStory;
  distanceM: number;
  isAhead: boolean;
  isOnRoute: boolean;
}

/** True within 90° of the heading, where the offset to the anchor has a positive component along the heading. */
export function isStoryAhead({ anchor }: DriveStory, { position, headingDeg }: Pose): boolean {
  if (headingDeg === null) return true;
  const lngOffsetDeg = ((anchor.lng - position.lng + 540) % 360) - 180;
  const eastOffset = lngOffsetDeg * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const northOffset = anchor.lat - position.lat;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return eastOffset * Math.sin(headingRad) + northOffset * Math.cos(headingRad) >= 0;
}

/** Stories ahead of the heading come first, then those on the route, then the nearest. */
export function rankStories(stories: DriveStory[], pose: Pose, routeIndex: StoryIndex): RankedStory[] {
  const rankedStories = stories.map((story) => ({
    story,
    distanceM: getDistanceM(pose.position, story.anchor),
    isAhead: isStoryAhead(story, pose),
    isOnRoute: routeIndex.findStory(story.id) !== undefined,
  }));
  return rankedStories.sort(
    (first, second) =>
      Number(second.isAhead) - Number(first.isAhead) ||
      Number(second.isOnRoute) - Number(first.isOnRoute) ||
      first.distanceM - second.distanceM,
  );
}
