import type { z } from "zod";
import { getDistanceM } from "../../geo/distance.ts";
import { getPathLengthM } from "../../geo/segments.ts";
import type { routeAudienceSchema } from "../../modules/areas/schemas.ts";
import type { Position } from "../../schemas/position.ts";
import { getDistanceToNetworkM, insertSnapNodes, MAX_SNAP_DISTANCE_M } from "./edge-snapping.ts";
import type { PathNetwork } from "./path-network.ts";
import { buildPathGraph, findShortestPaths, tracePath, type PathLabel } from "./shortest-paths.ts";

/** A route passes within this share of a trigger radius where it can, which leaves room for GPS error. */
export const TRIGGER_RADIUS_SHARE = 2 / 3;

// Costs per meter, where a meter of walking costs 1.
const OFFSET_COST_PER_M = 10;
const UNPAVED_COST_PER_M = 1e3;
const EXCESS_OFFSET_COST_PER_M = 1e6;

export type RouteAudience = z.infer<typeof routeAudienceSchema>;

interface Waypoint extends Position {
  /** Absent for a facility. */
  triggerRadiusM?: number;
}

export type RouteLine =
  | { status: "found"; path: Position[]; distanceM: number; hasSteps: boolean }
  | { status: "unreachable"; waypointIndex: number };

/** If any path enters the trigger radius the route must do so too, or it would list a spot that never plays. */
function getMaxOffsetM(network: PathNetwork, waypoint: Waypoint): number {
  const { triggerRadiusM } = waypoint;
  const canTrigger = triggerRadiusM !== undefined && getDistanceToNetworkM(network, waypoint) <= triggerRadiusM;
  return canTrigger ? triggerRadiusM : MAX_SNAP_DISTANCE_M;
}

function getOffsetCost(waypoint: Waypoint, node: Position): number {
  const offsetM = getDistanceM(waypoint, node);
  const excessOffsetM = Math.max(0, offsetM - (waypoint.triggerRadiusM ?? Infinity) * TRIGGER_RADIUS_SHARE);
  return offsetM * OFFSET_COST_PER_M + excessOffsetM * EXCESS_OFFSET_COST_PER_M;
}

/**
 * Finds the cheapest walk that passes `waypoints` in order. Every node near a waypoint stays a candidate until the last
 * waypoint, so a nearer but disconnected path or a one-way dead end does not break the route.
 * A senior route uses no steps, and an unpaved way only where there is no other.
 */
export function computeRouteLine(network: PathNetwork, waypoints: Waypoint[], audience: RouteAudience): RouteLine {
  const isSenior = audience === "senior";
  const targets = waypoints.map((waypoint) => ({ ...waypoint, maxOffsetM: getMaxOffsetM(network, waypoint) }));
  const ways = insertSnapNodes(isSenior ? network.filter((way) => !way.hasSteps) : network, targets);
  const graph = buildPathGraph(ways, (way) => (isSenior && !way.isPaved ? UNPAVED_COST_PER_M : 1));

  let candidates: PathLabel[] = [];
  for (const [waypointIndex, target] of targets.entries()) {
    const nodes = [...graph.keys()].filter((node) => getDistanceM(target, node) <= target.maxOffsetM);
    const sources = waypointIndex === 0 ? nodes.map((node) => ({ node, cost: 0 })) : candidates;
    const labels = findShortestPaths(graph, sources, nodes);
    candidates = nodes
      .flatMap((node) => labels.get(node) ?? [])
      .map((label) => ({ ...label, cost: label.cost + getOffsetCost(target, label.node) }));
    if (candidates.length === 0) return { status: "unreachable", waypointIndex };
  }

  const [cheapestCandidate] = candidates.toSorted((first, second) => first.cost - second.cost);
  const labels = tracePath(cheapestCandidate);
  const path = labels.map((label) => label.node);
  return {
    status: "found",
    path,
    distanceM: Math.round(getPathLengthM(path)),
    hasSteps: labels.some((label) => label.way?.hasSteps),
  };
}
