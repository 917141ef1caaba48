import fs from "node:fs/promises";
import path from "node:path";
import { FileMigrationProvider, Migrator } from "kysely/migration";
import type { Database } from "./connection.ts";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "..", "..", "migrations");

/** Returns the names of the migrations that it applied. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATIONS_DIRECTORY });
  const { error, results = [] } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error("Database migration failed", { cause: error });
  return results.map((result) => result.migrationName);
}
