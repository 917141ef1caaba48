import type { Database } from "../../database/connection.ts";
import type { PublishedTrack } from "../catalog/listings.ts";

export async function findTrack(database: Database, trackId: string): Promise<PublishedTrack | undefined> {
  const row = await database.selectFrom("tracks").select("recordJson").where("id", "=", trackId).executeTakeFirst();
  return row && (JSON.parse(row.recordJson) as PublishedTrack);
}
