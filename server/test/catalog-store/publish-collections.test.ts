import { afterAll, describe, expect, it } from "vitest";
import { buildArea, buildDriveStory, buildPlace, buildPlan, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
const { app, getJson } = testApp;
afterAll(testApp.destroyApp);

/** `storyIdsByCollection` maps each collection id to its story ids. */
function publishStories(storyIdsByCollection) {
  const driveStoryCollections = Object.entries(storyIdsByCollection).map(([collectionId, storyIds]) => ({
    id: collectionId,
    records: storyIds.map((id) => buildDriveStory({ id })),
  }));
  return publishRecords(testApp, { driveStoryCollections });
}

async function listStoryIds() {
  return (await getJson("/drive-stories")).stories.map((story) => story.id);
}

async function listPlanIds() {
  return (await getJson("/plans")).plans.map((plan) => plan.id);
}

describe("publishing collections", () => {
  it("changes nothing when the same catalog is published twice", async () => {
    const records = {
      areas: [buildArea()],
      driveStoryCollections: [{ id: "riviera", records: [buildDriveStory()] }],
      placeCollections: [{ id: "monaco", records: [buildPlace()] }],
      plans: [buildPlan()],
    };
    await publishRecords(testApp, records);

    const changes = await publishRecords(testApp, records);

    expect(changes).toEqual({ areaCount: 0, cityCount: 0, driveStoryCount: 0, placeCount: 0, planCount: 0 });
  });

  it("removes a story that its collection no longer lists", async () => {
    await publishStories({ alps: ["pass", "glacier"] });

    await publishStories({ alps: ["pass"] });

    expect(await listStoryIds()).not.toContain("glacier");
  });

  it("removes the track of a removed story", async () => {
    await publishStories({ alps: ["pass", "glacier"] });

    await publishStories({ alps: ["pass"] });

    expect((await app.inject("/tracks/story.glacier/playback")).statusCode).toBe(404);
  });

  it("keeps the stories of other collections", async () => {
    await publishStories({ highlands: ["loch"] });

    await publishStories({ lowlands: ["canal"] });

    expect(await listStoryIds()).toContain("loch");
  });

  it("keeps a story that moves to another collection", async () => {
    await publishStories({ east: [], west: ["bridge"] });

    await publishStories({ east: ["bridge"], west: [] });

    expect(await listStoryIds()).toContain("bridge");
  });

  it("removes a place that its collection no longer lists", async () => {
    const [inn, hostel] = ["inn", "hostel"].map((id) => buildPlace({ id, kind: "hotel", lat: 1, lng: 1 }));
    await publishRecords(testApp, { placeCollections: [{ id: "hotels", records: [inn, hostel] }] });

    await publishRecords(testApp, { placeCollections: [{ id: "hotels", records: [inn] }] });

    expect((await getJson("/nearby?lat=1&lng=1&kind=hotel")).places).toMatchObject([{ id: "inn" }]);
  });

  it("replaces the plans, in the given order", async () => {
    await publishRecords(testApp, { plans: [buildPlan({ id: "day" }), buildPlan({ id: "week" })] });

    await publishRecords(testApp, { plans: [buildPlan({ id: "year" }), buildPlan({ id: "day" })] });

    expect(await listPlanIds()).toEqual(["year", "day"]);
  });

  it("lists a withdrawn plan again when it is republished", async () => {
    await publishRecords(testApp, { plans: [buildPlan({ id: "day" })] });
    await publishRecords(testApp, { plans: [buildPlan({ id: "week" })] });

    await publishRecords(testApp, { plans: [buildPlan({ id: "day" })] });

    expect(await listPlanIds()).toEqual(["day"]);
  });

  it("keeps the plans when the records have none", async () => {
    await publishRecords(testApp, { plans: [buildPlan({ id: "week" })] });

    await publishRecords(testApp, { plans: null });

    expect(await listPlanIds()).toEqual(["week"]);
  });
});
