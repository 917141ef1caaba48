import type { Database } from "../../database/connection.ts";
import { updateCatalogVersion } from "../../modules/catalog/repository.ts";
import { OperatorError } from "../../operator-error.ts";
import { updateCatalogTiles } from "../routing-tiles/catalog-tiles.ts";
import { getAreaOwnerId } from "./area-content.ts";
import { releaseMediaReferences } from "./media-references.ts";
import { runPublication, type CatalogStorage } from "./publication.ts";
import { deleteRecordings } from "./recordings.ts";

async function countUsersWithUnlock(database: Database, areaId: string): Promise<number> {
  const { userCount } = await database
    .selectFrom("entitlementGrants")
    .select(({ fn }) => fn.count<number>("userId").distinct().as("userCount"))
    .where("areaId", "=", areaId)
    .executeTakeFirstOrThrow();
  return userCount;
}

/** Returns whether the area was removed. Its unlocks are kept, and apply again if the same id is imported later. */
export async function removeArea(
  storage: CatalogStorage,
  areaId: string,
  confirmRemoval: (unlockedUserCount: number) => Promise<boolean>,
): Promise<boolean> {
  const { database, dataDirectory } = storage;
  const area = await database.selectFrom("areas").select("id").where("id", "=", areaId).executeTakeFirst();
  if (!area) throw new OperatorError(`No published area has id "${areaId}".`);
  if (!(await confirmRemoval(await countUsersWithUnlock(database, area.id)))) return false;

  await runPublication(storage, async (publication) => {
    publication.affectedAreaIds.add(area.id);
    await publication.database.deleteFrom("areas").where("id", "=", area.id).execute();
    await deleteRecordings(publication, getAreaOwnerId(area.id));
    await releaseMediaReferences(publication.database, getAreaOwnerId(area.id));
    await updateCatalogTiles(publication.database, dataDirectory, [
      { id: `areas/${area.id}`, kind: "paths", lines: [] },
    ]);
    await updateCatalogVersion(publication.database);
  });
  return true;
}
