import type { SqlConnection } from "@/adapters/database/sql-connection";
import { GUEST_OWNER_ID } from "@/domain/account/session";
import type { Trip } from "@/domain/trip/trip";
import type { TripConflict, TripRecord } from "@/domain/trip/trip-versions";
import { createDocumentRepository } from "./document-repository";
import { selectJsonValues } from "./json-rows";

const SELECT_RECORDS = `
  SELECT id, updated_at AS updatedAt, sync_state AS syncState, exchanged_version_key AS exchangedVersionKey, json
  FROM trips WHERE owner_id = ?`;

type TripRow = Omit<TripRecord, "trip"> & { json: string | null };

/** The trips of one owner. A trip is one row, since it is edited and synced as a whole. */
export interface TripRepository {
  findRecord: (tripId: string) => Promise<TripRecord | null>;
  listRecords: () => Promise<TripRecord[]>;
  /** Tombstones come first, since they free capacity in a full account. */
  listUnsyncedIds: () => Promise<string[]>;
  writeRecord: (record: TripRecord) => Promise<void>;
  listConflicts: () => Promise<TripConflict[]>;
  writeConflict: (conflict: TripConflict) => Promise<void>;
  deleteConflict: (conflictId: string) => Promise<void>;
  readCursor: () => Promise<string | null>;
  writeCursor: (cursor: string) => Promise<void>;
  adoptGuestRows: () => Promise<void>;
  deleteRows: () => Promise<void>;
}

function toRecord({ json, ...columns }: TripRow): TripRecord {
  return { ...columns, trip: json === null ? null : (JSON.parse(json) as Trip) };
}

export function createTripRepository(connection: SqlConnection, ownerId: string): TripRepository {
  const cursorRepository = createDocumentRepository<string>(connection, `trip-cursor:${ownerId}`);
  return {
    async findRecord(tripId) {
      const row = await connection.getFirstAsync<TripRow>(`${SELECT_RECORDS} AND id = ?`, [ownerId, tripId]);
      return row && toRecord(row);
    },
    async listRecords() {
      const rows = await connection.getAllAsync<TripRow>(SELECT_RECORDS, [ownerId]);
      return rows.map(toRecord);
    },
    async listUnsyncedIds() {
      const rows = await connection.getAllAsync<{ id: string }>(
        "SELECT id FROM trips WHERE owner_id = ? AND sync_state != 'synced' ORDER BY json IS NOT NULL, updated_at",
        [ownerId],
      );
      return rows.map((row) => row.id);
    },
    async writeRecord({ id, updatedAt, syncState, exchangedVersionKey, trip }) {
      await connection.runAsync(
        `INSERT OR REPLACE INTO trips (owner_id, id, updated_at, sync_state, exchanged_version_key, json)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [ownerId, id, updatedAt, syncState, exchangedVersionKey, trip && JSON.stringify(trip)],
      );
    },
    listConflicts: () =>
      selectJsonValues(connection, "SELECT json FROM trip_conflicts WHERE owner_id = ? ORDER BY rowid", [ownerId]),
    async writeConflict(conflict) {
      const statement = "INSERT OR REPLACE INTO trip_conflicts (owner_id, id, json) VALUES (?, ?, ?)";
      await connection.runAsync(statement, [ownerId, conflict.id, JSON.stringify(conflict)]);
    },
    async deleteConflict(conflictId) {
      await connection.runAsync("DELETE FROM trip_conflicts WHERE owner_id = ? AND id = ?", [ownerId, conflictId]);
    },
    readCursor: cursorRepository.readDocument,
    writeCursor: cursorRepository.writeDocument,
    async adoptGuestRows() {
      await connection.runAsync("DELETE FROM trips WHERE owner_id = ? AND json IS NULL", [GUEST_OWNER_ID]);
      await connection.runAsync("UPDATE trips SET owner_id = ? WHERE owner_id = ?", [ownerId, GUEST_OWNER_ID]);
    },
    async deleteRows() {
      await connection.runAsync("DELETE FROM trips WHERE owner_id = ?", [ownerId]);
      await connection.runAsync("DELETE FROM trip_conflicts WHERE owner_id = ?", [ownerId]);
      await cursorRepository.deleteDocument();
    },
  };
}

/** For cache cleanup only: the result includes the trips of signed-out accounts. */
export function listTripsOfAllOwners(connection: SqlConnection): Promise<Trip[]> {
  return selectJsonValues(connection, "SELECT json FROM trips WHERE json IS NOT NULL");
}
