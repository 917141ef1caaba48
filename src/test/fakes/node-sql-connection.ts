import { DatabaseSync } from "node:sqlite";
import type { SqlConnection, SqlValue } from "@/adapters/database/sql-connection";

export function createNodeSqlConnection(filePath = ":memory:"): SqlConnection {
  const database = new DatabaseSync(filePath);

  async function getAllAsync<Row>(source: string, params: SqlValue[]) {
    return Array.from(database.prepare(source).all(...params), (row) => ({ ...row }) as Row);
  }

  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => ({ changes: Number(database.prepare(source).run(...params).changes) }),
    getFirstAsync: async <Row>(source: string, params: SqlValue[]) =>
      (await getAllAsync<Row>(source, params))[0] ?? null,
    getAllAsync,
  };
}
