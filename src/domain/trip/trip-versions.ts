import type { Session } from "../account/session";
import type { Trip } from "./trip";

export interface TripVersion {
  id: string;
  /** In the format of `toISOString`, so that text order is time order. */
  updatedAt: string;
  /** Null for a tombstone. */
  trip: Trip | null;
}

export interface TripRecord extends TripVersion {
  /** `refused` means that the server would not store the trip, as when the account is full. */
  syncState: "pending" | "refused" | "synced";
  /** The version last sent to or received from the server. Any other server version is from another phone. */
  exchangedVersionKey: string | null;
}

/** Two phones changed a trip independently. The earlier change lost, and is kept until the user has seen this. */
export interface TripConflict {
  id: string;
  tripId: string;
  kind: "local-edit-replaced" | "local-edit-deleted" | "local-deletion-undone" | "remote-edit-replaced";
  tripName: string;
  losingTrip: Trip | null;
}

export interface RecordUpdate {
  record: TripRecord;
  conflict?: TripConflict;
}

export type SyncStatus = "local" | TripRecord["syncState"];

export function getSyncStatus({ syncState }: TripRecord, session: Session): SyncStatus {
  return session.status === "guest" ? "local" : syncState;
}

/** The new version is later than the one that it changes, whatever the device's clock says. Null deletes the trip. */
export function applyLocalChange(record: TripRecord, trip: Trip | null, nowMs: number): TripRecord {
  const updatedAt = new Date(Math.max(nowMs, Date.parse(record.updatedAt) + 1)).toISOString();
  return { ...record, updatedAt, trip: trip && { ...trip, updatedAt }, syncState: "pending" };
}

export function getVersionKey({ updatedAt, trip }: TripVersion): string {
  return `${updatedAt}:${trip?.editId ?? ""}`;
}

function toSyncedRecord(version: TripVersion): TripRecord {
  return { ...version, syncState: "synced", exchangedVersionKey: getVersionKey(version) };
}

function createConflict(kind: TripConflict["kind"], tripName: string, losingVersion: TripVersion): TripConflict {
  return {
    id: `${losingVersion.id}:${losingVersion.updatedAt}`,
    tripId: losingVersion.id,
    kind,
    tripName,
    losingTrip: losingVersion.trip,
  };
}

function replaceUnsyncedRecord(local: TripRecord, server: TripVersion): RecordUpdate {
  const record = toSyncedRecord(server);
  if (local.trip) {
    const kind = server.trip ? "local-edit-replaced" : "local-edit-deleted";
    return { record, conflict: createConflict(kind, local.trip.name, local) };
  }
  return server.trip
    ? { record, conflict: createConflict("local-deletion-undone", server.trip.name, local) }
    : { record };
}

/** The later version wins. On a tie the local one stays unsynced, and the server decides when it is uploaded. */
export function mergeServerVersion(local: TripRecord | null, server: TripVersion): RecordUpdate {
  if (!local || local.syncState === "synced") return { record: toSyncedRecord(server) };
  if (server.updatedAt > local.updatedAt) return replaceUnsyncedRecord(local, server);

  const record = { ...local, exchangedVersionKey: getVersionKey(server) };
  const isFromOtherPhone = getVersionKey(server) !== local.exchangedVersionKey;
  if (!isFromOtherPhone || !server.trip) return { record };
  return { record, conflict: createConflict("remote-edit-replaced", (local.trip ?? server.trip).name, server) };
}

/** `local` is later than `sent` if the user edited during the upload. That edit stays pending. */
export function mergeUploadResult(
  local: TripRecord,
  sent: TripVersion,
  { isAccepted, version }: { isAccepted: boolean; version: TripVersion },
): RecordUpdate {
  const isUnchanged = local.updatedAt === sent.updatedAt;
  if (isAccepted) return { record: isUnchanged ? toSyncedRecord(local) : local };
  if (isUnchanged) return replaceUnsyncedRecord(local, version);
  return mergeServerVersion(local, version);
}
