export const CREATE_PENDING_RECEIPTS = `
  CREATE TABLE pending_receipts (
    receipt TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL,
    area_id TEXT
  );
`;
