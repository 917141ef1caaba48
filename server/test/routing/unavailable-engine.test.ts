import { afterAll, describe, expect, it, vi } from "vitest";
import { updateCatalogTiles } from "../../src/publishing/routing-tiles/catalog-tiles.ts";
import { buildLine } from "../support/metric-grid.ts";
import { buildRouteUrl } from "../support/route-requests.ts";
import { createTestApp } from "../support/test-app.ts";

vi.mock("@valhallajs/valhallajs", () => {
  throw new Error("Unsupported platform");
});

const { app, database, dataDirectory, destroyApp } = await createTestApp();
afterAll(destroyApp);

describe("where Valhalla cannot load", () => {
  it("a tile update succeeds without tiles", async () => {
    const sources = [{ id: "areas/park", kind: "paths", lines: [buildLine("0,0 900,0")] }];

    expect(await updateCatalogTiles({ database, dataDirectory }, sources)).toBe("unavailable");
  });

  it("GET /route answers routing_unavailable", async () => {
    const response = await app.inject(buildRouteUrl("0,0 900,0"));

    expect(response.json().code).toBe("routing_unavailable");
  });
});
