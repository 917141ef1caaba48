import fs from "node:fs";
import sharp from "sharp";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { importCatalog } from "../../src/publishing/catalog-import/import-catalog.ts";
import {
  buildAreaFiles,
  buildCatalogFiles,
  buildCityFiles,
  buildNarrationFiles,
  buildStoryFiles,
  buildSvg,
  GATE,
  PLACE,
  PLAN,
  prefixPaths,
  ROUTE,
  TOWER,
} from "../support/catalog-file-builders.ts";
import { runFakeSynthesis } from "../support/fake-synthesizer.ts";
import { buildLine, buildPosition, formatGridPoints } from "../support/metric-grid.ts";
import { readFixture } from "../support/read-fixture.ts";
import { runCommand } from "../support/run-command.ts";
import { writeDirectory } from "../support/temporary-files.ts";
import { createTestApp } from "../support/test-app.ts";

const testApp = await createTestApp();
afterAll(testApp.destroyApp);
beforeEach(() => importFiles(buildCatalogFiles()));

function importFiles(files) {
  return importCatalog(testApp, writeDirectory(files));
}

function listDataFiles() {
  return fs.readdirSync(testApp.dataDirectory, { recursive: true });
}

describe("importing an area directory", () => {
  it("keeps spot ids when spots are renamed and reordered", async () => {
    await importFiles(buildAreaFiles({ spots: [{ ...TOWER, name: 'Bell <tower> & "clock"' }, GATE] }));

    const { spots } = await testApp.getJson("/areas/park");
    expect(spots).toMatchObject([
      { id: "park.tower", name: 'Bell <tower> & "clock"', order: 1 },
      { id: "park.gate", name: "Gate", order: 2 },
    ]);
  });

  it("draws a route along the paths from its start facility", async () => {
    const facilities = [{ id: "north", kind: "entrance", ...buildPosition(0, 80) }];
    const files = buildAreaFiles({ facilities, routes: [{ ...ROUTE, startFacilityId: "north" }] });

    await importFiles({ ...files, "paths.geojson": buildLine("0,80 0,0 120,0") });

    const { routes } = await testApp.getJson("/areas/park");
    expect(formatGridPoints(routes[0].path)).toBe("0,80 0,0 120,0");
  });

  it("joins a route's spots by straight lines when the area has no paths", async () => {
    await importFiles({ ...buildAreaFiles({ type: "museum" }), "paths.geojson": null });

    expect(await testApp.getJson("/areas/park")).toMatchObject({ pathNetworkUrl: null, routes: [{ distanceM: 120 }] });
  });

  it("uses the cover only for a spot without an image", async () => {
    await importFiles({ ...buildAreaFiles(), "images/tower.svg": buildSvg("red") });

    const { spots, coverUrl } = await testApp.getJson("/areas/park");
    expect(spots.map((spot) => spot.imageUrl === coverUrl)).toEqual([true, false]);
  });

  it("publishes the overlay with its bounds and credit", async () => {
    const bounds = { swLat: 45.09, swLng: 7.09, neLat: 45.11, neLng: 7.11 };
    const image = await sharp(Buffer.from(buildSvg())).jpeg().toBuffer();

    await importFiles({ ...buildAreaFiles({ mapCredit: "© Town" }), "overlay.jpg": image, "overlay.json": bounds });

    const { mapOverlay } = await testApp.getJson("/areas/park");
    expect(mapOverlay).toMatchObject({ ...bounds, credit: "© Town" });
  });

  it("publishes a translated track, preferring its WebVTT to its plain text", async () => {
    const translation = {
      "gate.mp3": readFixture("mp3-2s.mp3"),
      "gate.txt": "草稿",
      "gate.vtt": "WEBVTT\n\n00:00.000 --> 00:02.000\n请抬头。",
    };

    await importFiles({ ...buildAreaFiles(), ...prefixPaths("narration/zh", translation) });

    expect(await testApp.getJson("/tracks/area.park.gate/playback?language=zh")).toMatchObject({
      track: { language: "zh", durationSec: 2 },
      transcript: "请抬头。",
      cues: [{ startSec: 0, endSec: 2, text: "请抬头。" }],
    });
  });

  it("credits only synthesized tracks as synthesized", async () => {
    const directory = writeDirectory({ ...buildAreaFiles({ credit: "By Ada" }), "narration/en/gate.m4a": null });
    await runFakeSynthesis(directory);

    await importCatalog(testApp, directory);

    const { tracks } = await testApp.getJson("/areas/park");
    expect(tracks.map((track) => track.credit)).toEqual(["By Ada", "By Ada · Synthesized voice", "By Ada"]);
  });

  it("refuses an area whose city is not published", async () => {
    await expect(importFiles(buildAreaFiles({ cityId: "rome" }))).rejects.toThrow('published city, received "rome"');
  });

  it("writes nothing when the last file is invalid", async () => {
    const expectedFiles = listDataFiles();
    const files = { "images/gate.svg": buildSvg("gold"), "narration/en/tower.m4a": readFixture("alac.m4a") };

    await expect(importFiles({ ...buildAreaFiles({ name: "New" }), ...files })).rejects.toThrow("tower.m4a");

    expect(listDataFiles()).toEqual(expectedFiles);
    expect(await testApp.getJson("/areas/park")).toMatchObject({ name: "Park" });
  });
});

describe("importing a catalog", () => {
  it("reports no change for unchanged files", async () => {
    expect(await importFiles(buildCatalogFiles())).toEqual({
      changes: { areaCount: 0, cityCount: 0, driveStoryCount: 0, placeCount: 0, planCount: 0 },
      tileStatus: expect.not.stringMatching("built"),
      warnings: [],
    });
  });

  it("keeps updatedAt for unchanged files", async () => {
    const { updatedAt } = await testApp.getJson("/areas/park");

    await importFiles(buildCatalogFiles());

    expect(await testApp.getJson("/areas/park")).toMatchObject({ updatedAt });
  });

  it("publishes a city's guides and videos", async () => {
    const city = buildCityFiles({
      guides: [{ id: "food", title: "Food" }],
      videos: [{ id: "tour", title: "Tour", isPreview: true }],
    });

    await importFiles({ ...city, ...buildNarrationFiles("food"), "videos/tour.mp4": readFixture("h264.mp4") });

    expect(await testApp.getJson("/cities/town")).toMatchObject({
      guides: [{ track: { title: "Food", durationSec: 3, isFree: false } }],
      videos: [{ title: "Tour", durationSec: 2, isFree: true }],
    });
  });

  it("publishes drive stories", async () => {
    await importFiles(prefixPaths("drive-stories/hills", buildStoryFiles()));

    const { stories } = await testApp.getJson("/drive-stories?region=IT-21");
    expect(stories).toMatchObject([{ id: "bridge", title: "The bridge", radiusM: 2000 }]);
  });

  it("publishes places as recommendations", async () => {
    await importFiles({ "places/town.yaml": { credit: "Town guide", places: [PLACE] } });

    const { places } = await testApp.getJson("/nearby?lat=45.1&lng=7.1&kind=food");
    expect(places).toMatchObject([{ name: "Café", isRecommended: true, credit: "Town guide" }]);
  });

  it("publishes plans", async () => {
    await importFiles({ "plans.yaml": { plans: [PLAN] } });

    const { plans } = await testApp.getJson("/plans");
    expect(plans).toMatchObject([{ id: "week", durationDays: 7, price: 7.99 }]);
  });

  it("hands paths and roads to the routing tile builder", async () => {
    await importFiles({ "roads/town.geojson": buildLine("0,200 900,200", { highway: "primary" }) });

    const sources = await testApp.database.selectFrom("routingSources").select("id").orderBy("id").execute();
    expect(sources).toEqual([{ id: "areas/park" }, { id: "roads/town" }]);
  });
});

describe("the catalog commands", () => {
  it.each([
    ["validate-catalog", {}, 0, "Errors: 0. Warnings: 0."],
    ["validate-catalog", { colour: "red" }, 1, "error: park/area.yaml: colour is an unknown key"],
    ["import-catalog", { name: "New" }, 0, "Changed areas: 1, cities: 0"],
    ["import-catalog", { colour: "red" }, 1, "error: park/area.yaml: colour is an unknown key"],
  ])("%s with fields %j exits with status %d", (command, fields, expectedExitCode, expectedOutput) => {
    const directory = writeDirectory(buildAreaFiles(fields));

    const { exitCode, stdout, stderr } = runCommand(testApp, ["catalog.ts", command, directory]);

    expect(stdout + stderr).toContain(expectedOutput);
    expect(exitCode).toBe(expectedExitCode);
  });
});
