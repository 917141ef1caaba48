import { DatabaseSync } from "node:sqlite";
import type { SqlConnection } from "@/adapters/database/sql-connection";

export function createNodeSqlConnection(filePath = ":memory:"): SqlConnection {
  const database = new DatabaseSync(filePath);
  const getAllAsync: SqlConnection["getAllAsync"] = async <Row>(source: string, params: (string | number | null)[]) =>
    Array.from(database.prepare(source).all(...params), (row) => ({ ...row }) as Row);

  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => ({ changes: Number(database.prepare(source).run(...params).changes) }),
    getFirstAsync: async <Row>(...query: Parameters<typeof getAllAsync>) =>
      (await getAllAsync<Row>(...query))[0] ?? null,
    getAllAsync,
  };
}
