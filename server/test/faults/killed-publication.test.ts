import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import { afterAll, expect, it, vi } from "vitest";
import { getPackageDirectory } from "../../src/modules/packages/package-store.ts";
import { buildArea, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const RENAME_AREA_SCRIPT = `
  import { connectDatabase } from "../../src/database/connection.ts";
  import { buildArea, publishRecords } from "../support/record-builders.ts";

  const [databaseUrl, dataDirectory] = process.argv.slice(1);
  const storage = { database: await connectDatabase(databaseUrl), dataDirectory };
  await publishRecords(storage, { areas: [buildArea({ id: "old-town", name: { en: "After" } })] });`;

const testApp = await createTestApp();
const { app, database, databaseUrl, dataDirectory, getJson } = testApp;
afterAll(testApp.destroyApp);

/** Locking the catalog version holds the publication at its last statement, with its two new packages written. */
function killPublicationBeforeCommit() {
  const hasNewPackages = async () => (await fs.readdir(getPackageDirectory(dataDirectory, "old-town"))).length === 4;

  return database.transaction().execute(async (transaction) => {
    await transaction.selectFrom("catalogVersion").selectAll().forUpdate().execute();
    const nodeArguments = ["--input-type=module", "--eval", RENAME_AREA_SCRIPT, databaseUrl, dataDirectory];
    const child = spawn(process.execPath, nodeArguments, { cwd: import.meta.dirname, stdio: "inherit" });
    await vi.waitUntil(hasNewPackages, { timeout: 40_000 });
    child.kill("SIGKILL");
    await once(child, "exit");
  });
}

it("serves the previous area and package after a publication is killed", async () => {
  await publishRecords(testApp, { areas: [buildArea({ id: "old-town", name: { en: "Before" } })] });

  await killPublicationBeforeCommit();

  expect((await getJson("/areas/old-town")).name).toBe("Before");
  expect((await app.inject("/areas/old-town/package")).body).toContain('"name":"Before"');
});
