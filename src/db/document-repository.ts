import type { SqlConnection } from "@/adapters/database/sql-connection";
import { selectJsonValue } from "./json-rows";

/** Stores one JSON value under a key, for state that is always read and written whole. */
interface DocumentRepository<Document> {
  /** Null means that nothing is stored. A failed read rejects, since a default could overwrite real data. */
  readDocument: () => Promise<Document | null>;
  writeDocument: (document: Document) => Promise<void>;
  deleteDocument: () => Promise<void>;
}

export function createDocumentRepository<Document>(
  connection: SqlConnection,
  key: string,
): DocumentRepository<Document> {
  return {
    readDocument: () => selectJsonValue(connection, "SELECT json FROM documents WHERE key = ?", [key]),
    async writeDocument(document) {
      await connection.runAsync("INSERT OR REPLACE INTO documents (key, json) VALUES (?, ?)", [
        key,
        JSON.stringify(document),
      ]);
    },
    async deleteDocument() {
      await connection.runAsync("DELETE FROM documents WHERE key = ?", [key]);
    },
  };
}
