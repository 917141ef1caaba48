import path from "node:path";
import { findFile, findRequiredFile, listDirectory, listSubdirectory } from "../../catalog-files/directory.ts";
import { checkUnusedFiles } from "../checks/unused-files.ts";
import { IMAGE_EXTENSIONS } from "../media/image-conversion.ts";
import { readVideoFile, type SourceRecording } from "../media/recordings.ts";
import { readNarrations, type SourceNarration } from "./narration-source.ts";
import type { ReadContext } from "./read-context.ts";

/** Includes formats that a phone cannot play, so that they are refused by name. */
const VIDEO_EXTENSIONS = [".mp4", ".m4v", ".mov", ".webm", ".mkv", ".avi"];

/** The validated files in `images`, `narration` and `videos` of an area, city or drive story directory. */
export interface MediaSource {
  imagePathsById: Map<string, string>;
  narrations: SourceNarration[];
  videosById: Map<string, SourceRecording>;
}

interface MediaRequirements {
  directory: string;
  defaultLanguage: string | undefined;
  /** Undefined if the YAML file's list is unreadable. No file can then be matched to an id. */
  trackIds: string[] | undefined;
  videoIds: string[];
  /** If false, the cover is required only as the fallback of a track that has no image. */
  isCoverShown: boolean;
}

async function readImages(
  requirements: MediaRequirements,
  itemIds: string[],
  context: ReadContext,
): Promise<Map<string, string>> {
  const { report } = context;
  const entries = listSubdirectory(listDirectory(requirements.directory), "images");
  const imageIds = ["cover", ...itemIds];
  checkUnusedFiles(entries, { ids: imageIds, extensions: IMAGE_EXTENSIONS }, report);

  const imagePathsById = new Map<string, string>();
  for (const id of imageIds) {
    const imagePath = await report.collect(() => findFile(entries, id, IMAGE_EXTENSIONS));
    if (!imagePath) continue;
    imagePathsById.set(id, imagePath);
    await report.collect(() => context.validateImage(imagePath));
  }

  if (requirements.isCoverShown || itemIds.some((id) => !imagePathsById.has(id))) {
    const expectedPath = path.join(requirements.directory, "images", "cover.jpg");
    await report.collect(() => findRequiredFile(entries, expectedPath, IMAGE_EXTENSIONS));
  }
  return imagePathsById;
}

async function readVideos(
  { directory, videoIds }: MediaRequirements,
  { report }: ReadContext,
): Promise<Map<string, SourceRecording>> {
  const entries = listSubdirectory(listDirectory(directory), "videos");
  checkUnusedFiles(entries, { ids: videoIds, extensions: VIDEO_EXTENSIONS }, report);

  const videosById = new Map<string, SourceRecording>();
  for (const id of videoIds) {
    const expectedPath = path.join(directory, "videos", `${id}.mp4`);
    const video = await report.collect(() => readVideoFile(findRequiredFile(entries, expectedPath, VIDEO_EXTENSIONS)));
    if (video) videosById.set(id, video);
  }
  return videosById;
}

export async function readMediaSource(requirements: MediaRequirements, context: ReadContext): Promise<MediaSource> {
  const { trackIds, videoIds } = requirements;
  if (!trackIds) return { imagePathsById: new Map(), narrations: [], videosById: new Map() };
  return {
    imagePathsById: await readImages(requirements, [...trackIds, ...videoIds], context),
    narrations: await readNarrations({ ...requirements, trackIds }, context.report),
    videosById: await readVideos(requirements, context),
  };
}
