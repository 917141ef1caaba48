import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  // An existing source covers the world until its lines change, which is slow but correct.
  await sql`
    ALTER TABLE routing_sources
      ADD sw_lat DOUBLE NOT NULL DEFAULT -90,
      ADD sw_lng DOUBLE NOT NULL DEFAULT -180,
      ADD ne_lat DOUBLE NOT NULL DEFAULT 90,
      ADD ne_lng DOUBLE NOT NULL DEFAULT 180
  `.execute(database);
}
