import { isPointInPolygon } from "geolib";
import { clampNumber } from "@/utils/clamp-number";
import { getDistanceM } from "../geo/distance";
import { projectOntoPath } from "../geo/polyline";
import type { Position } from "../geo/position";
import type { LocationFix } from "../location/fix";
import type { MapBounds } from "../map/camera";

/** A visitor who queues at a gate is just outside the boundary. */
const BOUNDARY_MARGIN_M = 50;
/** The distance from the boundary within which a driver is expected to park. */
const PARKING_MARGIN_M = 400;

/** Selects the candidates for `findCurrentArea` from summaries, which have no boundary. */
export function isNearBounds(position: Position, { swLat, swLng, neLat, neLng }: MapBounds): boolean {
  const nearestPosition = {
    lat: clampNumber(position.lat, swLat, neLat),
    lng: clampNumber(position.lng, swLng, neLng),
  };
  return getDistanceM(position, nearestPosition) <= BOUNDARY_MARGIN_M;
}

/** Returns 0 inside `boundary`. */
function getDistanceOutsideM(position: Position, boundary: Position[]): number {
  if (isPointInPolygon(position, boundary)) return 0;
  const outline = [...boundary, ...boundary.slice(0, 1)];
  return projectOntoPath(position, outline).offsetM;
}

export function isWithinBoundaryMargin(position: Position, boundary: Position[]): boolean {
  return getDistanceOutsideM(position, boundary) <= BOUNDARY_MARGIN_M;
}

export function isWithinParkingMargin(position: Position, boundary: Position[]): boolean {
  return getDistanceOutsideM(position, boundary) <= PARKING_MARGIN_M;
}

/** A fix whose error reaches into the area is no evidence of leaving: indoors, most fixes are like that. */
export function isFixOutsideBoundary(fix: LocationFix, boundary: Position[]): boolean {
  return fix.accuracyM !== null && getDistanceOutsideM(fix, boundary) > fix.accuracyM;
}

/** The first of `areas` that contains `position`, otherwise the first whose boundary is within the margin. */
export function findCurrentArea<Area extends { boundary: Position[] }>(position: Position, areas: Area[]): Area | null {
  const containingArea = areas.find(({ boundary }) => isPointInPolygon(position, boundary));
  return containingArea ?? areas.find(({ boundary }) => isWithinBoundaryMargin(position, boundary)) ?? null;
}
