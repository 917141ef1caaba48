import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getCircleBoxes } from "../../src/geo/bounds.ts";
import { getDistanceM } from "../../src/geo/distance.ts";
import { getDistanceToPathM } from "../../src/geo/segments.ts";
import { SpatialIndex } from "../../src/geo/spatial-index.ts";
import { buildPosition, ORIGIN } from "../support/metric-grid.ts";

function createDegreesArbitrary(limit) {
  return fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
}

const anyPosition = fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) });
const anyOffsetM = fc.integer({ min: -20_000, max: 20_000 });
const anyLocalPosition = fc.tuple(anyOffsetM, anyOffsetM).map(([x, y]) => buildPosition(x, y));

describe("getDistanceM", () => {
  it.each([
    ["one degree of latitude", { lat: 0, lng: 0 }, { lat: 1, lng: 0 }, 111_195],
    ["one degree across the antimeridian", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
    ["antipodes", { lat: 45, lng: 0 }, { lat: -45, lng: 180 }, 20_015_087],
  ])("measures %s", (_, from, to, expectedDistanceM) => {
    expect(Math.round(getDistanceM(from, to))).toBe(expectedDistanceM);
  });
});

describe("getDistanceToPathM", () => {
  it.each([
    ["beside a segment", buildPosition(500, 30), 30],
    ["beyond its end", buildPosition(1040, 30), 50],
  ])("measures a position %s", (_, position, expectedDistanceM) => {
    const path = [ORIGIN, buildPosition(1000, 0)];

    expect(Math.round(getDistanceToPathM(position, path))).toBe(expectedDistanceM);
  });
});

describe("getCircleBoxes", () => {
  it("covers every position of the circle", async () => {
    const property = fc.asyncProperty(anyPosition, anyPosition, async (center, { lat, lng }) => {
      const boxes = getCircleBoxes(center, getDistanceM(center, { lat, lng }) + 1);

      expect(boxes.some((box) => box.swLat <= lat && lat <= box.neLat && box.swLng <= lng && lng <= box.neLng)).toBe(
        true,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe("SpatialIndex.findAlongPath", () => {
  it("finds the same items as a full scan", async () => {
    const anyPath = fc.array(anyLocalPosition, { minLength: 2 });
    const property = fc.asyncProperty(
      fc.array(anyLocalPosition, { minLength: 30 }),
      anyPath,
      async (positions, path) => {
        const index = new SpatialIndex(positions, (center) => ({ center, radiusM: 2000 }));
        const expectedPositions = positions.filter((position) => getDistanceToPathM(position, path) < 2500);

        expect(new Set(index.findAlongPath(path, 500))).toEqual(new Set(expectedPositions));
      },
    );

    await fc.assert(property, { seed: 1 });
  });

  it("follows a path across the antimeridian", () => {
    const index = new SpatialIndex([-179.95, 0, 179.95], (lng) => ({ center: { lat: 0, lng }, radiusM: 100 }));
    const path = [179.9, -179.9].map((lng) => ({ lat: 0, lng }));

    expect(index.findAlongPath(path, 0)).toEqual([179.95, -179.95]);
  });
});
