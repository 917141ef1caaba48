import type { DriveStoryListing } from "../catalog/listings.ts";
import { getImageUrls } from "../media/responses.ts";
import { toAudioTrack } from "../tracks/responses.ts";
import type { DriveStory } from "./schemas.ts";

export function toDriveStory(story: DriveStoryListing, language: string): DriveStory {
  const track = toAudioTrack(story.track, language);
  return {
    id: story.id,
    category: story.category,
    title: track.title,
    audioId: track.id,
    track,
    anchor: story.anchor,
    radiusM: story.radiusM,
    regionCode: story.regionCode,
    ...getImageUrls(story.image),
  };
}
