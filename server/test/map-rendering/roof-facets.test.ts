import { expect, it } from "vitest";
import { getSignedArea } from "../../src/publishing/map-rendering/plane-geometry.ts";
import { createRoofFacets } from "../../src/publishing/map-rendering/symbols/roof-facets.ts";

const RECTANGLE = [
  [0, 0],
  [100, 0],
  [100, 40],
  [0, 40],
  [0, 0],
];

function listRoundedAreas(facets) {
  return facets.map(({ outline }) => Math.round(Math.abs(getSignedArea(outline)) / 50) * 50);
}

it("covers a rectangle with two slopes and two hips", () => {
  const facets = createRoofFacets([RECTANGLE], 100);

  expect(listRoundedAreas(facets)).toEqual([1600, 400, 1600, 400]);
});

it("leaves a flat top beyond maxDepth", () => {
  const facets = createRoofFacets([RECTANGLE], 10);

  expect(listRoundedAreas(facets)).toEqual([900, 300, 900, 300]);
});
