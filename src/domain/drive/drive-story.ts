import type { StoryCategory } from "@/constants/story-categories";
import type { Position } from "../geo/position";
import type { AudioTrack } from "../playback/audio-track";

export interface DriveStory {
  id: string;
  category: StoryCategory;
  title: string;
  audioId: string;
  track: AudioTrack;
  anchor: Position;
  radiusM: number;
  regionCode: string | null;
  imageUrl: string;
  thumbnailUrl: string;
}

/** Keeps each story at its first index, with its last content. */
export function deduplicateStories(stories: DriveStory[]): DriveStory[] {
  return [...new Map(stories.map((story) => [story.id, story])).values()];
}
