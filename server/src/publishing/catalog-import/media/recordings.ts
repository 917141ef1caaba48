import fs from "node:fs/promises";
import { parseBuffer, type IAudioMetadata, type IFormat } from "music-metadata";
import { computeDigest } from "../../narration/synthesis-note.ts";
import { CatalogFileError } from "../input/catalog-file-error.ts";
import { assertFileSize } from "../input/text-file.ts";

const MAX_AUDIO_SIZE_MB = 100;
const MAX_VIDEO_SIZE_MB = 500;
const AAC_CODEC = "MPEG-4/AAC";
/** The start of the H.264 configuration box, which is followed by the profile byte. */
const AVC_CONFIGURATION_MARKER = "avcC\x01";
/** Baseline, Main and High: the 8-bit 4:2:0 profiles, which every phone decodes. */
const PLAYABLE_AVC_PROFILES = [66, 77, 100];

export interface SourceRecording {
  path: string;
  /** Follows the content, which can disagree with the file name. */
  extension: "m4a" | "mp3" | "mp4";
  durationSec: number;
}

async function readRecording(filePath: string, maxSizeMb: number): Promise<IAudioMetadata & { content: Buffer }> {
  assertFileSize(filePath, maxSizeMb);
  const content = await fs.readFile(filePath);
  try {
    const metadata = await parseBuffer(content, undefined, { duration: true, skipCovers: true });
    return { ...metadata, content };
  } catch (error) {
    throw new CatalogFileError(filePath, `is truncated or is not a media file (${(error as Error).message})`);
  }
}

function getDurationSec(filePath: string, format: IFormat): number {
  if (!format.duration) throw new CatalogFileError(filePath, "duration must be greater than 0 s");
  return Math.max(1, Math.round(format.duration));
}

export async function readAudioFile(filePath: string): Promise<SourceRecording & { digest: string }> {
  const { content, format } = await readRecording(filePath, MAX_AUDIO_SIZE_MB);
  const { codec = "no audio", container = "an unknown container" } = format;
  const isMp3 = container === "MPEG" && codec.endsWith("Layer 3");
  if (codec !== AAC_CODEC && !isMp3) {
    throw new CatalogFileError(filePath, `audio must be AAC (.m4a) or MP3, received ${codec} in ${container}`);
  }
  const durationSec = getDurationSec(filePath, format);
  return { path: filePath, extension: isMp3 ? "mp3" : "m4a", durationSec, digest: computeDigest(content) };
}

export async function readVideoFile(filePath: string): Promise<SourceRecording> {
  const { content, format, tracks } = await readRecording(filePath, MAX_VIDEO_SIZE_MB);
  const videoTrack = tracks.find((track) => track.video);
  if (videoTrack?.codecId !== "avc1") {
    throw new CatalogFileError(filePath, `video must be H.264 in MP4, received ${videoTrack?.codecName ?? "no video"}`);
  }
  const profile = content.readUInt8(content.indexOf(AVC_CONFIGURATION_MARKER) + AVC_CONFIGURATION_MARKER.length);
  if (!PLAYABLE_AVC_PROFILES.includes(profile)) {
    throw new CatalogFileError(filePath, `video must be 8-bit 4:2:0 (yuv420p), received H.264 profile ${profile}`);
  }
  if (format.hasAudio && format.codec !== AAC_CODEC) {
    throw new CatalogFileError(filePath, `audio track must be AAC, received ${format.codec ?? "an unknown codec"}`);
  }
  return { path: filePath, extension: "mp4", durationSec: getDurationSec(filePath, format) };
}
