import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { HistoryEntry } from "@/api/types";
import { GUEST_OWNER_ID } from "@/domain/account/session";
import { createDocumentRepository } from "./document-repository";
import { selectJsonValues } from "./json-rows";

interface HistorySyncRepository {
  listUnsyncedEntries: (limit: number) => Promise<HistoryEntry[]>;
  /** A row that changed during the upload stays unsynced. */
  markEntrySynced: (entry: HistoryEntry) => Promise<void>;
  /** The later `updatedAt` wins. */
  mergeServerEntry: (entry: HistoryEntry) => Promise<void>;
  readCursor: () => Promise<string | null>;
  writeCursor: (cursor: string) => Promise<void>;
  adoptGuestRows: () => Promise<void>;
  deleteRows: () => Promise<void>;
}

export function createHistorySyncRepository(connection: SqlConnection, userId: string): HistorySyncRepository {
  const cursorRepository = createDocumentRepository<string>(connection, `history-cursor:${userId}`);
  return {
    listUnsyncedEntries(limit) {
      const query = "SELECT json FROM play_history WHERE owner_id = ? AND is_synced = 0 LIMIT ?";
      return selectJsonValues(connection, query, [userId, limit]);
    },
    async markEntrySynced(entry) {
      const statement = "UPDATE play_history SET is_synced = 1 WHERE id = ? AND json = ?";
      await connection.runAsync(statement, [entry.id, JSON.stringify(entry)]);
    },
    async mergeServerEntry(entry) {
      await connection.runAsync(
        `INSERT INTO play_history (id, owner_id, track_id, played_at, updated_at, is_synced, json)
         VALUES (?, ?, ?, ?, ?, 1, ?)
         ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, is_synced = 1, json = excluded.json
         WHERE owner_id = excluded.owner_id AND updated_at < excluded.updated_at`,
        [entry.id, userId, entry.trackId, entry.playedAt, entry.updatedAt, JSON.stringify(entry)],
      );
    },
    readCursor: cursorRepository.readDocument,
    writeCursor: cursorRepository.writeDocument,
    async adoptGuestRows() {
      await connection.runAsync("UPDATE play_history SET owner_id = ? WHERE owner_id = ?", [userId, GUEST_OWNER_ID]);
    },
    async deleteRows() {
      await connection.runAsync("DELETE FROM play_history WHERE owner_id = ?", [userId]);
      await cursorRepository.deleteDocument();
    },
  };
}
