import { afterAll, describe, expect, it } from "vitest";
import {
  buildArea,
  buildCity,
  buildDriveStory,
  buildGuide,
  buildNarration,
  buildTrack,
  buildVideo,
  publishRecords,
} from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";
import { createTestUser } from "../support/test-users.ts";

const testApp = await createTestApp();
const { app, database, getJson } = testApp;
afterAll(testApp.destroyApp);

const narrations = {
  en: buildNarration("Welcome", { cues: [{ startSec: 0, endSec: 1.5, text: "Welcome" }] }),
  zh: buildNarration("欢迎", { durationSec: 45 }),
};
await publishRecords(testApp, {
  cities: [
    buildCity({
      guides: [buildGuide("history"), buildGuide("welcome", { isPreview: true })],
      videos: [buildVideo({ id: "overview" }), buildVideo({ id: "trailer", isPreview: true })],
    }),
  ],
  areas: [
    buildArea({
      id: "old-town",
      introTrack: buildTrack("intro", { narrations }),
      videos: [buildVideo({ id: "tour" })],
    }),
    buildArea({ id: "harbor" }),
  ],
  driveStoryCollections: [{ id: "riviera", records: [buildDriveStory({ id: "corniche" })] }],
});

const OLD_TOWN_URLS = ["/tracks/area.old-town.palace/playback", "/videos/area.old-town.tour/playback"];
const OTHER_PAID_URLS = [
  "/tracks/area.harbor.palace/playback",
  "/tracks/city.monaco.history/playback",
  "/tracks/story.corniche/playback",
  "/videos/city.monaco.overview/playback",
];
const PAID_URLS = [...OLD_TOWN_URLS, ...OTHER_PAID_URLS];

describe("playback access", () => {
  it.each([
    ["/tracks/area.old-town.intro/playback", "Audio: Welcome"],
    ["/tracks/area.old-town.gate/playback", "Audio: About gate"],
    ["/tracks/city.monaco.welcome/playback", "Audio: About welcome"],
    ["/videos/city.monaco.trailer/playback", "Video: trailer"],
  ])("serves the free recording of %s without a token", async (url, expectedContent) => {
    const { mediaUrl } = await getJson(url);

    expect((await app.inject(mediaUrl)).body).toBe(expectedContent);
  });

  it.each(PAID_URLS)("withholds %s without a token", async (url) => {
    const response = await app.inject(url);

    expect(response.statusCode).toBe(403);
    expect(response.json()).toEqual({ code: "content_locked", message: expect.any(String) });
  });

  it.each(PAID_URLS)("serves the recording of %s to a member", async (url) => {
    const member = await createTestUser(app, database, { durationDays: 7 });

    const { mediaUrl } = await getJson(url, member.headers);

    expect((await app.inject(mediaUrl)).statusCode).toBe(200);
  });

  it.each(OLD_TOWN_URLS)("forbids caching the signed URL of %s", async (url) => {
    const { headers } = await createTestUser(app, database, { durationDays: 7 });

    const response = await app.inject({ url, headers });

    expect(response.headers["cache-control"]).toBe("private, no-store");
  });

  it.each(OLD_TOWN_URLS)("allows %s with the area's unlock", async (url) => {
    const { headers } = await createTestUser(app, database, { areaId: "old-town" });

    expect((await app.inject({ url, headers })).statusCode).toBe(200);
  });

  it.each(OTHER_PAID_URLS)("withholds %s with the unlock of another area", async (url) => {
    const { headers } = await createTestUser(app, database, { areaId: "old-town" });

    expect((await app.inject({ url, headers })).statusCode).toBe(403);
  });

  it.each(["/tracks/故宫/playback", "/videos/area.old-town.gate/playback"])("returns not_found for %s", async (url) => {
    expect((await app.inject(encodeURI(url))).json().code).toBe("not_found");
  });
});

describe("GET /tracks/:id/playback", () => {
  it("returns the transcript with its cues", async () => {
    expect(await getJson("/tracks/area.old-town.intro/playback")).toMatchObject({
      transcript: "Welcome",
      cues: [{ startSec: 0, endSec: 1.5, text: "Welcome" }],
    });
  });

  it("changes audio, duration and transcript together with the language", async () => {
    const playback = await getJson("/tracks/area.old-town.intro/playback?language=zh");

    expect(playback).toMatchObject({ track: { language: "zh", durationSec: 45 }, transcript: "欢迎" });
    expect((await app.inject(playback.mediaUrl)).body).toBe("Audio: 欢迎");
  });

  it("falls back to the default language and labels it", async () => {
    const playback = await getJson("/tracks/area.old-town.gate/playback?language=zh");

    expect(playback).toMatchObject({ track: { language: "en" }, transcript: "About gate" });
  });
});
