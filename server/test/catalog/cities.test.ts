import { afterAll, describe, expect, it } from "vitest";
import { buildArea, buildCity, buildGuide, buildVideo, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
const { app, getJson } = testApp;
afterAll(testApp.destroyApp);

await publishRecords(testApp, {
  cities: [
    buildCity({
      id: "monaco",
      popularity: 90,
      guides: [buildGuide("history")],
      videos: [buildVideo({ id: "overview" })],
    }),
    buildCity({ id: "beijing", name: { en: "Beijing", zh: "北京" }, countryCode: "CN", popularity: 80 }),
  ],
  areas: [buildArea({ id: "harbor", popularity: 10 }), buildArea({ id: "old-town", popularity: 20 })],
});

describe("GET /cities", () => {
  it("pages from the most popular city", async () => {
    const firstPage = await getJson("/cities?limit=1");
    const secondPage = await getJson(`/cities?limit=1&cursor=${firstPage.nextCursor}`);

    expect(firstPage.cities).toMatchObject([{ id: "monaco" }]);
    expect(secondPage).toMatchObject({ cities: [{ id: "beijing" }], nextCursor: null });
  });
});

describe("GET /cities/:id", () => {
  it("lists the guides and the videos", async () => {
    expect(await getJson("/cities/monaco")).toMatchObject({
      guideAudioIds: ["city.monaco.history"],
      guides: [{ track: { id: "city.monaco.history", isFree: false } }],
      videoIds: ["city.monaco.overview"],
      videos: [{ id: "city.monaco.overview", isFree: false }],
    });
  });

  it("lists the most popular area first", async () => {
    expect(await getJson("/cities/monaco")).toMatchObject({
      areas: [{ id: "old-town" }, { id: "harbor" }],
      areaCount: 2,
    });
  });

  it("holds no transcript and no recording URL", async () => {
    expect((await app.inject("/cities/monaco")).body).not.toMatch(/About history|\.m4a|\.mp4/);
  });

  it("localizes the names of the city and its country", async () => {
    expect(await getJson("/cities/beijing?language=zh")).toMatchObject({ name: "北京", countryName: "中国" });
  });

  it("returns not_found for an unknown id", async () => {
    expect((await app.inject("/cities/atlantis")).json().code).toBe("not_found");
  });
});
