import type { Database } from "../../database/connection.ts";
import type { Bounds } from "../../geo/bounds.ts";
import { updateCatalogVersion } from "../../modules/catalog/repository.ts";
import type { CatalogRecords } from "../catalog-records.ts";
import { findAreaIdsInBoxes } from "./osm-facilities.ts";
import { runPublication, type CatalogStorage, type Publication } from "./publication.ts";
import { publishArea, republishArea } from "./publish-area.ts";
import { publishCity } from "./publish-city.ts";
import { publishDriveStories } from "./publish-drive-stories.ts";
import { publishPlaces } from "./publish-places.ts";
import { publishPlans } from "./publish-plans.ts";

/** The numbers of records that were added, changed or removed. */
export interface CatalogChanges {
  areaCount: number;
  cityCount: number;
  driveStoryCount: number;
  placeCount: number;
  planCount: number;
}

async function listCityAreaIds(database: Database, cityId: string): Promise<string[]> {
  const rows = await database.selectFrom("areas").select("id").where("cityId", "=", cityId).execute();
  return rows.map((row) => row.id);
}

async function publishRecords(publication: Publication, records: CatalogRecords): Promise<CatalogChanges> {
  const { database } = publication;
  const changes = { areaCount: 0, cityCount: 0, driveStoryCount: 0, placeCount: 0, planCount: 0 };

  // An area holds its city's name, so it is published again when its city changes.
  const dependentAreaIds = new Set<string>();
  for (const city of records.cities) {
    if (!(await publishCity(publication, city))) continue;
    changes.cityCount += 1;
    for (const areaId of await listCityAreaIds(database, city.id)) dependentAreaIds.add(areaId);
  }
  for (const area of records.areas) {
    dependentAreaIds.delete(area.id);
    if (await publishArea(publication, area)) changes.areaCount += 1;
  }
  for (const areaId of dependentAreaIds) {
    if (await republishArea(publication, areaId)) changes.areaCount += 1;
  }

  for (const collection of records.driveStoryCollections) {
    changes.driveStoryCount += await publishDriveStories(publication, collection);
  }
  for (const collection of records.placeCollections) changes.placeCount += await publishPlaces(database, collection);
  if (records.plans) changes.planCount = await publishPlans(database, records.plans);

  if (Object.values(changes).some((count) => count > 0)) await updateCatalogVersion(database);
  return changes;
}

/** Publishes all of `records` or, on failure, none of them. Their media files must already be stored. */
export function publishCatalog(storage: CatalogStorage, records: CatalogRecords): Promise<CatalogChanges> {
  return runPublication(storage, (publication) => publishRecords(publication, records));
}

/** Merges the current OSM facilities into the areas that overlap `boxes`. Returns the number of changed areas. */
export function republishAreas(storage: CatalogStorage, boxes: Bounds[]): Promise<number> {
  return runPublication(storage, async (publication) => {
    let areaCount = 0;
    for (const areaId of await findAreaIdsInBoxes(publication.database, boxes)) {
      if (await republishArea(publication, areaId)) areaCount += 1;
    }
    if (areaCount > 0) await updateCatalogVersion(publication.database);
    return areaCount;
  });
}
