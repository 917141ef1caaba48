import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, it } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/database-admin.ts";
import { createTestStorage } from "../support/test-storage.ts";

const CLI_DIRECTORY = path.join(import.meta.dirname, "../../src/cli");

const { databaseUrl, dataDirectory, destroyStorage } = await createTestStorage();
afterAll(destroyStorage);
await dropDatabase(databaseUrl);
await createDatabase(databaseUrl);

it.each([
  "catalog.ts import-catalog catalog",
  "catalog.ts import-osm monaco.osm.pbf",
  "catalog.ts remove-area park --yes",
  "grant-entitlement.ts --email ana@example.com --plan-id pass-7-day",
])("stops `%s` with one line that names the migrate command", async (command) => {
  const env = { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory };

  const result = promisify(execFile)(process.execPath, command.split(" "), { cwd: CLI_DIRECTORY, env });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^The database lacks the migrations 001-catalog.* Run `npm run migrate`\.\n$/),
  });
});
