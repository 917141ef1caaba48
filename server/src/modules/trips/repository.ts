import { buildChangePage, getNextRevision } from "../../database/change-feed.ts";
import type { Database } from "../../database/connection.ts";
import type { Trip, TripPage, TripVersion } from "./schemas.ts";
import type { TripRow } from "./tables.ts";

const PAGE_SIZE = 20;

function toTripVersion({ id, updatedAtMs, document }: TripRow): TripVersion {
  const trip = document === null ? null : (JSON.parse(document) as Trip);
  return { id, updatedAt: new Date(updatedAtMs).toISOString(), trip };
}

async function buildNextRow(transaction: Database, userId: string, version: TripVersion): Promise<TripRow> {
  return {
    id: version.id,
    userId,
    revision: await getNextRevision(transaction, "trips", userId),
    updatedAtMs: Date.parse(version.updatedAt),
    document: version.trip === null ? null : JSON.stringify(version.trip),
  };
}

export async function findStoredTrip(
  database: Database,
  tripId: string,
): Promise<{ userId: string; revision: number; version: TripVersion } | undefined> {
  const row = await database.selectFrom("trips").selectAll().where("id", "=", tripId).executeTakeFirst();
  return row && { userId: row.userId, revision: row.revision, version: toTripVersion(row) };
}

export async function listTripChanges(database: Database, userId: string, cursor: string): Promise<TripPage> {
  const changedRows = await database
    .selectFrom("trips")
    .selectAll()
    .where("userId", "=", userId)
    .where("revision", ">", Number(cursor))
    .orderBy("revision")
    .limit(PAGE_SIZE + 1)
    .execute();

  const { rows, nextCursor, hasMore } = buildChangePage(changedRows, cursor, PAGE_SIZE);
  return { versions: rows.map(toTripVersion), nextCursor, hasMore };
}

/** Excludes tombstones. */
export async function countTrips(database: Database, userId: string): Promise<number> {
  const { tripCount } = await database
    .selectFrom("trips")
    .select(database.fn.countAll<number>().as("tripCount"))
    .where("userId", "=", userId)
    .where("document", "is not", null)
    .executeTakeFirstOrThrow();
  return tripCount;
}

/** Returns false when a row with `version.id` already exists. */
export async function insertTripVersion(transaction: Database, userId: string, version: TripVersion): Promise<boolean> {
  const row = await buildNextRow(transaction, userId, version);
  const result = await transaction.insertInto("trips").ignore().values(row).executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateTripVersion(transaction: Database, userId: string, version: TripVersion): Promise<void> {
  const row = await buildNextRow(transaction, userId, version);
  await transaction.updateTable("trips").set(row).where("id", "=", version.id).execute();
}
