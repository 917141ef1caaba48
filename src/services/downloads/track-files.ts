import { fetchByteRange } from "@/api/byte-range";
import { assertFreeSpace } from "@/domain/download/free-space";
import { MAX_RANGE_BYTES } from "@/domain/download/range-plan";
import type { ServiceContext } from "../service-context";
import { ChecksumError } from "./download-failure";

export const TRACK_DIRECTORY = "tracks";
const FILE_NAME_PATTERN = /\/([\w-]+\.[a-z0-9]+)$/;
/** The server names a media file by the first 128 bits of its SHA-256. */
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

export function removeSignature(url: string): string {
  return url.replace(/\?.*/, "");
}

export function getMediaPath(url: string): string {
  const unsignedUrl = removeSignature(url);
  const fileName = FILE_NAME_PATTERN.exec(unsignedUrl)?.[1];
  if (fileName === undefined) throw new Error(`url must end with a file name, received ${unsignedUrl}`);
  return `${TRACK_DIRECTORY}/${fileName}`;
}

/** Writes the file at `getMediaPath(url)`. After a rejection that file can be partial or corrupt. */
export async function fetchMediaFile(
  { adapters: { fileStorage }, api }: ServiceContext,
  url: string,
  signal = new AbortController().signal,
): Promise<void> {
  const path = getMediaPath(url);
  await fileStorage.deleteFile(path);

  const buffer = new Uint8Array(MAX_RANGE_BYTES);
  let storedBytes = 0;
  let remainingBytes = Infinity;
  while (remainingBytes > 0) {
    const range = { start: storedBytes, end: storedBytes + buffer.length };
    const { bytes, fileBytes } = await fetchByteRange(api, { url, range, buffer, signal });
    assertFreeSpace(await fileStorage.getFreeBytes(), fileBytes - storedBytes);
    await fileStorage.appendBytes(path, bytes);
    storedBytes += bytes.length;
    remainingBytes = fileBytes - storedBytes;
  }

  const contentHash = CONTENT_HASH_PATTERN.exec(path)?.[0];
  const sha256 = await fileStorage.getSha256(path);
  if (contentHash && !sha256.startsWith(contentHash)) {
    throw new ChecksumError(`The SHA-256 of ${path} must start with its name, received ${sha256}`);
  }
}
