import { getPathLengthM } from "../../../geo/segments.ts";
import type { Position } from "../../../schemas/position.ts";
import type { ProblemReport } from "../../catalog-files/problem-report.ts";
import type { RouteRecord } from "../../catalog-records.ts";
import type { PathNetwork } from "../../path-network/path-network.ts";
import { computeRouteLine, type RouteAudience, type RouteLine } from "../../path-network/route-line.ts";
import type { AreaFile } from "../definitions/area-definition.ts";

export type RouteGeometry = Pick<RouteRecord, "path" | "distanceM" | "hasSteps">;

interface Waypoint extends Position {
  id: string;
  triggerRadiusM?: number;
}

function findWaypoint(items: Partial<Waypoint>[] | undefined, id: string): Waypoint | undefined {
  const { lat, lng, triggerRadiusM } = items?.find((item) => item.id === id) ?? {};
  return lat === undefined || lng === undefined ? undefined : { id, lat, lng, triggerRadiusM };
}

/** Without a path network, as in a museum, the walk is a straight line between waypoints. */
export function computeWalk(
  network: PathNetwork | undefined,
  waypoints: Waypoint[],
  audience: RouteAudience,
): RouteLine {
  if (network) return computeRouteLine(network, waypoints, audience);
  const path = waypoints.map(({ lat, lng }) => ({ lat, lng }));
  return { status: "found", path, distanceM: Math.round(getPathLengthM(path)), hasSteps: false };
}

/** Reports each route that the paths do not connect. Skips a route with an invalid field, which has its own error. */
export function computeAreaRouteLines(
  file: AreaFile,
  network: PathNetwork | undefined,
  report: ProblemReport,
): Map<string, RouteGeometry> {
  const { spots, facilities, routes = [] } = file.partial;
  const linesById = new Map<string, RouteGeometry>();
  for (const [index, { id, audience, spotIds, startFacilityId, endFacilityId }] of routes.entries()) {
    if (!id || !audience || !spotIds) continue;
    const waypoints = spotIds.map((spotId) => findWaypoint(spots, spotId));
    if (startFacilityId) waypoints.unshift(findWaypoint(facilities, startFacilityId));
    if (endFacilityId) waypoints.push(findWaypoint(facilities, endFacilityId));
    if (!waypoints.every((waypoint) => waypoint !== undefined)) continue;

    const line = computeWalk(network, waypoints, audience);
    if (line.status === "found") {
      linesById.set(id, { path: line.path, distanceM: line.distanceM, hasSteps: line.hasSteps });
    } else {
      const pathKind = audience === "senior" ? "connected path without steps" : "connected path";
      report.addError(
        file.path,
        `routes[${index}] has no ${pathKind} to "${String(waypoints[line.waypointIndex]?.id)}"`,
      );
    }
  }
  return linesById;
}
