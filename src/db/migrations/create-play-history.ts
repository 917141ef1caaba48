export const CREATE_PLAY_HISTORY = `
  CREATE TABLE play_history (
    id TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL,
    track_id TEXT NOT NULL,
    played_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    is_synced INTEGER NOT NULL DEFAULT 0,
    json TEXT NOT NULL
  );
`;
