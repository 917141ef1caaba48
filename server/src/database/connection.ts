import { CamelCasePlugin, Kysely, MysqlDialect, sql } from "kysely";
import { createPool } from "mysql2";
import { OperatorError } from "../operator-error.ts";
import type { Tables } from "./tables.ts";

const CONNECT_TIMEOUT_MS = 3000;

export type Database = Kysely<Tables>;

/** Opens no connection until the first query. Columns are snake_case in MySQL and camelCase in TypeScript. */
export function createDatabaseClient(databaseUrl: string): Database {
  const pool = createPool({ uri: databaseUrl, charset: "utf8mb4", timezone: "Z", connectTimeout: CONNECT_TIMEOUT_MS });
  return new Kysely<Tables>({ dialect: new MysqlDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const database = createDatabaseClient(databaseUrl);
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
