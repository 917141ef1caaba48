import { fetchHistoryChanges, MAX_HISTORY_BATCH_SIZE, uploadHistory } from "@/api/history";
import type { HistoryEntry } from "@/api/types";
import { ownerIdAtom } from "@/atoms/session-atom";
import { QUERY_KEYS } from "@/constants/query-keys";
import { createHistoryRepository } from "@/db/history-repository";
import { createHistorySyncRepository } from "@/db/history-sync-repository";
import { createSerialQueue } from "@/utils/serial-queue";
import type { AuthService } from "../account/auth-service";
import type { SessionService, UserClient } from "../account/session-service";
import type { HistoryRecorder } from "../playback/history-recorder";
import type { ServiceContext } from "../service-context";

const PAGE_SIZE = 50;

interface HistoryPage {
  entries: HistoryEntry[];
  nextCursor: string | null;
}

export interface HistoryService {
  /** The last play of each track, newest first. */
  listEntries: (ownerId: string, cursor?: string) => Promise<HistoryPage>;
  /** Does nothing unless an account is signed in. */
  syncHistory: () => Promise<void>;
}

interface Dependencies {
  auth: AuthService;
  historyRecorder: HistoryRecorder;
  session: SessionService;
}

export function createHistoryService(
  { database, queryClient, store, reportError }: ServiceContext,
  { auth, historyRecorder, session }: Dependencies,
): HistoryService {
  const enqueueTask = createSerialQueue();

  /** The cursor is an offset. It cannot go stale, because every write reloads the listed pages. */
  async function listEntries(ownerId: string, cursor = "0"): Promise<HistoryPage> {
    const offset = Number(cursor);
    const entries = await createHistoryRepository(database).listLatestEntries(ownerId, { limit: PAGE_SIZE, offset });
    return { entries, nextCursor: entries.length === PAGE_SIZE ? String(offset + PAGE_SIZE) : null };
  }

  function invalidateHistoryQuery(): void {
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.history(store.get(ownerIdAtom)) });
  }

  async function pushEntries({ api, userId }: UserClient): Promise<void> {
    const repository = createHistorySyncRepository(database, userId);
    let entries = await repository.listUnsyncedEntries(MAX_HISTORY_BATCH_SIZE);
    while (entries.length > 0) {
      await uploadHistory(api, entries);
      for (const entry of entries) await repository.markEntrySynced(entry);
      // The playing track's row keeps changing, so a partial batch is the last one.
      if (entries.length < MAX_HISTORY_BATCH_SIZE) return;
      entries = await repository.listUnsyncedEntries(MAX_HISTORY_BATCH_SIZE);
    }
  }

  /** Returns whether another page follows. */
  async function pullPage({ api, userId }: UserClient): Promise<boolean> {
    const cursor = await createHistorySyncRepository(database, userId).readCursor();
    const { entries, nextCursor, hasMore } = await fetchHistoryChanges(api, cursor ?? undefined);
    if (entries.length === 0) return false;

    const isStored = await database.runTransaction(async (transaction) => {
      // The account may have been deleted during the request.
      if (store.get(ownerIdAtom) !== userId) return false;
      const repository = createHistorySyncRepository(transaction, userId);
      for (const entry of entries) await repository.mergeServerEntry(entry);
      await repository.writeCursor(nextCursor);
      return true;
    });
    await historyRecorder.loadResumePositions();
    invalidateHistoryQuery();
    return isStored && hasMore;
  }

  function syncHistory(): Promise<void> {
    return enqueueTask(async () => {
      const client = session.getAccountClient();
      if (!client) return;

      await pushEntries(client);
      let hasMore = true;
      while (hasMore) hasMore = await pullPage(client);
    });
  }

  function startSync(): void {
    syncHistory().catch(reportError);
  }

  auth.registerUserData({
    adoptGuestRows: (transaction, userId) => createHistorySyncRepository(transaction, userId).adoptGuestRows(),
    deleteRows: (transaction, userId) => createHistorySyncRepository(transaction, userId).deleteRows(),
    async hasUnsyncedRows(userId) {
      const entries = await createHistorySyncRepository(database, userId).listUnsyncedEntries(1);
      return entries.length > 0;
    },
  });
  historyRecorder.subscribe(invalidateHistoryQuery);
  historyRecorder.subscribe(startSync);
  session.subscribeToSync(startSync);
  // Sign-in moves the guest's rows, so every owner's cached list is stale.
  store.sub(ownerIdAtom, () => queryClient.removeQueries({ queryKey: QUERY_KEYS.allHistories }));
  startSync();

  return { listEntries, syncHistory };
}
