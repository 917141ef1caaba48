import { AREA_CENTER, buildSpots, offsetPosition } from "@/test/builders/catalog";
import { getRelativePosition } from "../relative-position";

it("measures from the nearest spot", () => {
  const position = getRelativePosition(offsetPosition(AREA_CENTER, 130), buildSpots(3));

  expect(position).toMatchObject({ spot: { id: "spot-2" }, distanceM: expect.closeTo(30) });
});

it("measures the bearing from the spot", () => {
  const position = getRelativePosition(offsetPosition(AREA_CENTER, 40, 30), buildSpots(1));

  expect(position.bearingDeg).toBeCloseTo(30);
});

it("returns null without spots", () => {
  expect(getRelativePosition(AREA_CENTER, [])).toBeNull();
});
