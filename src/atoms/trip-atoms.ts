import { atom } from "jotai";
import type { RouteDownload } from "@/domain/trip/route-download";
import type { TripConflict, TripRecord } from "@/domain/trip/trip-versions";
import { sessionAtom } from "./session-atom";

/** The current owner's committed rows, tombstones included. Null while they load after a change of owner. */
export const tripRecordsAtom = atom<TripRecord[] | null>(null);

export const tripsAtom = atom((get) => get(tripRecordsAtom)?.flatMap((record) => record.trip ?? []) ?? null);

/** Null until the current owner's first sync attempt has ended. */
export const lastSyncResultAtom = atom<"succeeded" | "failed" | null>(null);

/** While true, a trip that is absent may still arrive, from SQLite or with the account's first sync. */
export const areTripsLoadingAtom = atom((get) => {
  const isFirstSyncPending = get(sessionAtom).status === "signed-in" && get(lastSyncResultAtom) === null;
  return get(tripRecordsAtom) === null || isFirstSyncPending;
});

export const tripConflictsAtom = atom<TripConflict[]>([]);

export const routeDownloadsAtom = atom<RouteDownload[]>([]);

/** `waiting` follows a transient error, and is retried automatically. */
export type TripTransfer =
  { status: "downloading"; fraction: number } | { status: "waiting" } | { status: "failed"; error: unknown };

/** Unfinished trip downloads, by trip id. */
export const tripTransfersAtom = atom<Record<string, TripTransfer | undefined>>({});
