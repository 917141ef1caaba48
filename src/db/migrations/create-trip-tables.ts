export const CREATE_TRIP_TABLES = `
  CREATE TABLE trips (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    exchanged_version_key TEXT,
    json TEXT, -- NULL for a tombstone
    PRIMARY KEY (owner_id, id)
  );

  CREATE TABLE trip_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );

  CREATE TABLE trip_legs (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE route_downloads (
    trip_id TEXT PRIMARY KEY,
    json TEXT, -- NULL until the first download finishes
    pending_json TEXT -- NULL unless a download is unfinished
  );
`;
