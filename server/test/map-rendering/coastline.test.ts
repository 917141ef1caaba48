import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { convertCoastlines } from "../../src/publishing/map-rendering/coastline.ts";

const BOX = [0, 0, 10, 10];

/** Parses "x,y x,y ...". */
function parseLine(text) {
  return text.split(" ").map((pair) => pair.split(",").map(Number));
}

function classifyPositions(features, ...positions) {
  return positions.map((position) => {
    const kinds = features
      .filter((feature) => booleanPointInPolygon(position, feature))
      .map(({ properties }) => properties.kind);
    return kinds.includes("sea") && !kinds.includes("land") ? "sea" : "land";
  });
}

it("puts the sea on the right of a coastline in any direction", () => {
  return fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), (degrees) => {
      const [x, y] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
      const coastline = [-20, 20].map((distance) => [5 + distance * x, 5 + distance * y]);

      const features = convertCoastlines([coastline], BOX, []);

      expect(classifyPositions(features, [5 + 4.9 * y, 5 - 4.9 * x], [5 - y, 5 + x])).toEqual(["sea", "land"]);
    }),
    { seed: 1, examples: [[0], [45], [90], [135], [225], [315]] },
  );
});

it("joins ways that arrive out of order", () => {
  const coastlines = ["5,8 7,5", "7,5 12,5", "-2,5 3,5 5,8"].map(parseLine);

  const features = convertCoastlines(coastlines, BOX, []);

  expect(classifyPositions(features, [5, 7], [9, 1], [6, 9])).toEqual(["sea", "sea", "land"]);
});

it("fills a strait between two coasts", () => {
  const features = convertCoastlines(["3,-1 3,11", "7,11 7,-1"].map(parseLine), BOX, []);

  expect(classifyPositions(features, [1, 5], [5, 5], [9, 5])).toEqual(["land", "sea", "land"]);
});

it("puts a sea on each side of an isthmus", () => {
  const features = convertCoastlines(["3,11 3,-1", "7,-1 7,11"].map(parseLine), BOX, []);

  expect(classifyPositions(features, [1, 5], [5, 5], [9, 5])).toEqual(["sea", "land", "sea"]);
});

it("surrounds an inhabited island with sea", () => {
  const features = convertCoastlines([parseLine("4,4 6,4 6,6 4,6 4,4")], BOX, [[5, 5]]);

  expect(classifyPositions(features, [5, 5], [1, 1])).toEqual(["land", "sea"]);
});

it("keeps the part of an island that lies inside the box", () => {
  const features = convertCoastlines([parseLine("8,4 12,4 12,6 8,6 8,4")], BOX, []);

  expect(classifyPositions(features, [9, 5], [1, 1], [9, 9])).toEqual(["land", "sea", "sea"]);
});

it("continues a coastline that ends inside the box to the nearest side", () => {
  const features = convertCoastlines([parseLine("-1,5 8,5")], BOX, []);

  expect(classifyPositions(features, [9, 4], [9, 6])).toEqual(["sea", "land"]);
});

it("discards the sea of a coastline fragment that would cover the known land", () => {
  const features = convertCoastlines([parseLine("4,11 5,9")], BOX, [[5, 5]]);

  expect(features).toEqual([]);
});

it("creates no sea for a coastline outside the box", () => {
  const features = convertCoastlines([parseLine("20,0 20,10")], BOX, []);

  expect(features).toEqual([]);
});
