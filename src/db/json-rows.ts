import type { SqlConnection, SqlValue } from "@/adapters/database/sql-connection";

/** Parses the `json` column of each row that `query` selects. */
export async function selectJsonValues<Value>(
  connection: SqlConnection,
  query: string,
  params: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await connection.getAllAsync<{ json: string }>(query, params);
  return rows.map((row) => JSON.parse(row.json) as Value);
}

/** Parses the `json` column of the first row that `query` selects. Returns null when there is no row. */
export async function selectJsonValue<Value>(
  connection: SqlConnection,
  query: string,
  params: SqlValue[],
): Promise<Value | null> {
  const row = await connection.getFirstAsync<{ json: string }>(query, params);
  return row && (JSON.parse(row.json) as Value);
}
