import type { FileStorage } from "@/adapters/file-storage/file-storage";
import { fetchByteRange } from "@/api/byte-range";
import { getPackageUrl } from "@/api/packages";
import { assertFreeSpace } from "@/domain/download/free-space";
import { getEntryPath, type PackageEntry, type PackageManifest } from "@/domain/download/package-manifest";
import { countBytes, getNextRange, MAX_RANGE_BYTES, splitSegments, type Segment } from "@/domain/download/range-plan";
import type { ServiceContext } from "../service-context";
import { ChecksumError } from "./download-failure";

interface FetchOptions {
  signal: AbortSignal;
  onProgress: (remainingBytes: number) => void;
}

/** Entries with identical content share one path. */
function getEntriesByPath({ entries }: PackageManifest): Map<string, PackageEntry> {
  return new Map(entries.map((entry) => [getEntryPath(entry), entry]));
}

/** File sizes are the only resume state, so it cannot disagree with the files after a crash. */
export async function findMissingSegments(fileStorage: FileStorage, manifest: PackageManifest): Promise<Segment[]> {
  const segments: Segment[] = [];
  for (const [path, { offset, size }] of getEntriesByPath(manifest)) {
    const storedBytes = await fileStorage.getFileSize(path);
    if (storedBytes < size) segments.push({ path, start: offset + storedBytes, end: offset + size });
  }
  return segments.sort((first, second) => first.start - second.start);
}

/** Appends ranges of the package to the final files until each has its full size. */
export async function fetchMissingFiles(
  { adapters: { fileStorage }, api }: ServiceContext,
  manifest: PackageManifest,
  { signal, onProgress }: FetchOptions,
): Promise<void> {
  const buffer = new Uint8Array(MAX_RANGE_BYTES);
  let segments = await findMissingSegments(fileStorage, manifest);
  onProgress(countBytes(segments));

  for (let range = getNextRange(segments); range; range = getNextRange(segments)) {
    const rangeStart = range.start;
    // Other apps can fill the disk during a download.
    assertFreeSpace(await fileStorage.getFreeBytes(), countBytes(segments));

    const { bytes } = await fetchByteRange(api, {
      url: getPackageUrl(manifest),
      etag: manifest.etag,
      range,
      buffer,
      signal,
      onProgress: (byteCount) => onProgress(countBytes(splitSegments(segments, rangeStart + byteCount).remaining)),
    });

    const { received, remaining } = splitSegments(segments, rangeStart + bytes.length);
    for (const { path, start, end } of received) {
      await fileStorage.appendBytes(path, bytes.subarray(start - rangeStart, end - rangeStart));
    }
    segments = remaining;
    onProgress(countBytes(segments));
  }
}

/** Deletes each file with a wrong checksum before it rejects, so that the next attempt fetches only those. */
export async function verifyFiles(fileStorage: FileStorage, manifest: PackageManifest): Promise<void> {
  const corruptNames: string[] = [];
  for (const [path, { name, sha256 }] of getEntriesByPath(manifest)) {
    if ((await fileStorage.getSha256(path)) === sha256) continue;
    await fileStorage.deleteFile(path);
    corruptNames.push(name);
  }
  if (corruptNames.length > 0) {
    throw new ChecksumError(`sha256 differs from the manifest of area ${manifest.areaId}: ${corruptNames.join(", ")}`);
  }
}
