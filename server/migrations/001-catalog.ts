import { sql, type Kysely } from "kysely";

const POSITION_COLUMNS = `
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  lat_bucket SMALLINT AS (FLOOR(lat * 100)) STORED`;

const RECORDING_COLUMNS = `
  id VARCHAR(255) PRIMARY KEY,
  owner_id VARCHAR(128) NOT NULL,
  record_json MEDIUMTEXT NOT NULL,
  INDEX (owner_id)`;

const TABLE_DEFINITIONS = [
  `catalog_version (version CHAR(36) PRIMARY KEY)`,
  `cities (
    id VARCHAR(100) PRIMARY KEY,
    listing_json MEDIUMTEXT NOT NULL,
    record_hash CHAR(64) NOT NULL
  )`,
  `areas (
    id VARCHAR(100) PRIMARY KEY,
    city_id VARCHAR(100) NOT NULL,
    sw_lat DOUBLE NOT NULL,
    sw_lng DOUBLE NOT NULL,
    ne_lat DOUBLE NOT NULL,
    ne_lng DOUBLE NOT NULL,
    listing_json MEDIUMTEXT NOT NULL,
    record_json LONGTEXT NOT NULL,
    record_hash CHAR(64) NOT NULL,
    content_hash CHAR(64) NOT NULL,
    updated_at DATETIME(3) NOT NULL,
    FOREIGN KEY (city_id) REFERENCES cities (id)
  )`,
  `area_documents (
    area_id VARCHAR(100) NOT NULL,
    language VARCHAR(16) NOT NULL,
    body LONGBLOB NOT NULL,
    PRIMARY KEY (area_id, language),
    FOREIGN KEY (area_id) REFERENCES areas (id) ON DELETE CASCADE
  )`,
  `area_packages (
    area_id VARCHAR(100) NOT NULL,
    language VARCHAR(16) NOT NULL,
    access ENUM('free', 'full') NOT NULL,
    is_free BOOLEAN NOT NULL,
    file_name VARCHAR(64) NOT NULL,
    manifest_json MEDIUMTEXT NOT NULL,
    PRIMARY KEY (area_id, language, access),
    FOREIGN KEY (area_id) REFERENCES areas (id) ON DELETE CASCADE
  )`,
  `drive_stories (
    id VARCHAR(100) PRIMARY KEY,
    collection_id VARCHAR(255) NOT NULL,
    listing_json MEDIUMTEXT NOT NULL,
    record_hash CHAR(64) NOT NULL,
    INDEX (collection_id)
  )`,
  `tracks (${RECORDING_COLUMNS})`,
  `videos (${RECORDING_COLUMNS})`,
  `public_recordings (
    owner_id VARCHAR(128) NOT NULL,
    file_name VARCHAR(64) NOT NULL,
    PRIMARY KEY (owner_id, file_name),
    INDEX (file_name)
  )`,
  `places (
    id VARCHAR(100) NOT NULL,
    source ENUM('catalog', 'osm') NOT NULL,
    collection_id VARCHAR(255),
    kind ENUM('food', 'hotel') NOT NULL,
    name_json TEXT NOT NULL,
    ${POSITION_COLUMNS},
    cuisine TEXT,
    stars DOUBLE,
    opening_hours TEXT,
    note_json TEXT,
    credit TEXT,
    record_hash CHAR(64),
    PRIMARY KEY (source, id),
    INDEX places_position (kind, lat_bucket, lng, lat)
  )`,
  `osm_facilities (
    id VARCHAR(100) PRIMARY KEY,
    collection_id VARCHAR(255),
    kind ENUM('toilet', 'ticket', 'entrance', 'exit', 'other') NOT NULL,
    name_json TEXT,
    ${POSITION_COLUMNS},
    is_customers_only BOOLEAN NOT NULL,
    INDEX osm_facilities_position (lat_bucket, lng, lat)
  )`,
  `plans (
    id VARCHAR(100) PRIMARY KEY,
    kind ENUM('area', 'member') NOT NULL,
    name_json TEXT NOT NULL,
    description_json TEXT NOT NULL,
    duration_days INT,
    price DOUBLE NOT NULL,
    currency CHAR(3) NOT NULL,
    sort_order INT NOT NULL
  )`,
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const definition of TABLE_DEFINITIONS) {
    await sql.raw(`CREATE TABLE ${definition} CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`).execute(database);
  }
  await sql`INSERT INTO catalog_version (version) VALUES (UUID())`.execute(database);
}
