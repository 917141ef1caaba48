import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE plans ADD status ENUM('listed', 'withdrawn') NOT NULL DEFAULT 'listed'`.execute(database);
}
