import type { NodeId } from "ngraph.graph";
import { nba } from "ngraph.path";
import { getDistanceM, sortByDistance } from "../geo/distance";
import { getPathLengthM } from "../geo/polyline";
import type { Position } from "../geo/position";
import { createSnapLinks, DESTINATION_ID, ORIGIN_ID } from "./edge-snapping";
import type { PathGraph, PathLink } from "./path-graph";

// Costs per meter, where a meter of walking costs 1. They rank the goals: the nearest connected edges, then the
// fewest steps, then the shortest walk. Steps are never avoided by snapping to an edge beyond them.
const EXTRA_OFFSET_COST_PER_M = 1e6;
const AVOIDED_STEPS_COST_PER_M = 1e3;
/** How much farther a destination may be and still be chosen over one behind avoided steps. */
const MAX_STEP_FREE_DETOUR_M = 500;

interface WalkingOptions {
  avoidSteps: boolean;
}

interface WalkingPath {
  /** From the origin to the destination, with the ways onto and off the network. */
  path: Position[];
  distanceM: number;
  /** With `avoidSteps`, true only when there is no way without steps. */
  hasSteps: boolean;
}

function getLinkCost({ lengthM, stepsLengthM, extraOffsetM }: PathLink, { avoidSteps }: WalkingOptions): number {
  const stepsCost = avoidSteps ? stepsLengthM * AVOIDED_STEPS_COST_PER_M : 0;
  return lengthM + stepsCost + extraOffsetM * EXTRA_OFFSET_COST_PER_M;
}

/** The path finder returns only nodes, and several links can join two of them. */
function findCheapestLinks(junctions: PathGraph["junctions"], nodeIds: NodeId[], options: WalkingOptions): PathLink[] {
  return nodeIds.flatMap((nodeId, index) => {
    const links: PathLink[] = [];
    junctions.forEachLinkedNode(nodeId, (_, { toId, data }) => {
      if (toId === nodeIds[index + 1]) links.push(data);
    });
    return links.sort((first, second) => getLinkCost(first, options) - getLinkCost(second, options)).slice(0, 1);
  });
}

/** Returns null when either end is over 60 m from the network, or when no edges near them are connected. */
export function findWalkingPath(
  { junctions, edges }: PathGraph,
  origin: Position,
  destination: Position,
  options: WalkingOptions,
): WalkingPath | null {
  junctions.addNode(ORIGIN_ID, origin);
  junctions.addNode(DESTINATION_ID, destination);
  for (const { fromId, toId, link } of createSnapLinks(edges, origin, destination))
    junctions.addLink(fromId, toId, link);

  const pathFinder = nba(junctions, {
    oriented: true,
    distance: (_from, _to, link) => getLinkCost(link.data, options),
    heuristic: (from, to) => getDistanceM(from.data, to.data),
  });
  const nodeIdsFromDestination = pathFinder.find(ORIGIN_ID, DESTINATION_ID).map(({ id }) => id);
  const links = findCheapestLinks(junctions, nodeIdsFromDestination.reverse(), options);

  junctions.removeNode(ORIGIN_ID);
  junctions.removeNode(DESTINATION_ID);

  if (links.length === 0) return null;
  const path = links.flatMap((link, index) => (index === 0 ? link.path : link.path.slice(1)));
  return { path, distanceM: getPathLengthM(path), hasSteps: links.some((link) => link.stepsLengthM > 0) };
}

/** The nearest by walking distance or, when `graph` reaches none of `destinations`, in a straight line. */
export function findNearestDestination<Destination extends Position>(
  graph: PathGraph | null,
  origin: Position,
  destinations: Destination[],
  options: WalkingOptions,
): Destination | undefined {
  const candidates = sortByDistance(destinations, origin);

  let nearest = { destination: candidates[0], cost: Infinity };
  if (!graph || candidates.length === 1) return nearest.destination;

  for (const destination of candidates) {
    // No walk is shorter than the straight line, so no later candidate can be nearer.
    if (getDistanceM(origin, destination) >= nearest.cost) break;
    const walk = findWalkingPath(graph, origin, destination, options);
    if (!walk) continue;
    const cost = walk.distanceM + (options.avoidSteps && walk.hasSteps ? MAX_STEP_FREE_DETOUR_M : 0);
    if (cost < nearest.cost) nearest = { destination, cost };
  }
  return nearest.destination;
}
