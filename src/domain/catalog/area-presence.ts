import { isPointInPolygon } from "geolib";
import { getDistanceM } from "../geo/distance";
import { projectOntoPath } from "../geo/polyline";
import type { Position } from "../geo/position";
import type { MapBounds } from "../map/camera";

/** A visitor who queues at a gate is just outside the boundary. */
const BOUNDARY_MARGIN_M = 50;

/** Selects the candidates for `findCurrentArea` from summaries, which have no boundary. */
export function isNearBounds(position: Position, { swLat, swLng, neLat, neLng }: MapBounds): boolean {
  const nearestPosition = {
    lat: Math.min(Math.max(position.lat, swLat), neLat),
    lng: Math.min(Math.max(position.lng, swLng), neLng),
  };
  return getDistanceM(position, nearestPosition) <= BOUNDARY_MARGIN_M;
}

function isNearOutline(position: Position, boundary: Position[]): boolean {
  const outline = [...boundary, ...boundary.slice(0, 1)];
  return projectOntoPath(position, outline).offsetM <= BOUNDARY_MARGIN_M;
}

/** The first of `areas` that contains `position`, otherwise the first whose boundary is within the margin. */
export function findCurrentArea<Area extends { boundary: Position[] }>(position: Position, areas: Area[]): Area | null {
  const containingArea = areas.find(({ boundary }) => isPointInPolygon(position, boundary));
  return containingArea ?? areas.find(({ boundary }) => isNearOutline(position, boundary)) ?? null;
}
