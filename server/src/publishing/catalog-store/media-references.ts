import { uniq } from "es-toolkit";
import type { Database } from "../../database/connection.ts";
import { isMediaFileStored, removeMediaFile } from "../../modules/media/media-store.ts";
import { OperatorError } from "../../operator-error.ts";
import type { AreaRecord, CityRecord, DriveStoryRecord } from "../catalog-records.ts";
import type { CatalogStorage } from "./publication.ts";

/** Cached responses and signed URLs name a file for some time after it is replaced. */
const RETENTION_MS = 7 * 24 * 3_600_000;
/** Owns every cover, because a saved trip keeps the cover URL of each of its stops. */
const PERMANENT_OWNER_ID = "permanent";

/** Returns the value of every field named `...File`, at any depth. */
function listMediaFiles(value: unknown): string[] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === "string" && key.endsWith("File") ? [child] : listMediaFiles(child),
  );
}

async function addMediaReferences(database: Database, ownerId: string, fileNames: string[]): Promise<void> {
  const rows = fileNames.map((fileName) => ({ ownerId, fileName }));
  await database.insertInto("mediaReferences").values(rows).onDuplicateKeyUpdate({ expiresAt: null }).execute();
}

export async function releaseMediaReferences(database: Database, ownerId: string): Promise<void> {
  await database
    .updateTable("mediaReferences")
    .set({ expiresAt: new Date(Date.now() + RETENTION_MS) })
    .where("ownerId", "=", ownerId)
    .where("expiresAt", "is", null)
    .execute();
}

export async function replaceMediaReferences(
  { database, dataDirectory }: CatalogStorage,
  ownerId: string,
  record: AreaRecord | CityRecord | DriveStoryRecord,
): Promise<void> {
  const fileNames = uniq(listMediaFiles(record));
  // An import stores its files before it takes the publication lock, so another command can remove an expired one.
  const missingFileName = fileNames.find((fileName) => !isMediaFileStored(dataDirectory, fileName));
  if (missingFileName) {
    throw new OperatorError(`${ownerId}: media file ${missingFileName} is missing. Import it again.`);
  }

  await releaseMediaReferences(database, ownerId);
  await addMediaReferences(database, ownerId, fileNames);
  if ("cover" in record) await addMediaReferences(database, PERMANENT_OWNER_ID, listMediaFiles(record.cover));
}

/** Removes each file whose references have all expired. The caller must hold the publication lock. */
export async function removeExpiredMedia({ database, dataDirectory }: CatalogStorage): Promise<void> {
  const now = new Date();
  const selectReferences = database.selectFrom("mediaReferences").select("fileName");

  for (const { fileName } of await selectReferences.distinct().where("expiresAt", "<=", now).execute()) {
    const validReference = await selectReferences
      .where("fileName", "=", fileName)
      .where((builder) => builder("expiresAt", "is", null).or("expiresAt", ">", now))
      .limit(1)
      .executeTakeFirst();
    if (!validReference) await removeMediaFile(dataDirectory, fileName);
  }
  await database.deleteFrom("mediaReferences").where("expiresAt", "<=", now).execute();
}
