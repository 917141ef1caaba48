import { getGridPosition } from "@/test/builders/path-network";
import type { Position } from "../../geo/position";
import { projectPosition } from "../camera";
import { separatePins } from "../pin-separation";

const ZOOM = 17;

function getScreenDistance(first: Position, second: Position) {
  const [firstPoint, secondPoint] = [projectPosition(first, ZOOM), projectPosition(second, ZOOM)];
  return Math.round(Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y));
}

it.each([0, 5])("separates two pins that are %i m apart by a pin's diameter", (distanceM) => {
  const [first, second] = separatePins([getGridPosition(0, 0), getGridPosition(distanceM, 0)], ZOOM);

  expect(getScreenDistance(first, second)).toBe(32);
});

it("keeps the order of a row of close pins", () => {
  const pins = [getGridPosition(0, 0), getGridPosition(5, 0), getGridPosition(10, 0)];

  const [first, second, third] = separatePins(pins, ZOOM);

  expect([getScreenDistance(first, second), getScreenDistance(second, third)]).toEqual([32, 32]);
});

it("does not move a pin that overlaps no other", () => {
  const distantPin = getGridPosition(200, 0);

  const [result] = separatePins([distantPin, getGridPosition(0, 0), getGridPosition(5, 0)], ZOOM);

  expect(getScreenDistance(result, distantPin)).toBe(0);
});

it("returns more than 30 pins unchanged", () => {
  const pins = Array.from({ length: 31 }, (_, index) => getGridPosition(index, 0));

  expect(separatePins(pins, ZOOM)).toEqual(pins);
});
