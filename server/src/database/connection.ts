import { CamelCasePlugin, Kysely, MysqlDialect, sql } from "kysely";
import { createPool } from "mysql2";
import { OperatorError } from "../operator-error.ts";
import { applyPoolTimeouts } from "./pool-timeouts.ts";
import type { Tables } from "./tables.ts";

const CONNECT_TIMEOUT_MS = 3000;

export type Database = Kysely<Tables>;

export interface DatabaseOptions {
  /** Limits the wait for a connection and for each query. Operator commands, whose queries can be long, omit it. */
  timeoutMs?: number;
}

/** Opens no connection until the first query. Columns are snake_case in MySQL and camelCase in TypeScript. */
export function createDatabaseClient(databaseUrl: string, { timeoutMs }: DatabaseOptions = {}): Database {
  const pool = createPool({ uri: databaseUrl, charset: "utf8mb4", timezone: "Z", connectTimeout: CONNECT_TIMEOUT_MS });
  const dialect = new MysqlDialect({ pool: timeoutMs === undefined ? pool : applyPoolTimeouts(pool, timeoutMs) });
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

export async function connectDatabase(databaseUrl: string, options?: DatabaseOptions): Promise<Database> {
  const database = createDatabaseClient(databaseUrl, options);
  try {
    await sql`SELECT 1`.execute(database);
    return database;
  } catch (error) {
    await database.destroy();
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to MySQL at ${new URL(databaseUrl).host} (${String(code)}). Start MySQL or correct DATABASE_URL.`,
    );
  }
}
