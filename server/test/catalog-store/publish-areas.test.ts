import fs from "node:fs/promises";
import { afterAll, describe, expect, it } from "vitest";
import { getCatalogVersion } from "../../src/modules/catalog/repository.ts";
import { getPackageDirectory } from "../../src/modules/packages/package-store.ts";
import {
  buildArea,
  buildCity,
  buildNarration,
  buildSpot,
  buildTrack,
  publishRecords,
} from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";
import { setClock } from "../support/test-clock.ts";

const testApp = await createTestApp();
const { app, database, dataDirectory, getJson } = testApp;
afterAll(testApp.destroyApp);

function publishAreas(...areas) {
  return publishRecords(testApp, { areas });
}

function listPackageFiles(areaId) {
  return fs.readdir(getPackageDirectory(dataDirectory, areaId));
}

describe("an area's updatedAt", () => {
  async function getUpdatedAtAfterChange(id, changes, changeTime = "2030-02-01T00:00:00Z") {
    setClock("2030-01-01T00:00:00Z");
    await publishAreas(buildArea({ id }));
    setClock(changeTime);
    await publishAreas(buildArea({ id, ...changes }));
    return (await getJson(`/areas/${id}`)).updatedAt;
  }

  it("stays when the same area is published again", async () => {
    expect(await getUpdatedAtAfterChange("same", {})).toBe("2030-01-01T00:00:00.000Z");
  });

  it("stays when only popularity changes, which no download holds", async () => {
    expect(await getUpdatedAtAfterChange("popular", { popularity: 99 })).toBe("2030-01-01T00:00:00.000Z");
  });

  it("changes with a transcript", async () => {
    const introTrack = buildTrack("intro", {
      narrations: { en: buildNarration("About intro", { transcript: "Edited" }) },
    });

    expect(await getUpdatedAtAfterChange("edited", { introTrack })).toBe("2030-02-01T00:00:00.000Z");
  });

  it("increases although the clock was set back", async () => {
    const updatedAt = await getUpdatedAtAfterChange("skewed", { visitDurationMin: 5 }, "2029-01-01T00:00:00Z");

    expect(updatedAt).toBe("2030-01-01T00:00:00.001Z");
  });
});

describe("publishing areas", () => {
  it("keeps the catalog version when nothing changed", async () => {
    await publishAreas(buildArea({ id: "unchanged" }));
    const version = await getCatalogVersion(database);

    await publishAreas(buildArea({ id: "unchanged" }));

    expect(await getCatalogVersion(database)).toBe(version);
  });

  it("leaves other areas in place when one is published alone", async () => {
    await publishAreas(buildArea({ id: "first" }));
    const firstArea = await getJson("/areas/first");

    await publishRecords(testApp, { cities: [], areas: [buildArea({ id: "second" })] });

    expect(await getJson("/areas/first")).toEqual(firstArea);
  });

  it("reaches a running instance without a restart", async () => {
    const instance = await testApp.startInstance({ environment: { CATALOG_REFRESH_INTERVAL_MS: "50" } });
    await instance.inject("/areas");

    await publishAreas(buildArea({ id: "lighthouse" }));

    const searchInstance = async () => (await instance.inject("/search?q=lighthouse")).json().areas;
    await expect.poll(searchInstance, { timeout: 10_000 }).toMatchObject([{ id: "lighthouse" }]);
  });

  it("updates the areas of a renamed city", async () => {
    const areas = [buildArea({ id: "temple", cityId: "beijing" })];
    await publishRecords(testApp, { cities: [buildCity({ id: "beijing", name: { en: "Peking" } })], areas });

    await publishRecords(testApp, { cities: [buildCity({ id: "beijing", name: { en: "Beijing" } })] });

    expect((await getJson("/areas/temple")).cityName).toBe("Beijing");
  });

  it("removes the track of a removed spot", async () => {
    await publishAreas(buildArea({ id: "reduced", spots: [buildSpot({ id: "gate" })] }));

    await publishAreas(buildArea({ id: "reduced", spots: [] }));

    expect((await app.inject("/tracks/area.reduced.gate/playback")).statusCode).toBe(404);
  });

  it("withdraws the public URL of a track that becomes paid", async () => {
    const area = buildArea({ id: "repriced", spots: [buildSpot({ id: "crypt" })], freeSpotCount: 1 });
    await publishAreas(area);
    const { mediaUrl } = await getJson("/tracks/area.repriced.crypt/playback");

    await publishAreas({ ...area, freeSpotCount: 0 });

    expect((await app.inject(mediaUrl)).statusCode).toBe(404);
  });

  it("keeps a recording public while another area offers it for free", async () => {
    const spots = [buildSpot({ id: "fountain" })];
    await publishAreas(buildArea({ id: "north", spots }), buildArea({ id: "south", spots }));

    await publishAreas(buildArea({ id: "north", spots, freeSpotCount: 0 }));

    const { mediaUrl } = await getJson("/tracks/area.south.fountain/playback");
    expect((await app.inject(mediaUrl)).statusCode).toBe(200);
  });

  it("keeps only the current free and full packages after concurrent publications", async () => {
    await Promise.all(
      [1, 2, 3].map((visitDurationMin) => publishAreas(buildArea({ id: "contended", visitDurationMin }))),
    );

    expect(await listPackageFiles("contended")).toHaveLength(2);
    expect((await app.inject("/areas/contended/package")).statusCode).toBe(200);
  });

  it("rebuilds an identical package in an emptied data directory", async () => {
    await publishAreas(buildArea({ id: "restored" }));
    const original = await app.inject("/areas/restored/package");
    await fs.rm(dataDirectory, { recursive: true });

    await publishAreas(buildArea({ id: "restored" }));

    expect((await app.inject("/areas/restored/package")).body).toBe(original.body);
  });
});

describe("a failed publication", () => {
  const invalidArea = buildArea({ id: "orphan", cityId: "atlantis" });

  it("names the area and the unknown city", async () => {
    await expect(publishAreas(invalidArea)).rejects.toThrow(
      'Area orphan: cityId must name an imported or a published city, received "atlantis"',
    );
  });

  it("leaves the previous area and its packages in place", async () => {
    await publishAreas(buildArea({ id: "atomic", name: { en: "Before" } }));
    const packageFiles = await listPackageFiles("atomic");

    await expect(publishAreas(buildArea({ id: "atomic", name: { en: "After" } }), invalidArea)).rejects.toThrow(
      "cityId",
    );

    expect((await getJson("/areas/atomic")).name).toBe("Before");
    expect(await listPackageFiles("atomic")).toEqual(packageFiles);
  });

  it("does not expose a paid recording that it would have made free", async () => {
    const spot = buildSpot({ id: "vault" });
    await publishAreas(buildArea({ id: "bank", spots: [spot], freeSpotCount: 0 }));

    await expect(publishAreas(buildArea({ id: "bank", spots: [spot] }), invalidArea)).rejects.toThrow("cityId");

    expect((await app.inject(`/media/public/${spot.track.narrations.en.audioFile}`)).statusCode).toBe(404);
  });
});
