import { isAreaPublished } from "../../modules/areas/repository.ts";
import { updateCatalogVersion } from "../../modules/catalog/repository.ts";
import { countUsersWithUnlock } from "../../modules/entitlements/repository.ts";
import { OperatorError } from "../../operator-error.ts";
import { buildAreaRoutingSource, updateCatalogTiles } from "../routing-tiles/catalog-tiles.ts";
import { getAreaOwnerId } from "./area-content.ts";
import { releaseMediaReferences } from "./media-references.ts";
import { runPublication, type CatalogStorage } from "./publication.ts";
import { deleteRecordings } from "./recordings.ts";

/** Returns whether the area was removed. Its unlocks are kept, and apply again if the same id is imported later. */
export async function removeArea(
  storage: CatalogStorage,
  areaId: string,
  confirmRemoval: (unlockedUserCount: number) => Promise<boolean>,
): Promise<boolean> {
  const { database } = storage;
  if (!(await isAreaPublished(database, areaId))) throw new OperatorError(`No published area has id "${areaId}".`);
  if (!(await confirmRemoval(await countUsersWithUnlock(database, areaId)))) return false;

  await runPublication(storage, async (publication) => {
    publication.affectedAreaIds.add(areaId);
    await publication.database.deleteFrom("areas").where("id", "=", areaId).execute();
    await deleteRecordings(publication, getAreaOwnerId(areaId));
    await releaseMediaReferences(publication.database, getAreaOwnerId(areaId));
    await updateCatalogTiles(publication, [buildAreaRoutingSource(areaId, [])]);
    await updateCatalogVersion(publication.database);
  });
  return true;
}
