import { bbox } from "@turf/bbox";
import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { convertToCoordinate } from "../../src/geo/coordinates.ts";
import { convertOsmFeatures } from "../../src/publishing/map-rendering/osm-map-features.ts";
import {
  buildBoundary,
  buildLine,
  buildPoint,
  buildPolygon,
  buildPosition,
  buildRing,
} from "../support/map-builders.ts";
import { renderTestMap } from "../support/test-map.ts";

const INSIDE_RING = buildRing(100, 100, 200, 200);
const OUTSIDE_RING = buildRing(-200, 100, -100, 200);

function convertFeatures(...osmFeatures) {
  return convertOsmFeatures(osmFeatures, buildBoundary()).features;
}

function listKinds(features) {
  return features.map(({ properties }) => properties.kind);
}

describe("kinds", () => {
  it.each([
    [{ natural: "water" }, ["water"]],
    [{ leisure: "park", natural: "wood" }, ["forest"]],
    [{ man_made: "pier" }, ["land"]],
    [{ highway: "pedestrian", area: "yes" }, ["plaza"]],
    [{ highway: "pedestrian" }, []],
    [{ building: "yes" }, ["building"]],
    [{ building: "church", amenity: "place_of_worship" }, ["landmark"]],
    [{ building: "no" }, []],
    [{ building: "yes", location: "underground" }, []],
    [{ tourism: "attraction" }, []],
  ])("converts a polygon tagged %j to %j", (tags, expectedKinds) => {
    expect(listKinds(convertFeatures(buildPolygon(tags, INSIDE_RING)))).toEqual(expectedKinds);
  });

  it.each([
    [{ highway: "primary" }, ["road"]],
    [{ highway: "primary", tunnel: "yes" }, []],
    [{ highway: "footway", footway: "sidewalk" }, []],
    [{ highway: "proposed" }, []],
    [{ highway: "steps", barrier: "city_wall" }, ["city-wall"]],
    [{ natural: "ridge" }, ["ridge"]],
    [{ natural: "coastline" }, ["sea"]],
    [{ building: "yes" }, []],
  ])("converts a line tagged %j to %j", (tags, expectedKinds) => {
    expect(listKinds(convertFeatures(buildLine("-500,500 1500,500", tags)))).toEqual(expectedKinds);
  });

  it.each([
    [{ natural: "tree" }, ["tree"]],
    [{ natural: "peak", ele: "888" }, ["peak"]],
    [{ natural: "peak", ele: "43.2" }, []],
    [{ amenity: "bench" }, []],
  ])("converts a point tagged %j to %j", (tags, expectedKinds) => {
    expect(listKinds(convertFeatures(buildPoint(500, 500, tags)))).toEqual(expectedKinds);
  });
});

describe("clipping", () => {
  it("cuts a large polygon just beyond the overlay's bounds", () => {
    const [forest] = convertFeatures(buildPolygon({ natural: "wood" }, buildRing(-9000, -9000, 9000, 9000)));

    expect(bbox(forest)).toEqual([9.994868, 59.997434, 10.023119, 60.01156]);
  });

  it("shows no shallows along the cut of a lake, even around a small area", async () => {
    const lake = buildPolygon({ natural: "water" }, buildRing(-9000, -9000, 9000, 9000));
    const { features } = convertOsmFeatures([lake], buildBoundary(100));

    const map = await renderTestMap({ features, sideM: 100 });

    expect(map.getColor(-24.9, 50)).toEqual(map.getColor(-15, 50));
  });

  it("omits a polygon beyond the overlay", () => {
    expect(convertFeatures(buildPolygon({ building: "yes" }, buildRing(5000, 0, 5100, 100)))).toEqual([]);
  });

  it("keeps a courtyard", () => {
    const [building] = convertFeatures(buildPolygon({ building: "yes" }, INSIDE_RING, buildRing(140, 140, 160, 160)));

    expect(building.geometry.coordinates).toHaveLength(2);
  });

  it.each([
    [2000, ["peak"]],
    [4000, []],
  ])("converts a peak %i m to the east to %j", (eastM, expectedKinds) => {
    expect(listKinds(convertFeatures(buildPoint(eastM, 500, { natural: "peak" })))).toEqual(expectedKinds);
  });

  it("omits a tree outside the boundary", () => {
    expect(convertFeatures(buildPoint(-50, 500, { natural: "tree" }))).toEqual([]);
  });
});

describe("buildings", () => {
  it.each([
    [{ historic: "yes" }, ["building"]],
    [{ tourism: "museum", wikidata: "Q1" }, ["landmark"]],
  ])("converts a building outside the boundary tagged %j to %j", (tags, expectedKinds) => {
    expect(listKinds(convertFeatures(buildPolygon({ building: "yes", ...tags }, OUTSIDE_RING)))).toEqual(expectedKinds);
  });

  it("removes detail smaller than a pixel from a building outside the boundary", () => {
    const ring = OUTSIDE_RING.toSpliced(1, 0, convertToCoordinate(buildPosition(-150, 100.3)));

    const [building] = convertFeatures(buildPolygon({ building: "yes" }, ring));

    expect(building.geometry.coordinates[0]).toHaveLength(5);
  });

  it("converts a small watchtower to a symbol", () => {
    const tower = buildPolygon({ building: "tower", "tower:type": "defensive" }, buildRing(100, 100, 110, 110));

    expect(convertFeatures(tower)).toMatchObject([{ properties: { kind: "tower" }, geometry: { type: "Point" } }]);
  });

  it.each([
    [{}, "terrace"],
    [{ covered: "yes" }, "building"],
  ])("converts a landmark's neighbor with paths tagged %j to a %s", (tags, expectedKind) => {
    const points = range(110, 170, 5).map((x) => `${x},150`);
    const path = buildLine(points.join(" "), { highway: "footway", ...tags });
    const hall = buildPolygon({ building: "yes", historic: "palace" }, buildRing(100, 200, 200, 250));

    const features = convertFeatures(path, hall, buildPolygon({ building: "yes" }, INSIDE_RING));

    expect(listKinds(features)).toEqual(["road", "landmark", expectedKind]);
  });

  it.each([
    ["#FB994D", "gold"],
    ["Blue", "blue"],
    ["firebrick", undefined],
    ["not a color", undefined],
  ])("converts the roof color %s to %s", (color, expectedRoof) => {
    const [building] = convertFeatures(buildPolygon({ building: "yes", "roof:colour": color }, INSIDE_RING));

    expect(building.properties.roof).toBe(expectedRoof);
  });

  it("gives the prevalent roof color to untagged buildings inside the boundary", () => {
    const features = convertFeatures(
      buildPolygon({ building: "yes", "roof:colour": "gold" }, INSIDE_RING),
      buildPolygon({ building: "yes" }, buildRing(300, 100, 400, 200)),
      buildPolygon({ building: "yes" }, OUTSIDE_RING),
    );

    expect(features.map(({ properties }) => properties.roof)).toEqual(["gold", "gold", undefined]);
  });
});
