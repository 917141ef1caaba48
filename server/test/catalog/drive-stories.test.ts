import polylineCodec from "@googlemaps/polyline-codec";
import { afterAll, describe, expect, it } from "vitest";
import { buildPosition, ORIGIN } from "../support/metric-grid.ts";
import { buildDriveStory, buildTrack, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
const { app, getJson } = testApp;
afterAll(testApp.destroyApp);

const capeTrack = buildTrack("cape", { title: { en: "The cape", zh: "海角" } });
const records = [
  buildDriveStory({ id: "cape", anchor: buildPosition(9000, 0), regionCode: "FR-06", track: capeTrack }),
  buildDriveStory({ id: "lemons", anchor: buildPosition(5000, 1500), category: "food" }),
  buildDriveStory({ id: "rock", anchor: buildPosition(1000, 0) }),
  buildDriveStory({ id: "tower", anchor: buildPosition(3000, 1500), radiusM: 600 }),
];
await publishRecords(testApp, { driveStoryCollections: [{ id: "riviera", records }] });

const ROAD = [ORIGIN, buildPosition(10_000, 0)];
const EASTBOUND_ROUTE = polylineCodec.encode(ROAD);

async function listStoryIds(query) {
  return (await getJson(`/drive-stories?${new URLSearchParams(query)}`)).stories.map((story) => story.id);
}

describe("GET /drive-stories", () => {
  it("pages through the whole library without a filter", async () => {
    const { stories, nextCursor } = await getJson("/drive-stories?limit=3");

    expect(stories.map((story) => story.id)).toEqual(["cape", "lemons", "rock"]);
    expect(await listStoryIds({ limit: 3, cursor: nextCursor })).toEqual(["tower"]);
  });

  it("describes a story's track", async () => {
    const response = await app.inject("/drive-stories?region=FR-06");

    expect(response.json().stories).toMatchObject([
      { audioId: "story.cape", track: { id: "story.cape", isFree: false } },
    ]);
  });

  it.each([
    ["en", "The cape"],
    ["zh", "海角"],
    ["de", "The cape"],
  ])("titles a story for language %s as %s", async (language, expectedTitle) => {
    const { stories } = await getJson(`/drive-stories?region=FR-06&language=${language}`);

    expect(stories).toMatchObject([{ title: expectedTitle }]);
  });

  it("holds no transcript and no recording URL", async () => {
    const response = await app.inject("/drive-stories?region=FR-06");

    expect(response.body).not.toMatch(/About cape|\.m4a/);
  });

  it("filters by region in any letter case", async () => {
    expect(await listStoryIds({ region: "fr-06" })).toEqual(["cape"]);
  });

  it("lists the stories within radiusM, nearest first", async () => {
    expect(await listStoryIds({ ...ORIGIN, radiusM: 6000 })).toEqual(["rock", "tower", "lemons"]);
  });

  it("lists the stories whose radius a route enters, in driving order", async () => {
    expect(await listStoryIds({ route: EASTBOUND_ROUTE })).toEqual(["rock", "lemons", "cape"]);
  });

  it("reverses the order for the opposite direction", async () => {
    expect(await listStoryIds({ route: polylineCodec.encode(ROAD.toReversed()) })).toEqual(["cape", "lemons", "rock"]);
  });

  it.each([{}, { region: "MC" }, ORIGIN, { route: EASTBOUND_ROUTE }])("combines category with %j", async (query) => {
    expect(await listStoryIds({ ...query, category: "food" })).toEqual(["lemons"]);
  });

  it.each([
    ["a truncated polyline", { route: EASTBOUND_ROUTE.slice(0, -1) }, "must be an encoded polyline"],
    ["a polyline of precision 6", { route: polylineCodec.encode(ROAD, 6) }, "at precision 5"],
    ["a route over 6,000 km", { route: polylineCodec.encode([ORIGIN, { lat: 40, lng: 116 }]) }, "at most 6000 km"],
    ["a route over 4,000 characters", { route: "?".repeat(4002) }, "4000"],
    ["a route with a position", { ...ORIGIN, route: EASTBOUND_ROUTE }, "cannot be combined"],
    ["a radius over 500 km", { ...ORIGIN, radiusM: 500_001 }, "radiusM"],
  ])("refuses %s", async (_, query, expectedMessage) => {
    const response = await app.inject(`/drive-stories?${new URLSearchParams(query)}`);

    expect(response.json()).toEqual({ code: "invalid_request", message: expect.stringContaining(expectedMessage) });
  });
});
