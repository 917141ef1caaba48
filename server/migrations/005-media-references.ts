import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE media_references (
      owner_id VARCHAR(128) NOT NULL,
      file_name VARCHAR(64) NOT NULL,
      expires_at DATETIME(3),
      PRIMARY KEY (owner_id, file_name),
      INDEX (file_name),
      INDEX (expires_at)
    ) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin
  `.execute(database);

  // Records that are already published have no references, so their files are never removed.
  const { rows } = await sql<{ content: string }>`
    SELECT record_json AS content FROM areas
    UNION ALL SELECT listing_json FROM cities
    UNION ALL SELECT listing_json FROM drive_stories
    UNION ALL SELECT record_json FROM tracks
  `.execute(database);
  for (const fileName of new Set(rows.flatMap((row) => row.content.match(/[0-9a-f]{32}\.\w+/g) ?? []))) {
    await sql`INSERT INTO media_references (owner_id, file_name) VALUES ('permanent', ${fileName})`.execute(database);
  }
}
