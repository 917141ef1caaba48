import * as fc from "fast-check";
import { getDistanceM } from "../../geo/distance";
import { fromBaseMapPosition, toBaseMapPath, toBaseMapPosition } from "../base-map";

const BEIJING = { lat: 39.915, lng: 116.404 };
const BEIJING_IN_GCJ02 = { lat: expect.closeTo(39.9164, 4), lng: expect.closeTo(116.41024, 4) };
const SEOUL = { lat: 37.5796, lng: 126.977 };

it("converts a position in mainland China to GCJ-02", () => {
  expect(toBaseMapPosition(BEIJING)).toEqual(BEIJING_IN_GCJ02);
});

it("converts every vertex of a path in mainland China", () => {
  expect(toBaseMapPath([BEIJING, BEIJING])).toEqual([BEIJING_IN_GCJ02, BEIJING_IN_GCJ02]);
});

it("does not convert a path in a neighboring country", () => {
  expect(toBaseMapPath([SEOUL, SEOUL])).toEqual([SEOUL, SEOUL]);
});

describe.each([
  ["Hong Kong", { lat: 22.2759, lng: 114.1455 }],
  ["Macau", { lat: 22.1975, lng: 113.5408 }],
  ["Taipei", { lat: 25.0339, lng: 121.5645 }],
  ["Hanoi", { lat: 21.0287, lng: 105.8524 }],
  ["Seoul", SEOUL],
])("in %s", (_, position) => {
  it.each([toBaseMapPosition, fromBaseMapPosition])("%p changes nothing", (convertPosition) => {
    expect(convertPosition(position)).toEqual(position);
  });
});

it("returns to within a meter of any position in mainland China", () => {
  const positionArbitrary = fc.record({
    lat: fc.double({ min: 26, max: 40, noNaN: true }),
    lng: fc.double({ min: 100, max: 118, noNaN: true }),
  });
  const property = fc.property(positionArbitrary, (position) => {
    expect(getDistanceM(fromBaseMapPosition(toBaseMapPosition(position)), position)).toBeLessThan(1);
  });

  return fc.assert(property, { seed: 1 });
});
