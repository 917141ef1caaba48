import { getGreatCircleBearing } from "geolib";
import { getDistanceM } from "../geo/distance";
import { getPathAfter, getPathLengthM, projectOntoPath } from "../geo/polyline";
import type { Position } from "../geo/position";
import type { LocationFix } from "../location/fix";

/** A sightseer's pace: 4.3 km/h. */
const WALKING_SPEED_MPS = 1.2;
const MIN_OFF_ROUTE_DISTANCE_M = 20;
const FACILITY_ARRIVAL_DISTANCE_M = 15;
const COMPASS_POINTS = ["north", "northEast", "east", "southEast", "south", "southWest", "west", "northWest"] as const;

export interface WalkingDestination extends Position {
  id: string;
  /** Absent for a facility. */
  triggerRadiusM?: number;
}

export interface WalkingRoute {
  path: Position[];
  /** Null when the source of the route does not say. */
  hasSteps: boolean | null;
}

export type Guidance =
  | { kind: "locating" | "routing" | "arrived" }
  /** `path` is the part that remains. */
  | ({ kind: "route"; distanceM: number; durationSec: number } & WalkingRoute)
  | { kind: "straight-line"; path: Position[]; distanceM: number; bearingDeg: number; needsConnection: boolean };

export function getRouteGuidance(route: WalkingRoute, position: Position): Guidance {
  const point = projectOntoPath(position, route.path);
  const path = getPathAfter(route.path, point);
  const distanceM = point.offsetM + getPathLengthM(path);
  return { kind: "route", path, distanceM, durationSec: distanceM / WALKING_SPEED_MPS, hasSteps: route.hasSteps };
}

export function getStraightLineGuidance(from: Position, to: Position, needsConnection: boolean): Guidance {
  return {
    kind: "straight-line",
    path: [from, to].map(({ lat, lng }) => ({ lat, lng })),
    distanceM: getDistanceM(from, to),
    bearingDeg: getGreatCircleBearing(from, to),
    needsConnection,
  };
}

/** A deviation within the fix's own error is drift. */
export function hasLeftPath(path: Position[], fix: LocationFix): boolean {
  return projectOntoPath(fix, path).offsetM > Math.max(MIN_OFF_ROUTE_DISTANCE_M, fix.accuracyM ?? 0);
}

/** Compares the distance still to walk, so a destination just behind a wall does not count as reached. */
export function hasArrived(guidance: Guidance, destination: WalkingDestination): boolean {
  return "distanceM" in guidance && guidance.distanceM <= (destination.triggerRadiusM ?? FACILITY_ARRIVAL_DISTANCE_M);
}

export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDeg / sectorDeg)] ?? "north";
}
