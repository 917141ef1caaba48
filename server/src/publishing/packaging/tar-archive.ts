import { hash } from "node:crypto";
import { sumBy } from "es-toolkit";
import { pack, type Pack } from "tar-stream";
import { writeContentAddressedFile } from "../../files/content-addressed-file.ts";
import type { PackageManifest } from "../../modules/packages/schemas.ts";

const BLOCK_BYTES = 512;
/** One block suffices because entry names are ASCII and shorter than 100 bytes. */
const HEADER_BYTES = BLOCK_BYTES;
const TRAILER_BYTES = 2 * BLOCK_BYTES;

export interface ArchiveEntry {
  name: string;
  size: number;
  readContent: () => Buffer | Promise<Buffer>;
}

function getEntryBytes({ size }: { size: number }): number {
  return HEADER_BYTES + Math.ceil(size / BLOCK_BYTES) * BLOCK_BYTES;
}

export function getArchiveBytes(entries: { size: number }[]): number {
  return sumBy(entries, getEntryBytes) + TRAILER_BYTES;
}

function appendEntry(archive: Pack, name: string, content: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    // A constant mtime makes the archive's bytes depend on its content alone.
    archive.entry({ name, mtime: new Date(0) }, content, (error) => (error ? reject(error) : resolve()));
  });
}

async function appendEntries(archive: Pack, entries: ArchiveEntry[]): Promise<PackageManifest["entries"]> {
  const manifestEntries = [];
  let entryOffset = 0;
  try {
    for (const entry of entries) {
      const { name, size } = entry;
      const content = await entry.readContent();
      await appendEntry(archive, name, content);
      manifestEntries.push({ name, offset: entryOffset + HEADER_BYTES, size, sha256: hash("sha256", content) });
      entryOffset += getEntryBytes(entry);
    }
  } finally {
    archive.finalize();
  }
  return manifestEntries;
}

export async function writeArchive(
  directory: string,
  entries: ArchiveEntry[],
): Promise<{ fileName: string; manifestEntries: PackageManifest["entries"] }> {
  const archive = pack();
  const [fileName, manifestEntries] = await Promise.all([
    writeContentAddressedFile(directory, archive as Pack & AsyncIterable<Uint8Array>, "tar"),
    appendEntries(archive, entries),
  ]);
  return { fileName, manifestEntries };
}
