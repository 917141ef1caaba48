import fs from "node:fs/promises";
import path from "node:path";
import { FileMigrationProvider, Migrator } from "kysely/migration";
import { OperatorError } from "../operator-error.ts";
import { connectDatabase, type Database, type DatabaseOptions } from "./connection.ts";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "..", "..", "migrations");

function createMigrator(database: Database): Migrator {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATIONS_DIRECTORY });
  return new Migrator({ db: database, provider });
}

export async function connectMigratedDatabase(databaseUrl: string, options?: DatabaseOptions): Promise<Database> {
  const database = await connectDatabase(databaseUrl, options);
  const migrations = await createMigrator(database).getMigrations();
  const pendingNames = migrations.filter((migration) => !migration.executedAt).map((migration) => migration.name);
  if (pendingNames.length === 0) return database;

  await database.destroy();
  throw new OperatorError(`The database lacks the migrations ${pendingNames.join(", ")}. Run \`npm run migrate\`.`);
}

/** Returns the names of the migrations that it applied. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error("Database migration failed", { cause: error });
  return results.map((result) => result.migrationName);
}
