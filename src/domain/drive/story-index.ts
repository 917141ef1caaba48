import { around } from "geokdbush";
import KDBush from "kdbush";
import { getDistanceM } from "../geo/distance";
import type { Position } from "../geo/position";
import type { DriveStory } from "./drive-story";

/** Bounds the work for one fix, however dense the stories are. */
const MAX_NEAREST_COUNT = 50;

export interface StoryIndex {
  /** The stories whose radius contains `position`. */
  findInRange: (position: Position) => DriveStory[];
  /** Up to 50 stories, nearest first. */
  findNearest: (position: Position, maxDistanceM: number) => DriveStory[];
  findStory: (storyId: string) => DriveStory | undefined;
}

export function createStoryIndex(stories: DriveStory[]): StoryIndex {
  const storiesById = new Map(stories.map((story) => [story.id, story]));
  const tree = new KDBush(stories.length);
  let maxRadiusKm = 0;
  for (const { anchor, radiusM } of stories) {
    tree.add(anchor.lng, anchor.lat);
    maxRadiusKm = Math.max(maxRadiusKm, radiusM / 1000);
  }
  tree.finish();

  function getStories(indexes: number[]): DriveStory[] {
    return indexes.flatMap((index) => stories[index] ?? []);
  }

  return {
    findInRange(position) {
      const candidates = getStories(around(tree, position.lng, position.lat, Infinity, maxRadiusKm));
      return candidates.filter((story) => getDistanceM(position, story.anchor) <= story.radiusM);
    },
    findNearest: ({ lat, lng }, maxDistanceM) =>
      getStories(around(tree, lng, lat, MAX_NEAREST_COUNT, maxDistanceM / 1000)),
    findStory: (storyId) => storiesById.get(storyId),
  };
}
