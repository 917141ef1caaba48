import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { writeContentAddressedFile, type FileContent } from "../../files/content-addressed-file.ts";

/** A private file is served only with a signature. */
const MEDIA_VISIBILITIES = ["public", "private"] as const;

type MediaVisibility = (typeof MEDIA_VISIBILITIES)[number];

/** Audio and video start private. Publishing makes the free recordings public. */
const VISIBILITY_BY_EXTENSION = {
  jpg: "public",
  png: "public",
  json: "public",
  m4a: "private",
  mp3: "private",
  mp4: "private",
} as const;

export function getMediaDirectory(dataDirectory: string, visibility: MediaVisibility): string {
  return path.join(dataDirectory, "media", visibility);
}

/** The URL is relative to the API, and is also the file's path relative to the data directory. */
export function getMediaUrl(fileName: string, visibility: MediaVisibility = "public"): string {
  return `/media/${visibility}/${fileName}`;
}

/** Holds an empty file of the same name for each media file that is stored but not yet published. */
export function getPendingMarkerDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, "pending-media");
}

/** Returns the content-addressed file name that catalog records refer to. */
export async function storeMediaFile(
  dataDirectory: string,
  content: FileContent,
  extension: keyof typeof VISIBILITY_BY_EXTENSION,
): Promise<string> {
  const directory = getMediaDirectory(dataDirectory, VISIBILITY_BY_EXTENSION[extension]);
  const fileName = await writeContentAddressedFile(directory, content, extension);

  const markerDirectory = getPendingMarkerDirectory(dataDirectory);
  await fs.mkdir(markerDirectory, { recursive: true });
  await fs.writeFile(path.join(markerDirectory, fileName), "");
  return fileName;
}

function listMediaPaths(dataDirectory: string, fileName: string): string[] {
  return MEDIA_VISIBILITIES.map((visibility) => path.join(getMediaDirectory(dataDirectory, visibility), fileName));
}

export function isMediaFileStored(dataDirectory: string, fileName: string): boolean {
  return listMediaPaths(dataDirectory, fileName).some((filePath) => existsSync(filePath));
}

export async function removeMediaFile(dataDirectory: string, fileName: string): Promise<void> {
  for (const filePath of listMediaPaths(dataDirectory, fileName)) await fs.rm(filePath, { force: true });
}

/** Hard-links a private file into the public directory. Returns false if it is already public. */
export async function addPublicRecording(dataDirectory: string, fileName: string): Promise<boolean> {
  const publicDirectory = getMediaDirectory(dataDirectory, "public");
  const publicPath = path.join(publicDirectory, fileName);
  if (existsSync(publicPath)) return false;

  await fs.mkdir(publicDirectory, { recursive: true });
  await fs.link(path.join(getMediaDirectory(dataDirectory, "private"), fileName), publicPath);
  return true;
}

export async function removePublicRecording(dataDirectory: string, fileName: string): Promise<void> {
  await fs.rm(path.join(getMediaDirectory(dataDirectory, "public"), fileName), { force: true });
}
