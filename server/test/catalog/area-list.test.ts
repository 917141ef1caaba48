import { afterAll, describe, expect, it } from "vitest";
import { buildPosition, ORIGIN } from "../support/metric-grid.ts";
import { buildArea, buildCity, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
const { app, getJson } = testApp;
afterAll(testApp.destroyApp);

await publishRecords(testApp, {
  cities: [buildCity(), buildCity({ id: "taveuni" })],
  areas: [
    buildArea({
      id: "garden",
      name: { en: "Garden", zh: "花园" },
      popularity: 90,
      center: buildPosition(900, 0),
    }),
    buildArea({ id: "aquarium", type: "museum", popularity: 70, center: buildPosition(500, 0) }),
    buildArea({ id: "harbor", popularity: 50 }),
    buildArea({ id: "east-reef", cityId: "taveuni", popularity: 10, center: { lat: -16.8, lng: -179.98 } }),
    buildArea({ id: "west-reef", cityId: "taveuni", popularity: 20, center: { lat: -16.8, lng: 179.5 } }),
  ],
});

const POSITION_QUERY = `lat=${ORIGIN.lat}&lng=${ORIGIN.lng}`;

async function listAreaIds(query) {
  return (await getJson(`/areas?${query}`)).areas.map((area) => area.id);
}

describe("GET /areas", () => {
  it("lists the most popular area first without a position", async () => {
    expect(await listAreaIds("")).toEqual(["garden", "aquarium", "harbor", "west-reef", "east-reef"]);
  });

  it("lists the nearest area first with a position", async () => {
    expect(await listAreaIds(`${POSITION_QUERY}&limit=3`)).toEqual(["harbor", "aquarium", "garden"]);
  });

  it("measures distance across the antimeridian", async () => {
    expect(await listAreaIds("lat=-16.8&lng=179.99&limit=2")).toEqual(["east-reef", "west-reef"]);
  });

  it.each(["", POSITION_QUERY, "cityId=monaco"])("combines the type filter with %j", async (query) => {
    expect(await listAreaIds(`type=museum&${query}`)).toEqual(["aquarium"]);
  });

  it("filters by city", async () => {
    expect(await listAreaIds("cityId=taveuni")).toEqual(["west-reef", "east-reef"]);
  });

  it("sorts a city's areas by distance", async () => {
    expect(await listAreaIds(`cityId=monaco&${POSITION_QUERY}`)).toEqual(["harbor", "aquarium", "garden"]);
  });

  it("continues at the cursor of the previous page", async () => {
    const { nextCursor } = await getJson("/areas?limit=2");

    expect(await listAreaIds(`limit=2&cursor=${nextCursor}`)).toEqual(["harbor", "west-reef"]);
  });

  it("returns no cursor when the last page is exactly full", async () => {
    expect((await getJson("/areas?limit=5")).nextCursor).toBeNull();
  });

  it.each([
    ["zh", "花园"],
    ["zh-Hans-CN", "花园"],
    ["ZH", "花园"],
    ["de", "Garden"],
  ])("selects the name for language=%s", async (language, expectedName) => {
    const { areas } = await getJson(`/areas?language=${language}`);

    expect(areas[0].name).toBe(expectedName);
  });

  it.each([
    "lat=&lng=",
    "lat=%20&lng=7",
    "lat=43",
    "lat=91&lng=7",
    "lat=0x10&lng=7",
    "lat=1&lat=2&lng=7",
    "type=zoo",
    "cursor=abc",
    "limit=101",
    "language=",
  ])("refuses ?%s", async (query) => {
    const response = await app.inject(`/areas?${query}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().code).toBe("invalid_request");
  });
});
