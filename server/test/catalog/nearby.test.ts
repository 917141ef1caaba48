import * as fc from "fast-check";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { getDistanceM } from "../../src/geo/distance.ts";
import { buildPosition, ORIGIN } from "../support/metric-grid.ts";
import { buildPlace, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
const { app, database, getJson } = testApp;
afterAll(testApp.destroyApp);
beforeEach(() => database.deleteFrom("places").execute());

function publishPlaces(...records) {
  return publishRecords(testApp, { placeCollections: [{ id: "monaco", records }] });
}

function insertOsmPlace(name, position, kind = "food") {
  const row = { id: `node/${name}`, source: "osm", kind, nameJson: JSON.stringify({ en: name }), ...position };
  return database.insertInto("places").values(row).execute();
}

async function listPlaces(query = {}) {
  return (await getJson(`/nearby?${new URLSearchParams({ ...ORIGIN, kind: "food", ...query })}`)).places;
}

describe("GET /nearby", () => {
  it("merges catalog and OSM places by distance", async () => {
    await publishPlaces(buildPlace({ id: "bistro", ...buildPosition(0, 300) }));
    await insertOsmPlace("kiosk", buildPosition(120, 0));

    expect(await listPlaces()).toMatchObject([
      { name: "kiosk", distanceM: 120, source: "osm", isRecommended: false, credit: "© OpenStreetMap contributors" },
      { name: "bistro", distanceM: 300, source: "catalog", isRecommended: true, credit: null },
    ]);
  });

  it("returns a place's details in the requested language", async () => {
    const text = { name: { en: "Bistro", zh: "小馆" }, note: { en: "Book ahead", zh: "需预订" } };
    await publishPlaces(buildPlace({ ...text, cuisine: "french", stars: 3.5, openingHours: "24/7" }));

    expect(await listPlaces({ language: "zh" })).toMatchObject([
      { name: "小馆", note: "需预订", cuisine: "french", stars: 3.5, openingHours: "24/7" },
    ]);
  });

  it("returns only the requested kind", async () => {
    await insertOsmPlace("kiosk", ORIGIN, "food");
    await insertOsmPlace("inn", ORIGIN, "hotel");

    expect(await listPlaces({ kind: "hotel" })).toMatchObject([{ name: "inn" }]);
  });

  it("searches up to 50 km", async () => {
    await insertOsmPlace("inside", buildPosition(0, 49_000));
    await insertOsmPlace("outside", buildPosition(40_000, 40_000));

    expect(await listPlaces()).toMatchObject([{ name: "inside" }]);
  });

  it("finds places on both sides of the antimeridian", async () => {
    await insertOsmPlace("far-west", { lat: -16.8, lng: 179.96 });
    await insertOsmPlace("west", { lat: -16.8, lng: 179.98 });
    await insertOsmPlace("east", { lat: -16.8, lng: -179.99 });

    expect(await listPlaces({ lat: -16.8, lng: 179.99, limit: 2 })).toMatchObject([{ name: "west" }, { name: "east" }]);
  });

  it.each([
    [90, ["catalog"]],
    [110, ["catalog", "osm"]],
  ])("lists a catalog place and its OSM namesake %i m away as %j", async (eastM, expectedSources) => {
    await publishPlaces(buildPlace({ name: { en: "Café de Paris" } }));
    await insertOsmPlace("Cafe De Paris", buildPosition(eastM, 0));

    expect((await listPlaces()).map((place) => place.source)).toEqual(expectedSources);
  });

  it("returns the same distances as a full scan", async () => {
    const anyOffsetM = fc.integer({ min: -5000, max: 5000 });
    const anyPosition = fc.tuple(anyOffsetM, anyOffsetM).map(([x, y]) => buildPosition(x, y));
    const positions = await fc.sample(anyPosition, { seed: 1, numRuns: 60 });
    await Promise.all(positions.map((position, index) => insertOsmPlace(`place-${index}`, position)));

    const property = fc.asyncProperty(anyPosition, async (center) => {
      const distancesM = positions.map((position) => Math.round(getDistanceM(center, position)));
      const expectedDistancesM = distancesM.sort((first, second) => first - second).slice(0, 5);

      const places = await listPlaces({ ...center, limit: 5 });

      expect(places.map((place) => place.distanceM)).toEqual(expectedDistancesM);
    });
    await fc.assert(property, { seed: 2, numRuns: 25 });
  });

  it.each(["lat=&lng=7&kind=food", "lat=43&lng=7", "lat=43&lng=181&kind=food"])("refuses ?%s", async (query) => {
    expect((await app.inject(`/nearby?${query}`)).statusCode).toBe(400);
  });
});
