import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { MultiPolygon, Polygon } from "geojson";
import type { Position } from "../schemas/position.ts";
import { convertToCoordinate } from "./coordinates.ts";
import { getDistanceToPathM } from "./segments.ts";

/** A boundary that is already closed gains a zero-length edge, which changes no result. */
function closeRing(boundary: Position[]): Position[] {
  return [...boundary, ...boundary.slice(0, 1)];
}

export function isInsidePolygon(position: Position, polygon: Polygon | MultiPolygon): boolean {
  return booleanPointInPolygon(convertToCoordinate(position), polygon);
}

export function isInsideBoundary(position: Position, boundary: Position[]): boolean {
  return isInsidePolygon(position, { type: "Polygon", coordinates: [closeRing(boundary).map(convertToCoordinate)] });
}

/** The distance to the boundary's outline, from either side. */
export function getDistanceToBoundaryM(position: Position, boundary: Position[]): number {
  return getDistanceToPathM(position, closeRing(boundary));
}
