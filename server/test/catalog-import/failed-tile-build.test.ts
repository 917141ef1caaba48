import fs from "node:fs";
import path from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { importCatalog } from "../../src/publishing/catalog-import/import-catalog.ts";
import { removeArea } from "../../src/publishing/catalog-store/remove-area.ts";
import { buildAreaFiles, buildCatalogFiles } from "../support/catalog-file-builders.ts";
import { buildLine } from "../support/metric-grid.ts";
import { writeDirectory } from "../support/temporary-files.ts";
import { createTestApp } from "../support/test-app.ts";

const ROAD_FILES = { "roads/town.geojson": buildLine("0,200 900,200", { highway: "primary" }) };

/** Publishes the park, then replaces the tile directory with a file, which makes every later build fail. */
async function createAppWithUnwritableTiles() {
  const testApp = await createTestApp();
  onTestFinished(testApp.destroyApp);
  await importCatalog(testApp, writeDirectory({ ...buildCatalogFiles(), ...ROAD_FILES }));

  const routingDirectory = path.join(testApp.dataDirectory, "routing");
  fs.rmSync(routingDirectory, { recursive: true });
  fs.writeFileSync(routingDirectory, "");
  return testApp;
}

describe("when the routing tiles cannot be built", () => {
  it("an import leaves the previous area serving", async () => {
    const testApp = await createAppWithUnwritableTiles();

    await expect(importCatalog(testApp, writeDirectory(buildAreaFiles({ name: "New" })))).rejects.toThrow("ENOTDIR");

    expect(await testApp.getJson("/areas/park")).toMatchObject({ name: "Park" });
  });

  it("a removal leaves the area serving", async () => {
    const testApp = await createAppWithUnwritableTiles();

    await expect(removeArea(testApp, "park", async () => true)).rejects.toThrow("ENOTDIR");

    expect(await testApp.getJson("/areas/park")).toMatchObject({ name: "Park" });
  });
});
