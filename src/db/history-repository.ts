import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { HistoryEntry } from "@/api/types";
import { selectJsonValues } from "./json-rows";

type TrackProgress = Pick<HistoryEntry, "trackId" | "positionSec" | "durationSec">;

interface HistoryRepository {
  insertEntry: (ownerId: string, entry: HistoryEntry) => Promise<void>;
  /** Keeps the row's owner, and does nothing when the row has been deleted with its account. */
  updateEntry: (entry: HistoryEntry) => Promise<void>;
  /** The last play of each track, newest first. */
  listLatestEntries: (ownerId: string, range: { limit: number; offset: number }) => Promise<HistoryEntry[]>;
  /** The tracks whose last play stopped before the end. */
  listUnfinishedTracks: (ownerId: string) => Promise<TrackProgress[]>;
}

/** With a single MAX, SQLite takes the other columns from the row that holds the maximum. */
const LATEST_PLAYS_QUERY = `
  SELECT track_id, json, MAX(played_at) AS last_played_at FROM play_history WHERE owner_id = ? GROUP BY track_id`;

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
    listLatestEntries(ownerId, { limit, offset }) {
      const query = `${LATEST_PLAYS_QUERY} ORDER BY last_played_at DESC, track_id LIMIT ? OFFSET ?`;
      return selectJsonValues(connection, query, [ownerId, limit, offset]);
    },
    listUnfinishedTracks: (ownerId) =>
      connection.getAllAsync(
        `SELECT track_id AS trackId, json ->> 'positionSec' AS positionSec, json ->> 'durationSec' AS durationSec
         FROM (${LATEST_PLAYS_QUERY}) WHERE positionSec < durationSec`,
        [ownerId],
      ),
  };
}
