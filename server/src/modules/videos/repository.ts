import type { Database } from "../../database/connection.ts";
import type { PublishedVideo } from "../catalog/listings.ts";

export async function findVideo(database: Database, videoId: string): Promise<PublishedVideo | undefined> {
  const row = await database.selectFrom("videos").select("recordJson").where("id", "=", videoId).executeTakeFirst();
  return row && (JSON.parse(row.recordJson) as PublishedVideo);
}
