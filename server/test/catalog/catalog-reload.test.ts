import { sql } from "kysely";
import { afterAll, expect, it } from "vitest";
import { updateCatalogVersion } from "../../src/modules/catalog/repository.ts";
import { buildArea, buildCity, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";
import { waitForStatement } from "../support/wait-for-statement.ts";

const testApp = await createTestApp();
const { database, getJson, startInstance } = testApp;
afterAll(testApp.destroyApp);

/** Changes the catalog version, and blocks the resulting reload until `callback` returns. */
function runDuringReload(callback) {
  return database.connection().execute(async (connection) => {
    await sql`LOCK TABLES drive_stories WRITE`.execute(connection);
    try {
      await updateCatalogVersion(database);
      await waitForStatement(database, "select %drive_stories%");
      return await callback();
    } finally {
      await sql`UNLOCK TABLES`.execute(connection);
    }
  });
}

it("serves the previous catalog while the next one loads", async () => {
  await publishRecords(testApp, { areas: [buildArea({ id: "old-town" })] });
  const instance = await startInstance({ environment: { CATALOG_REFRESH_INTERVAL_MS: "50" } });
  await instance.inject("/areas");

  const response = await runDuringReload(() => instance.inject("/areas"));

  expect(response.json().areas).toMatchObject([{ id: "old-town" }]);
});

it("loads the listings beyond the first batch of 250", async () => {
  const cities = Array.from({ length: 250 }, (_, index) => buildCity({ id: `city-${index}` }));

  await publishRecords(testApp, { cities: [...cities, buildCity({ id: "zurich", name: { en: "Zurich" } })] });

  expect((await getJson("/search?q=zurich")).cities).toMatchObject([{ id: "zurich" }]);
});
