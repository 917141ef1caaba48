import fs from "node:fs";
import path from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { listTileSets } from "../../src/modules/routing/repository.ts";
import { getTileDirectory } from "../../src/modules/routing/valhalla.ts";
import { updateCatalogTiles } from "../../src/publishing/routing-tiles/catalog-tiles.ts";
import { createTestApp } from "../support/test-app.ts";

const LAT = 45.1;

/** Cells meet at longitudes 8 and 12. */
function buildRoad(id, longitudes, highway = "primary") {
  const geometry = { type: "LineString", coordinates: longitudes.map((lng) => [lng, LAT]) };
  return { id, kind: "roads", lines: [{ type: "Feature", properties: { highway }, geometry }] };
}

async function createRoadFixture(...initialRoads) {
  const { app, database, dataDirectory, destroyApp } = await createTestApp();
  onTestFinished(destroyApp);
  const publishRoads = (...roads) => updateCatalogTiles({ database, dataDirectory }, roads);
  await publishRoads(...initialRoads);

  async function getRouteStatus(fromLng, toLng) {
    return (await app.inject(`/route?from=${LAT},${fromLng}&to=${LAT},${toLng}&mode=drive`)).statusCode;
  }

  async function getServedDirectory() {
    const [tileSet] = await listTileSets(database);
    return getTileDirectory(dataDirectory, tileSet);
  }

  return { publishRoads, getRouteStatus, getServedDirectory };
}

function listTileInodes(directory) {
  return new Set(fs.globSync(path.join(directory, "**/*.gph")).map((tilePath) => fs.statSync(tilePath).ino));
}

it("routes along a road in a cell that did not change", async () => {
  const { publishRoads, getRouteStatus } = await createRoadFixture(buildRoad("west", [7.1, 7.15]));

  await publishRoads(buildRoad("east", [13.1, 13.15]));

  expect(await getRouteStatus(7.1, 7.15)).toBe(200);
  expect(await getRouteStatus(13.1, 13.15)).toBe(200);
});

it("reuses the tile file of a cell that did not change", async () => {
  const { publishRoads, getServedDirectory } = await createRoadFixture(buildRoad("west", [7.1, 7.15], "residential"));
  const previousInodes = listTileInodes(await getServedDirectory());

  await publishRoads(buildRoad("east", [13.1, 13.15]));

  expect(listTileInodes(await getServedDirectory()).intersection(previousInodes).size).toBe(1);
});

it("routes from a new road across a cell border, onto a road that only the border road connects to it", async () => {
  const initialRoads = [buildRoad("border", [7.95, 8.05]), buildRoad("east", [8.05, 8.1], "residential")];
  const { publishRoads, getRouteStatus } = await createRoadFixture(...initialRoads);

  await publishRoads(buildRoad("west", [7.9, 7.95], "secondary"));

  expect(await getRouteStatus(7.9, 8.1)).toBe(200);
  expect(await getRouteStatus(8.1, 7.9)).toBe(200);
});

it("drops the tiles of a cell whose only road was removed", async () => {
  const initialRoads = [buildRoad("west", [7.1, 7.15]), buildRoad("east", [13.1, 13.15])];
  const { publishRoads, getRouteStatus } = await createRoadFixture(...initialRoads);

  await publishRoads({ id: "east", kind: "roads", lines: [] });

  expect(await getRouteStatus(7.1, 7.15)).toBe(200);
  expect(await getRouteStatus(13.1, 13.15)).toBe(422);
});

it("rebuilds every cell when the previous tiles are missing", async () => {
  const { publishRoads, getRouteStatus, getServedDirectory } = await createRoadFixture(buildRoad("west", [7.1, 7.15]));
  fs.rmSync(await getServedDirectory(), { recursive: true });

  await publishRoads(buildRoad("east", [13.1, 13.15]));

  expect(await getRouteStatus(7.1, 7.15)).toBe(200);
});
