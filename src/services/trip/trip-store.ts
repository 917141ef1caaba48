import { ownerIdAtom } from "@/atoms/session-atom";
import { tripConflictsAtom, tripRecordsAtom } from "@/atoms/trip-atoms";
import { createTripRepository, type TripRepository } from "@/db/trip-repository";
import type { RecordUpdate, TripRecord } from "@/domain/trip/trip-versions";
import type { AuthService } from "../account/auth-service";
import type { SessionService } from "../account/session-service";
import type { ServiceContext } from "../service-context";

/**
 * The current owner's trips. Given a `userId`, a method rejects unless that is still the owner: an account can sign
 * out, or be deleted, while one of its requests is in flight.
 */
export interface TripStore {
  runTransaction: <Result>(task: (repository: TripRepository) => Promise<Result>, userId?: string) => Promise<Result>;
  /** Reads, changes and writes a row in one transaction. The atoms change only after the commit. */
  updateRecord: (
    tripId: string,
    getUpdate: (record: TripRecord | null) => RecordUpdate,
    userId?: string,
  ) => Promise<TripRecord>;
  deleteConflict: (conflictId: string) => Promise<void>;
}

function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return [...items.filter(({ id }) => id !== item.id), item];
}

export async function createTripStore(
  { database, store, reportError }: ServiceContext,
  { auth, session }: { auth: AuthService; session: SessionService },
): Promise<TripStore> {
  // The owner is read inside the transaction, because a sign-in queued before it moves the guest's rows.
  const runTransaction: TripStore["runTransaction"] = (task, userId) =>
    database.runTransaction((transaction) => {
      const ownerId = store.get(ownerIdAtom);
      if (userId !== undefined && userId !== ownerId) throw new Error("userId must be the current owner id");
      return task(createTripRepository(transaction, ownerId));
    });

  async function loadTrips(): Promise<void> {
    const { records, conflicts } = await runTransaction(async (repository) => ({
      records: await repository.listRecords(),
      conflicts: await repository.listConflicts(),
    }));
    store.set(tripRecordsAtom, records);
    store.set(tripConflictsAtom, conflicts);
  }

  auth.registerUserData({
    adoptGuestRows: (transaction, userId) => createTripRepository(transaction, userId).adoptGuestRows(),
    deleteRows: (transaction, userId) => createTripRepository(transaction, userId).deleteRows(),
    async hasUnsyncedRows(userId) {
      const tripIds = await createTripRepository(database, userId).listUnsyncedIds();
      return tripIds.length > 0;
    },
  });
  store.sub(ownerIdAtom, () => {
    store.set(tripRecordsAtom, null);
    store.set(tripConflictsAtom, []);
  });
  session.subscribeToSync(() => {
    if (store.get(tripRecordsAtom) === null) loadTrips().catch(reportError);
  });
  await loadTrips();

  return {
    runTransaction,
    async updateRecord(tripId, getUpdate, userId) {
      const { record, conflict } = await runTransaction(async (repository) => {
        const update = getUpdate(await repository.findRecord(tripId));
        await repository.writeRecord(update.record);
        if (update.conflict) await repository.writeConflict(update.conflict);
        return update;
      }, userId);
      store.set(tripRecordsAtom, (records) => records && upsertById(records, record));
      if (conflict) store.set(tripConflictsAtom, (conflicts) => upsertById(conflicts, conflict));
      return record;
    },
    async deleteConflict(conflictId) {
      await runTransaction((repository) => repository.deleteConflict(conflictId));
      store.set(tripConflictsAtom, (conflicts) => conflicts.filter(({ id }) => id !== conflictId));
    },
  };
}
