import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { DriveStory } from "@/domain/drive/drive-story";

/** Story lists kept for use without a network. An owner is a trip or the running drive. */
interface StoredStoryRepository {
  readStories: (ownerKey: string) => Promise<DriveStory[] | null>;
  /** A story appears once for each of its owners. */
  listAllStories: () => Promise<DriveStory[]>;
  writeStories: (ownerKey: string, stories: DriveStory[]) => Promise<void>;
  deleteStories: (ownerKey: string) => Promise<void>;
}

interface StoryListRow {
  json: string;
}

function parseStories(row: StoryListRow): DriveStory[] {
  return JSON.parse(row.json) as DriveStory[];
}

export function createStoredStoryRepository(connection: SqlConnection): StoredStoryRepository {
  return {
    async readStories(ownerKey) {
      const query = "SELECT json FROM stored_story_lists WHERE owner_key = ?";
      const row = await connection.getFirstAsync<StoryListRow>(query, [ownerKey]);
      return row && parseStories(row);
    },
    async listAllStories() {
      const rows = await connection.getAllAsync<StoryListRow>("SELECT json FROM stored_story_lists ORDER BY rowid", []);
      return rows.flatMap(parseStories);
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
