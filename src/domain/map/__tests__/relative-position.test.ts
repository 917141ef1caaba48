import { AREA_CENTER, buildSpots, offsetPosition } from "@/test/builders/catalog";
import { getRelativePosition } from "../relative-position";

it("measures from the nearest spot", () => {
  const position = getRelativePosition(offsetPosition(AREA_CENTER, 130), buildSpots(3));

  expect(position).toMatchObject({ spot: { id: "spot-2" }, distanceM: expect.closeTo(30) });
});

it.each([
  [10, "n"],
  [30, "ne"],
  [180, "s"],
  [270, "w"],
  [330, "nw"],
  [350, "n"],
])("maps a bearing of %i° to %s", (bearingDeg, expectedDirection) => {
  const position = getRelativePosition(offsetPosition(AREA_CENTER, 40, bearingDeg), buildSpots(1));

  expect(position.direction).toBe(expectedDirection);
});

it("returns null without spots", () => {
  expect(getRelativePosition(AREA_CENTER, [])).toBeNull();
});
