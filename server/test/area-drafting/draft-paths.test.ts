import { describe, expect, it } from "vitest";
import { convertToPosition } from "../../src/geo/coordinates.ts";
import { draftPark } from "../support/draft-builders.ts";
import { buildLine, buildPoint, buildRectangle, formatGridPoints } from "../support/metric-grid.ts";

const PLAZA = buildRectangle([400, 400, 600, 600], { highway: "pedestrian", area: "yes" });

function draftPaths(features) {
  return draftPark(features).paths.map((line) => formatGridPoints(line.geometry.coordinates.map(convertToPosition)));
}

describe("a draft's paths", () => {
  it("end one node beyond the boundary", () => {
    const paths = draftPaths([buildLine("-200,10 -100,10 100,10 200,10")]);

    expect(paths).toEqual(["-100,10 100,10 200,10"]);
  });

  it("include a street along which the boundary runs", () => {
    const paths = draftPaths([buildLine("100,-1 200,-1", { highway: "residential" })]);

    expect(paths).toEqual(["100,-1 200,-1"]);
  });

  it("omit a private way", () => {
    expect(draftPaths([buildLine("10,10 90,10", { highway: "footway", access: "private" })])).toEqual([]);
  });

  it("are cut at a closed barrier", () => {
    const barrier = buildPoint(300, 10, { barrier: "gate", access: "no" });

    const paths = draftPaths([buildLine("100,10 200,10 300,10 400,10 500,10"), barrier]);

    expect(paths).toEqual(["100,10 200,10", "400,10 500,10"]);
  });

  it("drop the oneway tag of a street", () => {
    const { paths } = draftPark([buildLine("10,10 90,10", { highway: "residential", oneway: "yes" })]);

    expect(paths[0].properties).toEqual({ highway: "residential" });
  });

  it("reverse a footway with oneway=-1", () => {
    expect(draftPaths([buildLine("10,10 90,10", { highway: "footway", oneway: "-1" })])).toEqual(["90,10 10,10"]);
  });

  it("cross a pedestrian area from each way that joins it", () => {
    const paths = draftPaths([PLAZA, buildLine("300,300 400,400"), buildLine("600,600 700,700")]);

    expect(paths).toEqual(expect.arrayContaining(["400,400 500,500", "600,600 500,500"]));
  });

  it("do not cross the inside of a closed footway", () => {
    expect(draftPaths([buildRectangle([400, 400, 600, 600], { highway: "footway" })])).toEqual([]);
  });
});
