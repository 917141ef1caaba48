import { sumBy } from "es-toolkit";
import type { Position } from "../schemas/position.ts";
import { getDistanceM, getLongitudeScale } from "./distance.ts";

interface Segment {
  start: Position;
  end: Position;
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function listSegments(path: Position[]): Segment[] {
  return path.flatMap((start, index) => {
    const end = path[index + 1];
    return end ? [{ start, end }] : [];
  });
}

export function getPathLengthM(path: Position[]): number {
  return sumBy(listSegments(path), ({ start, end }) => getDistanceM(start, end));
}

/** `fraction` is 0 at the segment's start and 1 at its end. */
export function interpolatePosition({ start, end }: Segment, fraction: number): Position {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: wrapLongitude(start.lng + wrapLongitude(end.lng - start.lng) * fraction),
  };
}

/** Returns the point of `segment` nearest to `position`, on an equirectangular projection at its latitude. */
export function projectOntoSegment(position: Position, segment: Segment): Position {
  const { start, end } = segment;
  const lngScale = getLongitudeScale(position.lat);
  const direction = { x: wrapLongitude(end.lng - start.lng) * lngScale, y: end.lat - start.lat };
  const offset = { x: wrapLongitude(position.lng - start.lng) * lngScale, y: position.lat - start.lat };

  const squaredLength = direction.x ** 2 + direction.y ** 2;
  if (squaredLength === 0) return start;

  const fraction = (offset.x * direction.x + offset.y * direction.y) / squaredLength;
  return interpolatePosition(segment, Math.min(1, Math.max(0, fraction)));
}

export function getDistanceToPathM(position: Position, path: Position[]): number {
  let distanceM = Infinity;
  for (const segment of listSegments(path)) {
    distanceM = Math.min(distanceM, getDistanceM(position, projectOntoSegment(position, segment)));
  }
  return distanceM;
}
