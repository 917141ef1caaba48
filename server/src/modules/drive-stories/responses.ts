import type { DriveStoryListing } from "../catalog/listings.ts";
import { createListSerializer } from "../catalog/list-serializer.ts";
import { getImageUrls } from "../media/responses.ts";
import { toAudioTrack } from "../tracks/responses.ts";
import { driveStorySchema, type DriveStory } from "./schemas.ts";

function resolveStoryLanguage({ track }: DriveStoryListing, requestedLanguage: string): string {
  const isTranslated = requestedLanguage in track.title || requestedLanguage in track.narrations;
  return isTranslated ? requestedLanguage : track.defaultLanguage;
}

function toDriveStory(story: DriveStoryListing, language: string): DriveStory {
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

export const serializeDriveStoryList = createListSerializer<DriveStoryListing>({
  itemsKey: "stories",
  resolveLanguage: resolveStoryLanguage,
  buildItem: (story, language) => driveStorySchema.parse(toDriveStory(story, language)),
});
