import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Position } from "../schemas/position.ts";
import { getDistanceToPathM } from "./segments.ts";

/** A boundary that is already closed gains a zero-length edge, which changes no result. */
function closeRing(boundary: Position[]): Position[] {
  return [...boundary, ...boundary.slice(0, 1)];
}

export function isInsideBoundary(position: Position, boundary: Position[]): boolean {
  const ring = closeRing(boundary).map(({ lat, lng }) => [lng, lat]);
  return booleanPointInPolygon([position.lng, position.lat], { type: "Polygon", coordinates: [ring] });
}

/** The distance to the boundary's outline, from either side. */
export function getDistanceToBoundaryM(position: Position, boundary: Position[]): number {
  return getDistanceToPathM(position, closeRing(boundary));
}
