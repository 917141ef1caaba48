import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { storeFeatures } from "../../src/publishing/osm-import/feature-store.ts";
import { buildPoint, buildRectangle } from "../support/metric-grid.ts";
import { createTestApp } from "../support/test-app.ts";

const { database, getJson, destroyApp } = await createTestApp();
afterAll(destroyApp);

beforeEach(async () => {
  await database.deleteFrom("places").execute();
  await database.deleteFrom("osmFacilities").execute();
});

function storeExtract(features, gateIds = []) {
  return storeFeatures(database, { extractId: "extract", features, gateIds: new Set(gateIds) });
}

async function listPlaces(kind, language = "en") {
  return (await getJson(`/nearby?lat=45.1&lng=7.1&kind=${kind}&language=${language}`)).places;
}

function listFacilities() {
  return database.selectFrom("osmFacilities").select(["kind", "isCustomersOnly"]).execute();
}

describe("OSM places", () => {
  it("keep a restaurant's cuisine and opening hours", async () => {
    const tags = { amenity: "restaurant", name: `Fish & "Chips"`, cuisine: "seafood", opening_hours: "24/7" };

    await storeExtract([buildPoint(0, 0, tags)]);

    expect(await listPlaces("food")).toMatchObject([
      { name: `Fish & "Chips"`, cuisine: "seafood", openingHours: "24/7", source: "osm" },
    ]);
  });

  it("include a hotel that is mapped as a building outline", async () => {
    await storeExtract([buildRectangle([80, -20, 120, 20], { tourism: "hotel", name: "Grand" })]);

    expect(await listPlaces("hotel")).toMatchObject([{ name: "Grand", distanceM: 100 }]);
  });

  it.each([
    ["4S", 4],
    ["3.5", 3.5],
    ["many", null],
    ["45", null],
  ])("read stars=%s as %s", async (stars, expectedStars) => {
    await storeExtract([buildPoint(0, 0, { tourism: "hotel", name: "Grand", stars })]);

    expect(await listPlaces("hotel")).toMatchObject([{ stars: expectedStars }]);
  });

  it("show a Chinese local name to Chinese readers", async () => {
    await storeExtract([buildPoint(0, 0, { tourism: "hotel", name: "北京饭店", "name:en": "Beijing Hotel" })]);

    expect(await listPlaces("hotel", "zh")).toMatchObject([{ name: "北京饭店" }]);
  });

  it.each([{ amenity: "cafe" }, { amenity: "cafe", name: "Canteen", access: "private" }])(
    "exclude %o",
    async (tags) => {
      await storeExtract([buildPoint(0, 0, tags)]);

      expect(await listPlaces("food")).toEqual([]);
    },
  );

  it("appear once when two extracts hold them", async () => {
    const cafe = buildPoint(0, 0, { amenity: "cafe", name: "Corner" });
    await storeExtract([cafe]);

    await storeExtract([cafe]);

    expect(await listPlaces("food")).toHaveLength(1);
  });

  it("are all stored when they fill several batches", async () => {
    const cafes = Array.from({ length: 1201 }, (_, x) => buildPoint(x, 0, { amenity: "cafe", name: "Corner" }));

    await storeExtract(cafes);

    expect(await database.selectFrom("places").select("id").execute()).toHaveLength(1201);
  });
});

describe("OSM facilities", () => {
  it.each([
    ["yes", [{ kind: "toilet", isCustomersOnly: 0 }]],
    ["customers", [{ kind: "toilet", isCustomersOnly: 1 }]],
    ["private", []],
  ])("store toilets with access=%s as %o", async (access, expectedRows) => {
    await storeExtract([buildPoint(0, 0, { amenity: "toilets", access })]);

    expect(await listFacilities()).toEqual(expectedRows);
  });

  it("include only the entrances that are gates", async () => {
    const gate = buildPoint(0, 0, { entrance: "exit" });

    await storeExtract([gate, buildPoint(10, 0, { entrance: "main" })], [gate.id]);

    expect(await listFacilities()).toMatchObject([{ kind: "exit" }]);
  });
});
