import { afterAll, describe, expect, it } from "vitest";
import { updateCatalogTiles } from "../../src/publishing/routing-tiles/catalog-tiles.ts";
import { publishTiles } from "../../src/publishing/routing-tiles/tile-builder.ts";
import { buildLine, formatGridPoints } from "../support/metric-grid.ts";
import { buildRouteUrl } from "../support/route-requests.ts";
import { createTestApp } from "../support/test-app.ts";

const ROAD_TAGS = { highway: "primary", maxspeed: "60", name: `<Coast> & "Cliff"\u0001 Road` };
const SOURCES = [
  {
    id: "roads/coast",
    kind: "roads",
    lines: [buildLine("0,0 4000,0", ROAD_TAGS), buildLine("4000,0 4000,2000", ROAD_TAGS)],
  },
  {
    id: "areas/park",
    kind: "paths",
    lines: [
      buildLine("900,500 1000,500", { highway: "residential" }),
      buildLine("1000,500 1200,500", { highway: "steps" }),
      buildLine("1000,500 1000,900 1200,900 1200,500"),
      buildLine("1200,500 1300,500"),
      buildLine("1300,500 2300,500", { highway: "pedestrian", oneway: "yes" }),
    ],
  },
];

const { app, database, dataDirectory, getJson, destroyApp } = await createTestApp();
afterAll(destroyApp);
await updateCatalogTiles({ database, dataDirectory }, SOURCES);

function publishRoads(id, lines) {
  return updateCatalogTiles({ database, dataDirectory }, [{ id, kind: "roads", lines }]);
}

async function getErrorCode(url) {
  return (await app.inject(url)).json().code;
}

describe("the Valhalla engine", () => {
  it("drives along roads that share a coordinate", async () => {
    const { path } = await getJson(buildRouteUrl("1000,20 4020,1000"));

    expect(formatGridPoints(path)).toBe("1000,0 4000,0 4000,1000");
  });

  it("measures a route in meters", async () => {
    const { distanceM } = await getJson(buildRouteUrl("1000,0 3000,0"));

    expect(distanceM).toBeCloseTo(2000, -1);
  });

  it("times a walk in seconds, at 4.5 km/h", async () => {
    const { durationSec } = await getJson(buildRouteUrl("1300,500 2300,500", "mode=walk"));

    expect(durationSec).toBeCloseTo(800, -1);
  });

  it.each([
    [false, 400],
    [true, 1200],
  ])("with avoidSteps=%s walks %i m", async (avoidSteps, expectedDistanceM) => {
    const { distanceM } = await getJson(buildRouteUrl("900,500 1300,500", `mode=walk&avoidSteps=${avoidSteps}`));

    expect(distanceM).toBeCloseTo(expectedDistanceM, -1);
  });

  it("ends a drive to an area on a road, not on the area's own street", async () => {
    const { path } = await getJson(buildRouteUrl("3000,0 950,500"));

    expect(formatGridPoints(path)).toBe("3000,0 950,0");
  });

  it.each([
    ["a destination 5 km from any road", "0,0 2000,-5000", "mode=drive"],
    ["ends that are nearer to each other than to a road", "2000,-1000 2300,-1000", "mode=drive"],
    ["a walk against a one-way path", "2200,500 1500,500", "mode=walk"],
    ["a walk of 1,000 km", "0,0 1000000,0", "mode=walk"],
  ])("does not cover %s", async (_, ends, parameters) => {
    expect(await getErrorCode(buildRouteUrl(ends, parameters))).toBe("route_not_covered");
  });
});

describe("the catalog's tiles", () => {
  it("are not rebuilt for the same lines", async () => {
    expect(await updateCatalogTiles({ database, dataDirectory }, SOURCES)).toBe("unchanged");
  });

  it("extend a running server's network with a new source", async () => {
    await getJson(buildRouteUrl("0,0 3000,0"));

    await publishRoads("roads/valley", [buildLine("4000,2000 4000,9000", ROAD_TAGS)]);

    expect((await getJson(buildRouteUrl("3000,0 4000,9000"))).distanceM).toBeCloseTo(10_000, -2);
  });

  it("lose a removed source", async () => {
    await publishRoads("roads/island", [buildLine("0,-20000 3000,-20000", ROAD_TAGS)]);
    await getJson(buildRouteUrl("0,-20000 3000,-20000"));

    await publishRoads("roads/island", []);

    expect(await getErrorCode(buildRouteUrl("0,-20000 3000,-20000"))).toBe("route_not_covered");
  });

  it("still serve after a failed build", async () => {
    const input = { name: "catalog", contentHashes: ["invalid"], writeOsmFile: () => Promise.resolve("missing.osm") };

    await expect(publishTiles({ database, dataDirectory }, input)).rejects.toThrow("Cannot build routing tiles");

    expect((await app.inject(buildRouteUrl("0,0 3000,0"))).statusCode).toBe(200);
  });
});
