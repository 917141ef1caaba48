export const CREATE_DOCUMENTS = `
  CREATE TABLE documents (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );
`;
