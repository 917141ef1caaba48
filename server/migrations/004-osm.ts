import { sql, type Kysely } from "kysely";

const TABLE_DEFINITIONS = [
  `osm_extracts (
    id CHAR(64) PRIMARY KEY,
    sw_lat DOUBLE NOT NULL,
    sw_lng DOUBLE NOT NULL,
    ne_lat DOUBLE NOT NULL,
    ne_lng DOUBLE NOT NULL
  )`,
  `routing_sources (
    id VARCHAR(300) PRIMARY KEY,
    content_hash CHAR(64) NOT NULL,
    lines_json LONGTEXT NOT NULL
  )`,
  `routing_tile_sets (
    name ENUM('osm', 'catalog') PRIMARY KEY,
    version CHAR(64) NOT NULL
  )`,
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const definition of TABLE_DEFINITIONS) {
    await sql.raw(`CREATE TABLE ${definition} CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`).execute(database);
  }
}
