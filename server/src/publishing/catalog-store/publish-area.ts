import type { Database } from "../../database/connection.ts";
import type { CityListing } from "../../modules/catalog/listings.ts";
import { hasPackageFiles } from "../../modules/packages/package-store.ts";
import { insertPackages, listPackageFileNames } from "../../modules/packages/repository.ts";
import { OperatorError } from "../../operator-error.ts";
import type { AreaRecord } from "../catalog-records.ts";
import { buildAreaPackages } from "../packaging/area-packages.ts";
import { getAreaRecordings, renderAreaContents, toAreaListing, type ResolvedArea } from "./area-content.ts";
import { replaceMediaReferences } from "./media-references.ts";
import { findMissingFacilities } from "./osm-facilities.ts";
import type { Publication } from "./publication.ts";
import { hashRecord } from "./record-diff.ts";
import { exposeFreeRecordings, replaceRecordings } from "./recordings.ts";

const EPOCH = new Date(0);

async function resolveArea(database: Database, record: AreaRecord): Promise<ResolvedArea> {
  const { id, cityId } = record;
  const cityRow = await database.selectFrom("cities").select("listingJson").where("id", "=", cityId).executeTakeFirst();
  if (!cityRow) {
    throw new OperatorError(`Area ${id}: cityId must name an imported or a published city, received "${cityId}"`);
  }
  const city = JSON.parse(cityRow.listingJson) as CityListing;
  return { record, cityName: city.name, osmFacilities: await findMissingFacilities(database, record) };
}

/** A download is stale only if the new `updatedAt` is greater, so it increases even when the clock was set back. */
function getNextUpdatedAt(previousUpdatedAt = EPOCH): Date {
  return new Date(Math.max(Date.now(), previousUpdatedAt.getTime() + 1));
}

async function replaceDocumentsAndPackages(
  publication: Publication,
  resolvedArea: ResolvedArea,
  updatedAt: Date,
): Promise<void> {
  const { database, dataDirectory } = publication;
  const areaId = resolvedArea.record.id;
  publication.affectedAreaIds.add(areaId);
  await database.deleteFrom("areaDocuments").where("areaId", "=", areaId).execute();
  await database.deleteFrom("areaPackages").where("areaId", "=", areaId).execute();

  for (const content of renderAreaContents(resolvedArea, updatedAt)) {
    const { language } = content.area;
    const { document, packages } = await buildAreaPackages(dataDirectory, content);
    await database.insertInto("areaDocuments").values({ areaId, language, body: document }).execute();
    await insertPackages(database, packages);
  }
}

/** Returns whether anything was written. */
export async function publishArea(publication: Publication, record: AreaRecord): Promise<boolean> {
  const { database, dataDirectory } = publication;
  const resolvedArea = await resolveArea(database, record);
  const recordings = getAreaRecordings(record);
  await exposeFreeRecordings(publication, recordings);

  const stored = await database
    .selectFrom("areas")
    .select(["recordHash", "contentHash", "updatedAt"])
    .where("id", "=", record.id)
    .executeTakeFirst();
  const recordHash = hashRecord(resolvedArea);
  const contentHash = hashRecord(renderAreaContents(resolvedArea, EPOCH));
  const isContentUnchanged = stored?.contentHash === contentHash;
  const arePackagesCurrent =
    isContentUnchanged && hasPackageFiles(dataDirectory, record.id, await listPackageFileNames(database, record.id));
  if (arePackagesCurrent && stored.recordHash === recordHash) return false;

  const updatedAt = isContentUnchanged ? stored.updatedAt : getNextUpdatedAt(stored?.updatedAt);
  const listing = toAreaListing(resolvedArea, updatedAt);
  const row = {
    id: record.id,
    cityId: record.cityId,
    listingJson: JSON.stringify(listing),
    recordJson: JSON.stringify(record),
    recordHash,
    contentHash,
    updatedAt,
  };
  if (stored) await database.updateTable("areas").set(row).where("id", "=", record.id).execute();
  else await database.insertInto("areas").values(row).execute();

  await replaceRecordings(publication, recordings);
  await replaceMediaReferences(publication, recordings.ownerId, record);
  if (!arePackagesCurrent) await replaceDocumentsAndPackages(publication, resolvedArea, updatedAt);
  return true;
}

/** Publishes an area again from its stored record, after its city or its OSM facilities changed. */
export async function republishArea(publication: Publication, areaId: string): Promise<boolean> {
  const { recordJson } = await publication.database
    .selectFrom("areas")
    .select("recordJson")
    .where("id", "=", areaId)
    .executeTakeFirstOrThrow();
  return publishArea(publication, JSON.parse(recordJson) as AreaRecord);
}
