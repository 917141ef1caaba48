import { afterAll, describe, expect, it } from "vitest";
import { areaSchema } from "../../src/modules/areas/schemas.ts";
import { ORIGIN } from "../support/metric-grid.ts";
import {
  buildArea,
  buildNarration,
  buildSpot,
  buildTrack,
  buildVideo,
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
        buildSpot({ id: "gate", videoId: "overview" }),
        buildSpot({ id: "palace" }),
        buildSpot({ id: "tower", track: buildTrack("tower", { isPreview: true }) }),
      ],
      routes: [{ ...route, spotIds: ["tower", "gate"], path: [ORIGIN] }],
      videos: [buildVideo({ id: "overview" })],
    }),
  ],
});

describe("GET /areas/:id", () => {
  it("declares its body as JSON", async () => {
    const response = await app.inject("/areas/old-town");

    expect(response.headers["content-type"]).toBe("application/json; charset=utf-8");
  });

  it("returns a body that matches the Area schema", async () => {
    const response = await app.inject("/areas/old-town");

    expect(areaSchema.parse(response.json())).toEqual(response.json());
  });

  it("links a spot to its track", async () => {
    const { spots, tracks } = await getJson("/areas/old-town");

    expect(spots[0].audioId).toBe("area.old-town.gate");
    expect(tracks[1].id).toBe("area.old-town.gate");
  });

  it("links a spot to its video", async () => {
    const { spots, videos } = await getJson("/areas/old-town");

    expect(spots[0].videoId).toBe("area.old-town.overview");
    expect(videos[0].id).toBe("area.old-town.overview");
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

    expect(response.statusCode).toBe(404);
    expect(response.json().code).toBe("not_found");
  });
});
