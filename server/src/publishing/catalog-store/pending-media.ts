import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { chunk } from "es-toolkit";
import type { Database } from "../../database/connection.ts";
import { getPendingMarkerDirectory, removeMediaFile } from "../../modules/media/media-store.ts";
import type { CatalogStorage } from "./publication.ts";

/** Longer than any running import, and lets the retry of a failed one reuse its conversions. */
const RETENTION_MS = 7 * 24 * 3_600_000;
const FILES_PER_QUERY = 1000;

async function findReferencedFiles(database: Database, fileNames: string[]): Promise<Set<string>> {
  const selectFileNames = database.selectFrom("mediaReferences").select("fileName").distinct();
  const rows = await selectFileNames.where("fileName", "in", fileNames).execute();
  return new Set(rows.map((row) => row.fileName));
}

/**
 * Removes the markers of published files, and the files that a failed or killed import stored over `RETENTION_MS` ago.
 * The caller must hold the publication lock.
 */
export async function prunePendingMedia({ database, dataDirectory }: CatalogStorage): Promise<void> {
  const markerDirectory = getPendingMarkerDirectory(dataDirectory);
  if (!existsSync(markerDirectory)) return;

  for (const fileNames of chunk(await fs.readdir(markerDirectory), FILES_PER_QUERY)) {
    const referencedFiles = await findReferencedFiles(database, fileNames);
    for (const fileName of fileNames) {
      const markerPath = path.join(markerDirectory, fileName);
      if (!referencedFiles.has(fileName)) {
        const { mtimeMs } = await fs.stat(markerPath);
        if (Date.now() - mtimeMs < RETENTION_MS) continue;
        await removeMediaFile(dataDirectory, fileName);
      }
      await fs.rm(markerPath);
    }
  }
}
