import { afterAll, describe, expect, it, vi } from "vitest";
import { buildPosition } from "../support/metric-grid.ts";
import { buildArea, publishRecords } from "../support/record-builders.ts";
import { buildRouteUrl } from "../support/route-requests.ts";
import { createTestApp } from "../support/test-app.ts";

const straightLineEngine = {
  findRoute: ({ from, to }) => Promise.resolve({ distanceM: 1200, durationSec: 90, path: [from, to] }),
};

const testApp = await createTestApp({ routingEngine: straightLineEngine });
const { app, getJson, startInstance } = testApp;
afterAll(testApp.destroyApp);

await publishRecords(testApp, {
  areas: [
    buildArea({ id: "east", center: buildPosition(15_000, 500) }),
    buildArea({ id: "remote", center: buildPosition(10_000, 9000) }),
    buildArea({ id: "west", center: buildPosition(5000, -500) }),
  ],
});

/** Sends 70 requests to an engine that answers none of them until the first has been refused. */
async function saturateEngine() {
  const pendingRoute = Promise.withResolvers();
  const findRoute = vi.fn(() => pendingRoute.promise);
  const instance = await startInstance({ routingEngine: { findRoute } });
  const responses = Array.from({ length: 70 }, async () => instance.inject(buildRouteUrl("0,0 900,0")));

  const firstResponse = await Promise.race(responses);
  const runningCount = findRoute.mock.calls.length;
  pendingRoute.resolve(null);
  await Promise.all(responses);
  return { firstResponse, runningCount };
}

describe("GET /route", () => {
  it("returns the engine's distance, duration and path", async () => {
    const directions = await getJson("/route?from=1.5,-2&to=3,4&mode=walk");

    expect(directions).toEqual({
      distanceM: 1200,
      durationSec: 90,
      path: [
        { lat: 1.5, lng: -2 },
        { lat: 3, lng: 4 },
      ],
      areas: [],
    });
  });

  it("lists the areas along a drive in driving order", async () => {
    const { areas } = await getJson(buildRouteUrl("0,0 20000,0"));

    expect(areas.map((area) => area.id)).toEqual(["west", "east"]);
  });

  it("lists no areas along a walk", async () => {
    const { areas } = await getJson(buildRouteUrl("0,0 20000,0", "mode=walk"));

    expect(areas).toEqual([]);
  });

  it.each([
    "from=&to=1,2",
    "from=,&to=1,2",
    "from=%20,2&to=1,2",
    "from=91,0&to=1,2",
    "from=1,2,3&to=1,2",
    "from=1,2",
    "from=1,2&to=1,2&mode=fly",
    "from=1,2&to=1,2&avoidSteps=maybe",
  ])("refuses ?%s", async (query) => {
    const response = await app.inject(`/route?${query}`);

    expect(response.json().code).toBe("invalid_request");
  });

  it("runs two routes at a time", async () => {
    const { runningCount } = await saturateEngine();

    expect(runningCount).toBe(2);
  });

  it("refuses a request when the queue is full", async () => {
    const { firstResponse } = await saturateEngine();

    expect(firstResponse.json().code).toBe("routing_unavailable");
  });
});
