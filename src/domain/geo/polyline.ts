import { RADIANS_PER_DEGREE } from "@/constants/units";
import { getDistanceM } from "./distance";
import type { Position } from "./position";

/** The point of a path that is nearest to a position. */
export interface PathPoint {
  position: Position;
  /** The point lies between this vertex and the next. */
  vertexIndex: number;
  /** The distance from the position to the path. */
  offsetM: number;
}

export function getPathLengthM(path: Position[]): number {
  let lengthM = 0;
  let previous: Position | undefined;
  for (const position of path) {
    if (previous) lengthM += getDistanceM(previous, position);
    previous = position;
  }
  return lengthM;
}

/** Uses an equirectangular projection at the latitude of `position`. */
function projectOntoSegment(position: Position, start: Position, end: Position): Position {
  const lngWeight = Math.cos(position.lat * RADIANS_PER_DEGREE) ** 2;
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const dotProduct = (position.lat - start.lat) * latSpan + (position.lng - start.lng) * lngSpan * lngWeight;
  if (dotProduct <= 0) return start;

  const fraction = dotProduct / (latSpan ** 2 + lngSpan ** 2 * lngWeight);
  return fraction >= 1 ? end : { lat: start.lat + latSpan * fraction, lng: start.lng + lngSpan * fraction };
}

/** `offsetM` is Infinity for an empty `path`. */
export function projectOntoPath(position: Position, path: Position[]): PathPoint {
  let nearest: PathPoint = { position, vertexIndex: 0, offsetM: Infinity };
  for (const [vertexIndex, start] of path.entries()) {
    const projection = projectOntoSegment(position, start, path[vertexIndex + 1] ?? start);
    const offsetM = getDistanceM(position, projection);
    if (offsetM < nearest.offsetM) nearest = { position: projection, vertexIndex, offsetM };
  }
  return nearest;
}

export function getPathBefore(path: Position[], point: PathPoint): Position[] {
  return [...path.slice(0, point.vertexIndex + 1), point.position];
}

export function getPathAfter(path: Position[], point: PathPoint): Position[] {
  return [point.position, ...path.slice(point.vertexIndex + 1)];
}
