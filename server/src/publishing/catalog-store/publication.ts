import { sql } from "kysely";
import type { Database } from "../../database/connection.ts";
import { removePublicRecording } from "../../modules/media/media-store.ts";
import { removePackagesExcept } from "../../modules/packages/package-store.ts";
import { listPackageFileNames } from "../../modules/packages/repository.ts";
import { OperatorError } from "../../operator-error.ts";
import { removeExpiredMedia } from "./media-references.ts";
import { prunePendingMedia } from "./pending-media.ts";

const LOCK_TIMEOUT_SEC = 3600;
/** Lock names are server-wide and have at most 64 characters. */
const LOCK_NAME = sql`SHA2(CONCAT(DATABASE(), '.publication'), 256)`;

export interface CatalogStorage {
  database: Database;
  dataDirectory: string;
}

/** `database` is the publication's transaction. The sets name what may leave an unreferenced file behind. */
export interface Publication extends CatalogStorage {
  affectedAreaIds: Set<string>;
  affectedRecordingFiles: Set<string>;
}

function isPublication(storage: CatalogStorage): storage is Publication {
  return "affectedAreaIds" in storage;
}

async function acquireLock(connection: Database): Promise<void> {
  const query = sql<{ status: number | null }>`SELECT GET_LOCK(${LOCK_NAME}, ${LOCK_TIMEOUT_SEC}) AS status`;
  const { rows } = await query.execute(connection);
  if (rows[0]?.status === 1) return;
  throw new OperatorError(`Another catalog command is still publishing after ${LOCK_TIMEOUT_SEC} s. Retry later.`);
}

async function removeUnreferencedFiles(publication: Publication): Promise<void> {
  const { database, dataDirectory } = publication;
  for (const areaId of publication.affectedAreaIds) {
    await removePackagesExcept(dataDirectory, areaId, await listPackageFileNames(database, areaId));
  }
  for (const fileName of publication.affectedRecordingFiles) {
    const reference = await database
      .selectFrom("publicRecordings")
      .select("ownerId")
      .where("fileName", "=", fileName)
      .limit(1)
      .executeTakeFirst();
    if (!reference) await removePublicRecording(dataDirectory, fileName);
  }
  await prunePendingMedia(publication);
  await removeExpiredMedia(publication);
}

/**
 * Runs `applyChanges` in one transaction, and never beside another publication. Files are only added until the
 * transaction ends, so the previous catalog keeps serving if the process fails or is killed.
 * If `storage` is itself a publication, the changes join its transaction.
 */
export function runPublication<Result>(
  storage: CatalogStorage,
  applyChanges: (publication: Publication) => Promise<Result>,
): Promise<Result> {
  if (isPublication(storage)) return applyChanges(storage);

  const { database, dataDirectory } = storage;
  const files = { dataDirectory, affectedAreaIds: new Set<string>(), affectedRecordingFiles: new Set<string>() };

  return database.connection().execute(async (connection) => {
    await acquireLock(connection);
    await using cleanup = new AsyncDisposableStack();
    cleanup.defer(async () => {
      await sql`SELECT RELEASE_LOCK(${LOCK_NAME})`.execute(connection);
    });
    cleanup.defer(() => removeUnreferencedFiles({ ...files, database: connection }));

    return await connection.transaction().execute((transaction) => applyChanges({ ...files, database: transaction }));
  });
}
