export const CREATE_DRIVE_TABLES = `
  CREATE TABLE drive_story_records (
    story_id TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE stored_story_lists (
    owner_key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );
`;
