import assert from "node:assert";
import { localizeText } from "../../../localized-text.ts";
import type { ImageRecord, TrackRecord, VideoRecord } from "../../catalog-records.ts";
import { resolveText, type TextDefinition } from "../definitions/common-fields.ts";
import { storeImage, storeRecording } from "../media/conversion-cache.ts";
import type { MediaSource } from "../sources/media-source.ts";
import type { SourceNarration } from "../sources/narration-source.ts";

const SYNTHESIZED_CREDIT = { en: "Synthesized voice", zh: "合成语音" };

/** The validated media of one area, city or drive story directory, and where to store it. */
export interface MediaContext {
  dataDirectory: string;
  media: MediaSource;
  definition: { defaultLanguage: string; credit?: TextDefinition };
}

interface TitledItem {
  id: string;
  title: TextDefinition;
  isPreview: boolean;
}

function getImagePath(id: string, { media }: MediaContext): string {
  const imagePath = media.imagePathsById.get(id) ?? media.imagePathsById.get("cover");
  assert(imagePath, `Validated media has neither an image "${id}" nor a cover`);
  return imagePath;
}

function formatCredit({ language, isSynthesized }: SourceNarration, { definition }: MediaContext): string | null {
  const { credit, defaultLanguage } = definition;
  const credits = credit ? [resolveText(credit, defaultLanguage)] : [];
  if (isSynthesized) credits.push(SYNTHESIZED_CREDIT);
  return credits.map((text) => localizeText(text, language, defaultLanguage)).join(" · ") || null;
}

export async function buildImageRecord(id: string, context: MediaContext): Promise<ImageRecord> {
  const imagePath = getImagePath(id, context);
  const [imageFile, thumbnailFile] = await Promise.all([
    storeImage(context.dataDirectory, imagePath, "full"),
    storeImage(context.dataDirectory, imagePath, "thumbnail"),
  ]);
  return { imageFile, thumbnailFile };
}

export async function buildTrackRecord(
  { id, title, isPreview }: TitledItem,
  context: MediaContext,
): Promise<TrackRecord> {
  const narrations: TrackRecord["narrations"] = {};
  for (const narration of context.media.narrations.filter((candidate) => candidate.id === id)) {
    narrations[narration.language] = {
      audioFile: await storeRecording(context.dataDirectory, narration.audio),
      durationSec: narration.audio.durationSec,
      transcript: narration.text,
      cues: narration.cues,
      credit: formatCredit(narration, context),
    };
  }
  return { title: resolveText(title, context.definition.defaultLanguage), isPreview, narrations };
}

export async function buildVideoRecord(
  { id, title, isPreview }: TitledItem,
  context: MediaContext,
): Promise<VideoRecord> {
  const video = context.media.videosById.get(id);
  assert(video, `Validated media has no video "${id}"`);
  return {
    id,
    title: resolveText(title, context.definition.defaultLanguage),
    isPreview,
    videoFile: await storeRecording(context.dataDirectory, video),
    posterFile: await storeImage(context.dataDirectory, getImagePath(id, context), "full"),
    durationSec: video.durationSec,
  };
}
