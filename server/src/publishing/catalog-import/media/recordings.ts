import fs from "node:fs/promises";
import { parseBuffer, type IAudioMetadata } from "music-metadata";
import { CatalogFileError } from "../../catalog-files/catalog-file-error.ts";
import { assertFileSize } from "../../catalog-files/file-size.ts";
import { computeDigest } from "../../narration/synthesis-note.ts";
import { assertRemuxable, type RecordingExtension } from "./recording-conversion.ts";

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
  extension: RecordingExtension;
  durationSec: number;
}

interface ParsedRecording extends IAudioMetadata {
  content: Buffer;
}

function createMalformedFileError(filePath: string, cause: unknown): CatalogFileError {
  return new CatalogFileError(filePath, `is truncated or is not a media file (${(cause as Error).message})`);
}

async function readRecording(filePath: string, maxSizeMb: number): Promise<ParsedRecording> {
  assertFileSize(filePath, maxSizeMb);
  const content = await fs.readFile(filePath);
  try {
    const metadata = await parseBuffer(content, undefined, { duration: true, skipCovers: true });
    return { ...metadata, content };
  } catch (error) {
    throw createMalformedFileError(filePath, error);
  }
}

async function validateRecording(
  filePath: string,
  { content, format }: ParsedRecording,
  extension: RecordingExtension,
): Promise<SourceRecording> {
  if (!format.duration) throw new CatalogFileError(filePath, "duration must be greater than 0 s");
  try {
    await assertRemuxable(content, extension);
  } catch (error) {
    throw createMalformedFileError(filePath, error);
  }
  return { path: filePath, extension, durationSec: Math.max(1, Math.round(format.duration)) };
}

export async function readAudioFile(filePath: string): Promise<SourceRecording & { digest: string }> {
  const recording = await readRecording(filePath, MAX_AUDIO_SIZE_MB);
  const { codec = "no audio", container = "an unknown container" } = recording.format;
  const isMp3 = container === "MPEG" && codec.endsWith("Layer 3");
  if (codec !== AAC_CODEC && !isMp3) {
    throw new CatalogFileError(filePath, `audio must be AAC (.m4a) or MP3, received ${codec} in ${container}`);
  }
  const audio = await validateRecording(filePath, recording, isMp3 ? "mp3" : "m4a");
  return { ...audio, digest: computeDigest(recording.content) };
}

export async function readVideoFile(filePath: string): Promise<SourceRecording> {
  const recording = await readRecording(filePath, MAX_VIDEO_SIZE_MB);
  const { content, format, tracks } = recording;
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
  return validateRecording(filePath, recording, "mp4");
}
