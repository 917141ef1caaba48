import fs from "node:fs/promises";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { getDistanceToPathM, interpolatePosition, listSegments } from "../../src/geo/segments.ts";
import { draftArea } from "../../src/publishing/area-drafting/draft-area.ts";
import { formatDraftReport } from "../../src/publishing/area-drafting/draft-report.ts";
import { importCatalog } from "../../src/publishing/catalog-import/import-catalog.ts";
import { getRealExtractPath, REAL_AREAS } from "../support/real-data.ts";
import { buildCity, publishRecords } from "../support/record-builders.ts";
import { createTestApp } from "../support/test-app.ts";

const RECORDING_PATH = path.join(import.meta.dirname, "../fixtures/aac-3s.m4a");
const ON_PATH_TOLERANCE_M = 0.05;

const testApp = await createTestApp();
afterAll(testApp.destroyApp);

const resultsById = new Map();

function getOptions(id, overrides) {
  return { outputDirectory: path.join(testApp.dataDirectory, "drafts", id), maxSpotCount: 20, ...overrides };
}

/** Does what an author does: drafts the area, supplies the narration that the report lists, and imports it. */
async function publishDraft({ id, extractName, osmId }) {
  const options = getOptions(id, { osmId, cityId: "city" });
  const report = formatDraftReport(await draftArea(getRealExtractPath(extractName), options));
  for (const transcriptName of report.match(/narration\/\S+/g)) {
    const transcriptPath = path.join(options.outputDirectory, transcriptName);
    await fs.cp(RECORDING_PATH, transcriptPath.replace(/txt$/, "m4a"));
    await fs.writeFile(transcriptPath, "Welcome.");
  }
  const { warnings } = await importCatalog(testApp, options.outputDirectory);
  return { report, warnings };
}

beforeAll(async () => {
  await publishRecords(testApp, { cities: [buildCity({ id: "city" })] });
  for (const area of REAL_AREAS) resultsById.set(area.id, await publishDraft(area));
});

/** Returns the midpoints of the segments of `routes` that lie on none of the area's matching ways. */
async function findStrayPoints(area, routes, isWayAllowed) {
  const { nodes, ways } = await testApp.getJson(area.pathNetworkUrl);
  const edges = ways
    .filter(isWayAllowed)
    .flatMap((way) => listSegments(way.nodeIndexes.map((index) => ({ lat: nodes[index][0], lng: nodes[index][1] }))));
  const isOnEdge = (point, { start, end }) =>
    Math.abs(point.lat - start.lat) <= Math.abs(end.lat - start.lat) + 1e-6 &&
    getDistanceToPathM(point, [start, end]) <= ON_PATH_TOLERANCE_M;

  return routes
    .flatMap((route) => listSegments(route.path))
    .map((segment) => interpolatePosition(segment, 0.5))
    .filter((point) => !edges.some((edge) => isOnEdge(point, edge)));
}

describe.each(REAL_AREAS)("the published draft of $id", ({ id }) => {
  const getArea = () => testApp.getJson(`/areas/${id}`);

  it("has routes for highlights, families and friends", async () => {
    const { routes } = await getArea();

    expect(routes.map((route) => route.audience)).toEqual(expect.arrayContaining(["general", "family", "friends"]));
  });

  it("has a family route shorter than the highlights, and a friends route longer", async () => {
    const routes = (await getArea()).routes.filter((route) => route.audience !== "senior");

    routes.sort((first, second) => first.distanceM - second.distanceM);

    expect(routes.map((route) => route.audience)).toEqual(["family", "general", "friends"]);
  });

  it("has routes that follow its paths", async () => {
    const area = await getArea();

    expect(await findStrayPoints(area, area.routes, () => true)).toEqual([]);
  });

  it("has routes that pass within two thirds of each trigger radius", async () => {
    const { routes, spots } = await getArea();

    const missedSpots = routes.flatMap((route) =>
      spots
        .filter((spot) => route.spotIds.includes(spot.id))
        .filter((spot) => getDistanceToPathM(spot, route.path) > (spot.triggerRadiusM * 2) / 3),
    );

    expect(missedSpots).toEqual([]);
  });

  it("has entrances, exits and toilets", async () => {
    const { facilities } = await getArea();

    expect(facilities.map(({ kind }) => kind)).toEqual(expect.arrayContaining(["entrance", "exit", "toilet"]));
  });

  it("gets no validation warning", () => {
    expect(resultsById.get(id).warnings).toEqual([]);
  });
});

describe("senior routes", () => {
  it.each(REAL_AREAS.filter(({ id }) => id !== "badaling"))("use no steps in $id", async ({ id }) => {
    const area = await testApp.getJson(`/areas/${id}`);
    const route = area.routes.find(({ audience }) => audience === "senior");

    expect(await findStrayPoints(area, [route], (way) => !way.hasSteps)).toEqual([]);
  });

  it("are reported as impossible on Badaling's wall", () => {
    expect(resultsById.get("badaling").report).toContain("No senior route");
  });
});

describe("the draft of an area without mapped sights", () => {
  it.each([
    { id: "oceanographic-museum", extractName: "monaco", osmId: "way/23715051" },
    { id: "japanese-garden", extractName: "monaco", osmId: "way/157719658" },
  ])("publishes $id without a warning", async (area) => {
    expect(await publishDraft(area)).toMatchObject({ warnings: [] });
  });
});

describe("a draft's boundary", () => {
  it("can come from a GeoJSON file", async () => {
    const boundaryFile = path.join(testApp.dataDirectory, "rock.geojson");
    const ring = "[[7.418,43.7325],[7.421,43.7285],[7.429,43.7305],[7.427,43.7335],[7.418,43.7325]]";
    await fs.writeFile(boundaryFile, `{"type":"Polygon","coordinates":[${ring}]}`);

    const { spots } = await draftArea(getRealExtractPath("monaco"), getOptions("rock", { boundaryFile }));

    expect(spots[0].id).toBe("princes-palace-of-monaco");
  });

  it("must not reach far beyond the extract", async () => {
    const drafting = draftArea(getRealExtractPath("bristol"), getOptions("ashton-court", { osmId: "way/23352525" }));

    await expect(drafting).rejects.toThrow("The extract covers 13% of the boundary");
  });

  it("must be in the extract", async () => {
    const drafting = draftArea(getRealExtractPath("monaco"), getOptions("absent", { osmId: "way/24824550" }));

    await expect(drafting).rejects.toThrow("--osm-id way/24824550 is not a complete, closed outline");
  });
});
