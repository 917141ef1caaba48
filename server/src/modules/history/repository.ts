import { sql } from "kysely";
import { buildChangePage, getNextRevision } from "../../database/change-feed.ts";
import type { Database } from "../../database/connection.ts";
import type { HistoryEntry, HistoryPage } from "./schemas.ts";

const PAGE_SIZE = 200;

function toHistoryEntry(row: { document: string }): HistoryEntry {
  return JSON.parse(row.document) as HistoryEntry;
}

export async function listHistoryChanges(database: Database, userId: string, cursor: string): Promise<HistoryPage> {
  const changedRows = await database
    .selectFrom("historyEntries")
    .select(["revision", "document"])
    .where("userId", "=", userId)
    .where("revision", ">", Number(cursor))
    .orderBy("revision")
    .limit(PAGE_SIZE + 1)
    .execute();

  const { rows, nextCursor, hasMore } = buildChangePage(changedRows, cursor, PAGE_SIZE);
  return { entries: rows.map(toHistoryEntry), nextCursor, hasMore };
}

/** `entryIds` must not be empty. */
export async function listHistoryEntries(
  database: Database,
  userId: string,
  entryIds: string[],
): Promise<HistoryEntry[]> {
  const rows = await database
    .selectFrom("historyEntries")
    .select("document")
    .where("userId", "=", userId)
    .where("id", "in", entryIds)
    .execute();
  return rows.map(toHistoryEntry);
}

/** `entries` must not be empty. */
export async function upsertHistoryEntries(
  transaction: Database,
  userId: string,
  entries: HistoryEntry[],
): Promise<void> {
  const firstRevision = await getNextRevision(transaction, "historyEntries", userId);
  const rows = entries.map((entry, index) => ({
    userId,
    id: entry.id,
    revision: firstRevision + index,
    document: JSON.stringify(entry),
  }));

  await transaction
    .insertInto("historyEntries")
    .values(rows)
    .onDuplicateKeyUpdate({ revision: sql`VALUES(revision)`, document: sql`VALUES(document)` })
    .execute();
}

/** Keeps the `maxEntryCount` entries that changed last. */
export async function deleteOldestEntries(transaction: Database, userId: string, maxEntryCount: number): Promise<void> {
  const newestExcessRow = await transaction
    .selectFrom("historyEntries")
    .select("revision")
    .where("userId", "=", userId)
    .orderBy("revision", "desc")
    .limit(1)
    .offset(maxEntryCount)
    .executeTakeFirst();
  if (!newestExcessRow) return;

  await transaction
    .deleteFrom("historyEntries")
    .where("userId", "=", userId)
    .where("revision", "<=", newestExcessRow.revision)
    .execute();
}
