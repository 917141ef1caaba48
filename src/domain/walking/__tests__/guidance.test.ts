import { getCompassPoint } from "../guidance";

it.each([
  [0, "north"],
  [23, "northEast"],
  [180, "south"],
  [337, "northWest"],
  [359, "north"],
])("names the bearing %d degrees %s", (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
