import { type Kysely, sql } from "kysely";

const TABLE_OPTIONS = sql`ENGINE = InnoDB CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE trips (
      id CHAR(36) PRIMARY KEY,
      user_id CHAR(36) NOT NULL,
      revision BIGINT NOT NULL,
      updated_at_ms BIGINT NOT NULL,
      document MEDIUMTEXT,
      KEY trips_changes (user_id, revision),
      FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
    ) ${TABLE_OPTIONS}
  `.execute(database);

  await sql`
    CREATE TABLE history_entries (
      user_id CHAR(36) NOT NULL,
      id CHAR(36) NOT NULL,
      revision BIGINT NOT NULL,
      document TEXT NOT NULL,
      PRIMARY KEY (user_id, id),
      KEY history_entries_changes (user_id, revision),
      FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
    ) ${TABLE_OPTIONS}
  `.execute(database);
}
