import type { Database } from "../../database/connection.ts";
import { runUserTransaction } from "../account/repository.ts";
import { deleteOldestEntries, listHistoryEntries, upsertHistoryEntries } from "./repository.ts";
import type { HistoryEntry } from "./schemas.ts";

const MAX_ENTRIES_PER_USER = 10_000;

function isLaterEntry(candidate: HistoryEntry, current: HistoryEntry): boolean {
  if (candidate.updatedAt === current.updatedAt) return candidate.positionSec > current.positionSec;
  return Date.parse(candidate.updatedAt) > Date.parse(current.updatedAt);
}

/** Keeps the latest version of each entry id, so a repeated or delayed batch changes nothing. */
export async function saveHistoryEntries(database: Database, userId: string, entries: HistoryEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const entryIds = entries.map((entry) => entry.id);

  await runUserTransaction(database, userId, async (transaction) => {
    const storedEntries = await listHistoryEntries(transaction, userId, entryIds);
    const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));

    const changedById = new Map<string, HistoryEntry>();
    for (const entry of entries) {
      const current = changedById.get(entry.id) ?? storedById.get(entry.id);
      if (!current || isLaterEntry(entry, current)) changedById.set(entry.id, entry);
    }

    if (changedById.size === 0) return;
    await upsertHistoryEntries(transaction, userId, [...changedById.values()]);
    await deleteOldestEntries(transaction, userId, MAX_ENTRIES_PER_USER);
  });
}
