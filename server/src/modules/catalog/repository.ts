import { randomUUID } from "node:crypto";
import type { Database } from "../../database/connection.ts";
import type { AreaListing, CatalogListings, CityListing, DriveStoryListing } from "./listings.ts";

/** Requests are served between batches, so a reload delays them by one batch at most. */
export const LISTING_BATCH_SIZE = 250;

export async function getCatalogVersion(database: Database): Promise<string> {
  const { version } = await database.selectFrom("catalogVersion").select("version").executeTakeFirstOrThrow();
  return version;
}

/** Makes every running instance reload its listings. */
export async function updateCatalogVersion(database: Database): Promise<void> {
  await database.updateTable("catalogVersion").set({ version: randomUUID() }).execute();
}

async function loadListings<Listing extends { id: string }>(
  database: Database,
  table: "areas" | "cities" | "driveStories",
): Promise<Listing[]> {
  const batchQuery = database.selectFrom(table).select("listingJson").orderBy("id").limit(LISTING_BATCH_SIZE);
  const listings: Listing[] = [];
  let rows;
  do {
    rows = await batchQuery.where("id", ">", listings.at(-1)?.id ?? "").execute();
    for (const row of rows) listings.push(JSON.parse(row.listingJson) as Listing);
  } while (rows.length === LISTING_BATCH_SIZE);
  return listings;
}

/** Reads in one transaction, so that the listings belong to the returned version. */
export function loadCatalogListings(database: Database): Promise<CatalogListings> {
  return database.transaction().execute(async (transaction) => ({
    version: await getCatalogVersion(transaction),
    areas: await loadListings<AreaListing>(transaction, "areas"),
    cities: await loadListings<CityListing>(transaction, "cities"),
    driveStories: await loadListings<DriveStoryListing>(transaction, "driveStories"),
  }));
}
