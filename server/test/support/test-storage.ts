import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createDatabase, dropDatabase } from "../../dev/database-admin.ts";
import { parseStorageConfig } from "../../src/config.ts";
import { connectDatabase } from "../../src/database/connection.ts";
import { migrateDatabase } from "../../src/database/migrator.ts";

/** A migrated, empty database on the server of `DATABASE_URL`, and an empty data directory. */
export async function createTestStorage() {
  const url = new URL(parseStorageConfig(process.env).DATABASE_URL);
  url.pathname = `/waytale_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = url.href;

  await createDatabase(databaseUrl);
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "waytale-test-"));

  async function destroyStorage() {
    await database.destroy();
    await dropDatabase(databaseUrl);
    await fs.rm(dataDirectory, { recursive: true, force: true });
  }

  return { database, databaseUrl, dataDirectory, destroyStorage };
}
