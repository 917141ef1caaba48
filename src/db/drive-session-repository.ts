import type { DriveSession, StoryRecord } from "@/domain/drive/drive-session";
import type { Database } from "./database";
import { createDocumentRepository } from "./document-repository";
import { selectJsonValues } from "./json-rows";

const SESSION_KEY = "drive-session";

/** Holds the latest drive only. */
interface DriveSessionRepository {
  readSession: () => Promise<DriveSession | null>;
  updateSession: (session: DriveSession) => Promise<void>;
  /** Also deletes the previous session's story records. */
  replaceSession: (session: DriveSession | null) => Promise<void>;
  /** In the order of their last change. */
  listStoryRecords: () => Promise<StoryRecord[]>;
  saveStoryRecord: (record: StoryRecord) => Promise<void>;
}

export function createDriveSessionRepository(database: Database): DriveSessionRepository {
  const sessionDocument = createDocumentRepository<DriveSession | null>(database, SESSION_KEY);
  return {
    readSession: sessionDocument.readDocument,
    updateSession: sessionDocument.writeDocument,
    replaceSession: (session) =>
      database.runTransaction(async (transaction) => {
        await transaction.runAsync("DELETE FROM drive_story_records", []);
        await createDocumentRepository(transaction, SESSION_KEY).writeDocument(session);
      }),
    listStoryRecords: () => selectJsonValues(database, "SELECT json FROM drive_story_records ORDER BY rowid"),
    async saveStoryRecord(record) {
      await database.runAsync("INSERT OR REPLACE INTO drive_story_records (story_id, json) VALUES (?, ?)", [
        record.story.id,
        JSON.stringify(record),
      ]);
    },
  };
}
