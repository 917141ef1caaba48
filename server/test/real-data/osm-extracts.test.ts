import fs from "node:fs/promises";
import path from "node:path";
import { afterAll, describe, expect, it } from "vitest";
import { importOsm } from "../../src/publishing/osm-import/import-osm.ts";
import { runOsmium } from "../../src/publishing/osm-import/osmium.ts";
import { EXTRACT_DIRECTORY, getRealExtractPath } from "../support/real-data.ts";
import { createTestApp } from "../support/test-app.ts";

const MONACO_PATH = getRealExtractPath("monaco");
const ANDORRA_DRIVE_URL = "/route?from=42.5063,1.5218&to=42.5425,1.7336&mode=drive";

const testApp = await createTestApp();
const { app, getJson } = testApp;
afterAll(testApp.destroyApp);

// The Riviera extract overlaps Monaco, so Monaco's hotels are read before the others are imported.
await importOsm(testApp, [MONACO_PATH]);
const { places: monacoHotels } = await getJson("/nearby?lat=43.7384&lng=7.4246&kind=hotel&limit=100");

const extractPaths = await Array.fromAsync(fs.glob(path.join(EXTRACT_DIRECTORY, "*.osm.pbf")));
const { files } = await importOsm(testApp, extractPaths);

describe("import-osm on real extracts", () => {
  it.each(extractPaths)("finds food, hotels and facilities in %s", (extractPath) => {
    const { counts } = files.find((file) => file.filePath === extractPath);

    expect(Math.min(counts.food, counts.hotel, counts.facility)).toBeGreaterThan(0);
  });

  it("serves as many hotels in Monaco as osmium counts with a name", async () => {
    const objects = await runOsmium("tags-filter", MONACO_PATH, ["tourism=hotel", "--omit-referenced", "-f", "opl"]);

    expect(monacoHotels).toHaveLength(objects.match(/( T|,)name=/g).length);
  });

  it("counts Badaling's references to missing nodes", () => {
    const file = files.find(({ filePath }) => filePath === getRealExtractPath("beijing_badaling"));

    expect(file).toMatchObject({ incompleteWayCount: 3, missingNodeCount: 188 });
  });
});

describe("GET /route on real roads", () => {
  it("drives 25 to 35 km from Andorra la Vella to Pas de la Casa, which are 18 km apart", async () => {
    const { distanceM } = await getJson(ANDORRA_DRIVE_URL);

    expect(distanceM).toBeCloseTo(30_000, -4);
  });

  it("follows the bends of that road", async () => {
    const { path: routePath } = await getJson(ANDORRA_DRIVE_URL);

    expect(routePath.length).toBeGreaterThan(500);
  });

  it("walks farther from Place d'Armes to the palace when it avoids steps", async () => {
    const url = "/route?from=43.7325,7.4190&to=43.7313,7.4212&mode=walk";

    const [directWalk, stepFreeWalk] = await Promise.all([getJson(url), getJson(`${url}&avoidSteps=true`)]);

    expect(stepFreeWalk.distanceM).toBeGreaterThan(directWalk.distanceM + 300);
  });

  it("does not cover a drive between two regions", async () => {
    const response = await app.inject("/route?from=42.5063,1.5218&to=43.7384,7.4246&mode=drive");

    expect(response.json().code).toBe("route_not_covered");
  });
});
