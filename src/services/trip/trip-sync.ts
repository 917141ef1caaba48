import { hasErrorCode } from "@/api/errors";
import { fetchTripChanges, uploadTripVersion } from "@/api/trips";
import { ownerIdAtom } from "@/atoms/session-atom";
import { lastSyncResultAtom } from "@/atoms/trip-atoms";
import {
  getVersionKey,
  mergeServerVersion,
  mergeUploadResult,
  type RecordUpdate,
  type TripRecord,
} from "@/domain/trip/trip-versions";
import type { SessionService, UserClient } from "../account/session-service";
import type { ServiceContext } from "../service-context";
import { createRetryScheduler } from "./retry-scheduler";
import type { TripStore } from "./trip-store";

/** These concern one trip, so they must not keep the others from syncing. */
const TRIP_REFUSAL_CODES = ["trip_limit_reached", "not_found", "invalid_request"] as const;

/** Syncs at start-up, sign-in, reconnect and foreground. Returns a function that syncs now. */
export function startTripSync(
  context: ServiceContext,
  { session, tripStore }: { session: SessionService; tripStore: TripStore },
): () => Promise<void> {
  const { store } = context;

  /** Returns the new cursor. It is written after each page, so an interrupted page is pulled again. */
  async function pullChanges(client: UserClient): Promise<string> {
    const { api, userId } = client;
    const cursor = await tripStore.runTransaction((repository) => repository.readCursor(), userId);
    const { versions, nextCursor, hasMore } = await fetchTripChanges(api, cursor ?? undefined);
    for (const version of versions) {
      await tripStore.updateRecord(version.id, (record) => mergeServerVersion(record, version), userId);
    }
    await tripStore.runTransaction((repository) => repository.writeCursor(nextCursor), userId);
    return hasMore ? pullChanges(client) : nextCursor;
  }

  async function pushTrip({ api, userId }: UserClient, tripId: string, cursor: string): Promise<void> {
    function updateRecord(getUpdate: (record: TripRecord) => RecordUpdate): Promise<TripRecord> {
      return tripStore.updateRecord(
        tripId,
        (record) => {
          if (!record) throw new Error(`tripId must identify a stored row, received ${tripId}`);
          return getUpdate(record);
        },
        userId,
      );
    }

    // Recorded before the request, so that this version is recognized as local even if the response is lost.
    const sentVersion = await updateRecord((record) => ({
      record: { ...record, exchangedVersionKey: getVersionKey(record) },
    }));
    try {
      const result = await uploadTripVersion(api, sentVersion, cursor);
      await updateRecord((record) => mergeUploadResult(record, sentVersion, result));
    } catch (error) {
      if (hasErrorCode(error, "trip_changed")) {
        // Another phone wrote after the pull. The trip stays pending, and the next run pulls that version first.
        void syncTrips();
        return;
      }
      if (!hasErrorCode(error, ...TRIP_REFUSAL_CODES)) throw error;
      await updateRecord((record) => ({ record: { ...record, syncState: "refused" } }));
    }
  }

  /** Pulls first, so that another phone's edit is kept as a conflict before an upload overwrites it. */
  async function syncAccount(client: UserClient): Promise<void> {
    const cursor = await pullChanges(client);
    const tripIds = await tripStore.runTransaction((repository) => repository.listUnsyncedIds(), client.userId);
    for (const tripId of tripIds) await pushTrip(client, tripId, cursor);
  }

  const syncTrips = createRetryScheduler(context, async () => {
    const client = session.getAccountClient();
    if (!client) return;
    try {
      await syncAccount(client);
      store.set(lastSyncResultAtom, "succeeded");
    } catch (error) {
      // After a sign-out there is nothing to retry: the next sign-in syncs.
      if (session.getAccountClient()?.userId !== client.userId) return;
      store.set(lastSyncResultAtom, "failed");
      throw error;
    }
  });

  store.sub(ownerIdAtom, () => store.set(lastSyncResultAtom, null));
  session.subscribeToSync(() => void syncTrips());
  void syncTrips();
  return syncTrips;
}
