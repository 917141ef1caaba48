export const CREATE_DOWNLOADS = `
  CREATE TABLE downloads (
    area_id TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );
  CREATE TABLE stored_tracks (
    track_id TEXT NOT NULL,
    owner_key TEXT NOT NULL,
    requested_language TEXT NOT NULL,
    media_urls_json TEXT NOT NULL,
    playback_json TEXT NOT NULL,
    checked_at_ms INTEGER NOT NULL,
    PRIMARY KEY (track_id, owner_key)
  );
`;
