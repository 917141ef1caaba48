import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { getBounds } from "../../src/geo/bounds.ts";
import { republishAreas } from "../../src/publishing/catalog-store/publish-catalog.ts";
import { buildPosition } from "../support/metric-grid.ts";
import { buildArea, buildFacility, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const WORLD_BOUNDS = { swLat: -90, swLng: -180, neLat: 90, neLng: 180 };

const testApp = await createTestApp();
const { app, database, getJson } = testApp;
afterAll(testApp.destroyApp);

// The boundary is 200 m from the origin on each side, and the catalog's toilet is at the origin.
beforeEach(async () => {
  await database.deleteFrom("osmFacilities").execute();
  await publishRecords(testApp, {
    areas: [buildArea({ id: "park", facilities: [buildFacility({ kind: "toilet" })] })],
  });
});

function insertOsmFacility(kind, position, overrides = {}) {
  const row = { id: randomUUID(), kind, ...position, isCustomersOnly: 0, ...overrides };
  return database.insertInto("osmFacilities").values(row).execute();
}

async function listOsmFacilities(areaId = "park") {
  return (await getJson(`/areas/${areaId}`)).facilities.filter((facility) => facility.source === "osm");
}

describe("merging OSM facilities", () => {
  it("adds a facility with its name and its customers-only label", async () => {
    await insertOsmFacility("toilet", buildPosition(100, 0), {
      id: "node/1",
      nameJson: '{"en":"Café WC"}',
      isCustomersOnly: 1,
    });

    await republishAreas(testApp, [WORLD_BOUNDS]);

    expect(await listOsmFacilities()).toMatchObject([{ id: "park.node/1", name: "Café WC", isCustomersOnly: true }]);
  });

  it.each([
    ["a toilet 26 m from the catalog's", "toilet", 26],
    ["another kind beside the catalog's toilet", "ticket", 1],
    ["an entrance just inside the boundary", "entrance", 190],
    ["an exit 1 m outside the boundary", "exit", 201],
  ])("adds %s", async (_, kind, eastM) => {
    await insertOsmFacility(kind, buildPosition(eastM, 0));

    await republishAreas(testApp, [WORLD_BOUNDS]);

    expect(await listOsmFacilities()).toHaveLength(1);
  });

  it.each([
    ["a toilet 24 m from the catalog's", "toilet", 24],
    ["a toilet outside the boundary", "toilet", 203],
    ["the door of a building inside the area", "entrance", 100],
    ["a door across the street", "entrance", 206],
  ])("omits %s", async (_, kind, eastM) => {
    await insertOsmFacility(kind, buildPosition(eastM, 0));

    await republishAreas(testApp, [WORLD_BOUNDS]);

    expect(await listOsmFacilities()).toEqual([]);
  });

  it("merges the doors of one gate", async () => {
    await insertOsmFacility("entrance", buildPosition(200, 0));
    await insertOsmFacility("entrance", buildPosition(200, 6));

    await republishAreas(testApp, [WORLD_BOUNDS]);

    expect(await listOsmFacilities()).toHaveLength(1);
  });

  it("fills an area that is published after the facilities", async () => {
    await insertOsmFacility("toilet", buildPosition(5000, 0));

    await publishRecords(testApp, { areas: [buildArea({ id: "beach", center: buildPosition(5000, 0) })] });

    expect(await listOsmFacilities("beach")).toHaveLength(1);
  });

  it("puts the facility in the offline package", async () => {
    await insertOsmFacility("toilet", buildPosition(100, 0), { id: "node/2" });

    await republishAreas(testApp, [WORLD_BOUNDS]);

    expect((await app.inject("/areas/park/package")).body).toContain("park.node/2");
  });

  it.each([
    ["republishes an area 1 m", 201, 1],
    ["skips an area 100 m", 300, 0],
  ])("%s from the given box", async (_, eastM, expectedAreaCount) => {
    await insertOsmFacility("exit", buildPosition(201, 0));

    const areaCount = await republishAreas(testApp, [getBounds([buildPosition(eastM, 0)])]);

    expect(areaCount).toBe(expectedAreaCount);
  });

  it("changes no area when the facilities are unchanged", async () => {
    await insertOsmFacility("toilet", buildPosition(100, 0));
    await republishAreas(testApp, [WORLD_BOUNDS]);

    expect(await republishAreas(testApp, [WORLD_BOUNDS])).toBe(0);
  });
});
