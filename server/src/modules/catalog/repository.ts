import { randomUUID } from "node:crypto";
import type { Database } from "../../database/connection.ts";
import type { AreaListing, CatalogListings, CityListing, DriveStoryListing } from "./listings.ts";

const VERSION_QUERY_TIMEOUT_MS = 5000;

/** Catalog requests wait for this query, so it times out when the database stops responding. */
export async function getCatalogVersion(database: Database): Promise<string> {
  const { version } = await database
    .selectFrom("catalogVersion")
    .select("version")
    .executeTakeFirstOrThrow({ signal: AbortSignal.timeout(VERSION_QUERY_TIMEOUT_MS) });
  return version;
}

/** Makes every running instance reload its listings. */
export async function updateCatalogVersion(database: Database): Promise<void> {
  await database.updateTable("catalogVersion").set({ version: randomUUID() }).execute();
}

async function loadListings<Listing>(
  database: Database,
  table: "areas" | "cities" | "driveStories",
): Promise<Listing[]> {
  const rows = await database.selectFrom(table).select("listingJson").orderBy("id").execute();
  return rows.map((row) => JSON.parse(row.listingJson) as Listing);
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
