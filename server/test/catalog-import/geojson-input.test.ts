import { describe, expect, it } from "vitest";
import { readBoundaryFile, readLineFile } from "../../src/publishing/catalog-files/geojson-file.ts";
import { buildCollection } from "../support/catalog-file-builders.ts";
import { buildLine, buildPoint } from "../support/metric-grid.ts";
import { writeFile } from "../support/temporary-files.ts";

const RING = JSON.parse("[[7, 45], [8, 45], [8, 46], [7, 45]]");
const POLYGON = { type: "Polygon", coordinates: [RING] };
const FEATURE = { type: "Feature", properties: null, geometry: POLYGON };

describe("readBoundaryFile", () => {
  it.each([
    ["a bare geometry", POLYGON],
    ["a Feature", FEATURE],
    ["a FeatureCollection", buildCollection(FEATURE)],
    ["a MultiPolygon of one part", { type: "MultiPolygon", coordinates: [[RING]] }],
    ["an unclosed ring", { ...POLYGON, coordinates: [RING.slice(0, 3)] }],
    ["altitudes", { ...POLYGON, coordinates: [RING.map((coordinate) => [...coordinate, 900])] }],
    ["quoted numbers", { ...POLYGON, coordinates: [RING.map((coordinate) => coordinate.map(String))] }],
    ["other letter case", { Type: "polygon", Coordinates: [RING] }],
    ["a byte-order mark", `\uFEFF${JSON.stringify(POLYGON)}`],
  ])("reads %s", async (_, content) => {
    expect(await readBoundaryFile(writeFile("boundary.geojson", content))).toEqual(POLYGON);
  });

  it.each([
    ["two polygons", buildCollection(FEATURE, FEATURE), "must hold exactly one Polygon, received 2"],
    ["truncated JSON", '{"type": "Polygon"', "invalid JSON"],
    ["latitude first", { ...POLYGON, coordinates: [[[39.9, 116.4], ...RING]] }, "has latitude and longitude swapped"],
    ["projected meters", { ...POLYGON, coordinates: [[[826000, 5424000], ...RING]] }, "must be between -180 and 180"],
  ])("refuses %s", async (_, content, expectedMessage) => {
    await expect(readBoundaryFile(writeFile("boundary.geojson", content))).rejects.toThrow(expectedMessage);
  });
});

describe("readLineFile", () => {
  it("converts properties to OSM-style tags", async () => {
    const line = buildLine("0,0 10,0", {
      " Highway": "Steps ",
      oneway: true,
      maxspeed: 30,
      name: "Rue Basse",
      ref: null,
    });

    const [{ properties }] = await readLineFile(writeFile("paths.geojson", line));

    expect(properties).toEqual({ highway: "steps", oneway: "yes", maxspeed: "30", name: "Rue Basse" });
  });

  it.each([
    [{ highway: "stairs" }, "features[0].properties.highway must be an OpenStreetMap value"],
    [
      { highway: "path", oneway: "north" },
      'features[0].properties.oneway must be one of yes, no, -1, received "north"',
    ],
  ])("refuses the unknown value in %j", async (tags, expectedProblem) => {
    await expect(readLineFile(writeFile("paths.geojson", buildLine("0,0 10,0", tags)))).rejects.toThrow(
      expectedProblem,
    );
  });

  it("splits a MultiLineString into lines", async () => {
    const feature = { ...buildLine("0,0 10,0"), geometry: { type: "MultiLineString", coordinates: [RING, RING] } };

    const lines = await readLineFile(writeFile("paths.geojson", feature));

    expect(lines.map((line) => line.geometry.type)).toEqual(["LineString", "LineString"]);
  });

  it("names each feature that is not a highway line", async () => {
    const filePath = writeFile("paths.geojson", buildCollection(buildPoint(0, 0, {}), buildLine("0,0 10,0", {})));

    await expect(readLineFile(filePath)).rejects.toMatchObject({
      problems: [
        'features[0].geometry.type must be LineString, received "Point"',
        "features[1].properties.highway is required",
      ],
    });
  });
});
