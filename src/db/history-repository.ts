import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { HistoryEntry } from "@/api/types";
import { selectJsonValues } from "./json-rows";

interface HistoryRepository {
  insertEntry: (ownerId: string, entry: HistoryEntry) => Promise<void>;
  /** Keeps the row's owner, and does nothing when the row has been deleted with its account. */
  updateEntry: (entry: HistoryEntry) => Promise<void>;
  /** The last play of each track, newest first. */
  listLatestEntries: (ownerId: string) => Promise<HistoryEntry[]>;
}

export function createHistoryRepository(connection: SqlConnection): HistoryRepository {
  return {
    async insertEntry(ownerId, entry) {
      await connection.runAsync(
        "INSERT INTO play_history (id, owner_id, track_id, played_at, updated_at, json) VALUES (?, ?, ?, ?, ?, ?)",
        [entry.id, ownerId, entry.trackId, entry.playedAt, entry.updatedAt, JSON.stringify(entry)],
      );
    },
    async updateEntry(entry) {
      await connection.runAsync("UPDATE play_history SET updated_at = ?, is_synced = 0, json = ? WHERE id = ?", [
        entry.updatedAt,
        JSON.stringify(entry),
        entry.id,
      ]);
    },
    // With a single MAX, SQLite takes the other columns from the row that holds the maximum.
    listLatestEntries: (ownerId) =>
      selectJsonValues(
        connection,
        `SELECT json, MAX(played_at) AS last_played_at FROM play_history
         WHERE owner_id = ? GROUP BY track_id ORDER BY last_played_at DESC`,
        [ownerId],
      ),
  };
}
