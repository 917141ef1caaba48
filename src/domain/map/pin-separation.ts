import type { Position } from "../geo/position";
import { projectPosition, unprojectPoint, type Point } from "./camera";
import { MAX_PIN_NUMBER } from "./pin-images";

/** The diameter of a spot's pin with its outline, in points. */
const MIN_PIN_DISTANCE = 32;
/** Separating one pair can make another overlap, so all pairs are visited repeatedly. */
const ITERATION_COUNT = 20;

/** Mutates both points by the same amount. Coincident points separate horizontally. */
function separatePair(first: Point, second: Point): void {
  const overlap = MIN_PIN_DISTANCE - Math.hypot(second.x - first.x, second.y - first.y);
  if (overlap <= 0) return;

  const angle = Math.atan2(second.y - first.y, second.x - first.x);
  const offset = { x: (Math.cos(angle) * overlap) / 2, y: (Math.sin(angle) * overlap) / 2 };
  first.x -= offset.x;
  first.y -= offset.y;
  second.x += offset.x;
  second.y += offset.y;
}

/**
 * Moves overlapping pins apart, for a map that cannot be zoomed. More than `MAX_PIN_NUMBER` pins are returned
 * unchanged, because they would end up far from their positions.
 */
export function separatePins<Pin extends Position>(pins: Pin[], zoom: number): Pin[] {
  if (pins.length > MAX_PIN_NUMBER) return pins;

  const projections = pins.map((pin) => ({ pin, point: projectPosition(pin, zoom) }));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const [index, first] of projections.entries()) {
      for (const second of projections.slice(index + 1)) separatePair(first.point, second.point);
    }
  }
  return projections.map(({ pin, point }) => ({ ...pin, ...unprojectPoint(point, zoom) }));
}
