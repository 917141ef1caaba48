import { driveSessionAtom, storyRecordsAtom } from "@/atoms/drive-atoms";
import { createDriveSessionRepository } from "@/db/drive-session-repository";
import type { DriveSession, StoryRecord } from "@/domain/drive/drive-session";
import type { ServiceContext } from "../service-context";

/** Keeps the drive's atoms and its stored copy equal. */
export interface DriveSessionStore {
  /** The session, unless it has ended. */
  getActiveSession: () => DriveSession | null;
  replaceSession: (session: DriveSession | null) => void;
  /** Does nothing without an active session. */
  updateSession: (changes: Partial<DriveSession>) => void;
  saveStoryRecords: (records: StoryRecord[]) => void;
}

export async function createDriveSessionStore({
  database,
  store,
  reportError,
}: ServiceContext): Promise<DriveSessionStore> {
  const repository = createDriveSessionRepository(database);

  function getActiveSession(): DriveSession | null {
    const session = store.get(driveSessionAtom);
    return session?.endedAtMs === null ? session : null;
  }

  const storedRecords = await repository.listStoryRecords();
  store.set(storyRecordsAtom, new Map(storedRecords.map((record) => [record.story.id, record])));
  store.set(driveSessionAtom, await repository.readSession());

  return {
    getActiveSession,
    replaceSession(session) {
      store.set(storyRecordsAtom, new Map());
      store.set(driveSessionAtom, session);
      repository.replaceSession(session).catch(reportError);
    },
    updateSession(changes) {
      const activeSession = getActiveSession();
      if (!activeSession) return;
      const session = { ...activeSession, ...changes };
      store.set(driveSessionAtom, session);
      repository.updateSession(session).catch(reportError);
    },
    saveStoryRecords(changedRecords) {
      if (changedRecords.length === 0) return;
      const records = new Map(store.get(storyRecordsAtom));
      for (const record of changedRecords) {
        // Deleting first moves the record to the end of the map.
        records.delete(record.story.id);
        records.set(record.story.id, record);
        repository.saveStoryRecord(record).catch(reportError);
      }
      store.set(storyRecordsAtom, records);
    },
  };
}
