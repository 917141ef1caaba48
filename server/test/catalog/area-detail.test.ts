import { afterAll, describe, expect, it } from "vitest";
import { areaSchema } from "../../src/modules/areas/schemas.ts";
import {
  buildArea,
  buildNarration,
  buildSpot,
  buildTrack,
  buildVideo,
  ORIGIN,
  publishRecords,
} from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
const { app, getJson } = testApp;
afterAll(testApp.destroyApp);

const route = {
  id: "loop",
  name: { en: "Loop" },
  audience: "general",
  durationMin: 30,
  distanceM: 800,
  hasSteps: false,
};
await publishRecords(testApp, {
  areas: [
    buildArea({
      id: "old-town",
      name: { en: "Old Town", zh: "老城", fr: "Vieille Ville" },
      freeSpotCount: 1,
      introTrack: buildTrack("intro", { narrations: { en: buildNarration("Welcome"), zh: buildNarration("欢迎") } }),
      spots: [
        buildSpot({ id: "gate", videoId: "film" }),
        buildSpot({ id: "palace" }),
        buildSpot({ id: "tower", track: buildTrack("tower", { isPreview: true }) }),
      ],
      routes: [{ ...route, spotIds: ["tower", "gate"], path: [ORIGIN] }],
      videos: [buildVideo({ id: "film" })],
    }),
  ],
});

describe("GET /areas/:id", () => {
  it("returns JSON that matches the Area schema", async () => {
    const response = await app.inject("/areas/old-town");

    expect(response.headers["content-type"]).toBe("application/json; charset=utf-8");
    expect(areaSchema.parse(response.json())).toEqual(response.json());
  });

  it("links a spot to its track and its video", async () => {
    const { spots, tracks, videos } = await getJson("/areas/old-town");

    expect([spots[0].audioId, tracks[1].id]).toEqual(["area.old-town.gate", "area.old-town.gate"]);
    expect([spots[0].videoId, videos[0].id]).toEqual(["area.old-town.film", "area.old-town.film"]);
  });

  it("numbers the spots from 1", async () => {
    const { spots } = await getJson("/areas/old-town");

    expect(spots.map((spot) => `${spot.order} ${spot.id}`)).toEqual([
      "1 old-town.gate",
      "2 old-town.palace",
      "3 old-town.tower",
    ]);
  });

  it("qualifies a route's spot ids", async () => {
    const { routes } = await getJson("/areas/old-town");

    expect(routes[0].spotIds).toEqual(["old-town.tower", "old-town.gate"]);
  });

  it("marks the introduction, the first freeSpotCount spots and previews as free", async () => {
    const { tracks } = await getJson("/areas/old-town");

    expect(tracks.filter((track) => track.isFree).map((track) => track.title)).toEqual(["intro", "gate", "tower"]);
  });

  it("holds no transcript and no recording URL", async () => {
    const response = await app.inject("/areas/old-town");

    expect(response.body).not.toMatch(/About palace|\.m4a|\.mp4/);
  });

  it("labels each track that falls back to the default language", async () => {
    const { tracks } = await getJson("/areas/old-town?language=zh");

    expect(tracks.map((track) => track.language)).toEqual(["zh", "en", "en", "en"]);
  });

  it("uses the default language for a language that the area lacks", async () => {
    expect(await getJson("/areas/old-town?language=de")).toMatchObject({ language: "en", name: "Old Town" });
  });

  it("lists the area's and the city's names in every language", async () => {
    const { names } = await getJson("/areas/old-town");

    expect(names).toEqual(["Old Town", "Vieille Ville", "老城", "Monaco", "摩纳哥"]);
  });

  it("returns not_found for an unknown id", async () => {
    const response = await app.inject("/areas/atlantis");

    expect([response.statusCode, response.json().code]).toEqual([404, "not_found"]);
  });
});
