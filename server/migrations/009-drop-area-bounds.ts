import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE areas DROP sw_lat, DROP sw_lng, DROP ne_lat, DROP ne_lng`.execute(database);
}
