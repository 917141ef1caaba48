import type { Position } from "../geo/position";
import { projectPosition, unprojectPoint, type Point } from "./camera";
import { MAX_PIN_NUMBER } from "./pin-images";

// Distances on the screen, in points.
const PIN_DIAMETER = 32;
/** Gives coincident pins a direction in which to separate. */
const TIE_BREAK_OFFSET = 0.001;

/** Separating one pair can make another overlap, so the step is repeated. */
const ITERATION_COUNT = 20;

/** Moves `point` away from each of `otherPoints` by half of their overlap. */
function getDisplacedPoint(point: Point, otherPoints: Point[]): Point {
  let { x, y } = point;
  for (const otherPoint of otherPoints) {
    const distance = Math.hypot(point.x - otherPoint.x, point.y - otherPoint.y);
    if (distance === 0 || distance >= PIN_DIAMETER) continue;

    const scale = (PIN_DIAMETER - distance) / 2 / distance;
    x += (point.x - otherPoint.x) * scale;
    y += (point.y - otherPoint.y) * scale;
  }
  return { x, y };
}

/**
 * Moves overlapping pins apart, for a map that cannot be zoomed. More than `MAX_PIN_NUMBER` pins are returned
 * unchanged, because they would end up far from their positions.
 */
export function separatePins<Pin extends Position>(pins: Pin[], zoom: number): Pin[] {
  if (pins.length > MAX_PIN_NUMBER) return pins;

  let points = pins.map((pin, index) => {
    const { x, y } = projectPosition(pin, zoom);
    return { pin, x: x + index * TIE_BREAK_OFFSET, y };
  });
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const previousPoints = points;
    points = previousPoints.map((point) => ({ ...point, ...getDisplacedPoint(point, previousPoints) }));
  }
  return points.map((point) => ({ ...point.pin, ...unprojectPoint(point, zoom) }));
}
