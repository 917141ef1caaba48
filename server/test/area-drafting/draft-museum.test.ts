import { describe, expect, it } from "vitest";
import { buildMapFeatures } from "../../src/publishing/area-drafting/draft-map-features.ts";
import { AVENUE, buildSight, draftPark, listIds } from "../support/draft-builders.ts";
import { buildPoint, buildRectangle, formatGridPoints } from "../support/metric-grid.ts";

const MUSEUM_TAGS = { name: "Town Museum", tourism: "museum", building: "yes" };
const BUST = buildSight(200, 900, "Bust", { tourism: "artwork" });

function draftMuseum(features) {
  return draftPark(features, { tags: MUSEUM_TAGS });
}

describe("a museum's draft", () => {
  it("keeps neighboring exhibits at their positions, far from any path", () => {
    const { spots } = draftMuseum([AVENUE, BUST, buildSight(205, 900, "Loom", { exhibit: "technology" })]);

    expect(formatGridPoints(spots)).toBe("205,900 200,900");
  });

  it("proposes a named room", () => {
    const room = buildRectangle([100, 100, 120, 120], { indoor: "room", name: "Egyptian Gallery" });

    expect(listIds(draftMuseum([room]).spots)).toEqual(["egyptian-gallery"]);
  });

  it("has the museum as its spot when no exhibit is mapped", () => {
    expect(listIds(draftMuseum([]).spots)).toEqual(["town-museum"]);
  });

  it("has no paths or routes", () => {
    expect(draftMuseum([AVENUE, BUST])).toMatchObject({ paths: [], routes: [] });
  });

  it("lists a door that no path reaches", () => {
    const { facilities } = draftMuseum([AVENUE, buildPoint(500, 0, { entrance: "main" })]);

    expect(formatGridPoints(facilities)).toBe("500,0");
  });

  it("draws a floor and an outer wall instead of a roof", () => {
    const building = { ...buildRectangle([0, 0, 1000, 1000], MUSEUM_TAGS), id: "way/1" };

    const features = buildMapFeatures(draftMuseum([building]), [building]);

    const ringCounts = features.map(({ properties, geometry }) => [properties.kind, geometry.coordinates.length]);
    expect(ringCounts).toEqual([
      ["plaza", 1],
      ["landmark", 2],
    ]);
  });
});
