import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { DriveStory } from "@/domain/drive/drive-story";
import { selectJsonValues } from "./json-rows";

/** Story lists kept for use without a network. An owner is a trip or the running drive. */
interface StoredStoryRepository {
  /** A story appears once for each of its owners. */
  listAllStories: () => Promise<DriveStory[]>;
  writeStories: (ownerKey: string, stories: DriveStory[]) => Promise<void>;
  deleteStories: (ownerKey: string) => Promise<void>;
}

export function createStoredStoryRepository(connection: SqlConnection): StoredStoryRepository {
  return {
    async listAllStories() {
      const storyLists = await selectJsonValues<DriveStory[]>(
        connection,
        "SELECT json FROM stored_story_lists ORDER BY rowid",
      );
      return storyLists.flat();
    },
    async writeStories(ownerKey, stories) {
      await connection.runAsync("INSERT OR REPLACE INTO stored_story_lists (owner_key, json) VALUES (?, ?)", [
        ownerKey,
        JSON.stringify(stories),
      ]);
    },
    async deleteStories(ownerKey) {
      await connection.runAsync("DELETE FROM stored_story_lists WHERE owner_key = ?", [ownerKey]);
    },
  };
}
