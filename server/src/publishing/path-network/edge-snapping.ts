import { roundPosition } from "../../geo/coordinates.ts";
import { getDistanceM, METERS_PER_DEGREE } from "../../geo/distance.ts";
import { getDistanceToPathM, listSegments, projectOntoSegment } from "../../geo/segments.ts";
import type { Position } from "../../schemas/position.ts";
import type { PathNetwork } from "./path-network.ts";

export const MAX_SNAP_DISTANCE_M = 60;

interface SnapTarget extends Position {
  maxOffsetM: number;
}

/** Returns Infinity for an empty network. */
export function getDistanceToNetworkM(network: PathNetwork, position: Position): number {
  let distanceM = Infinity;
  for (const way of network) distanceM = Math.min(distanceM, getDistanceToPathM(position, way.nodes));
  return distanceM;
}

function findSnapNodes(start: Position, end: Position, targets: SnapTarget[]): Position[] {
  const nodes: Position[] = [];
  for (const target of targets) {
    // The latitude alone rules out nearly every pair, at a fraction of the cost of a projection.
    const latGap = Math.max(Math.min(start.lat, end.lat) - target.lat, target.lat - Math.max(start.lat, end.lat));
    if (latGap * METERS_PER_DEGREE > target.maxOffsetM) continue;

    const node = roundPosition(projectOntoSegment(target, { start, end }));
    if (getDistanceM(target, node) > target.maxOffsetM) continue;
    if ([start, end, ...nodes].every((otherNode) => getDistanceM(node, otherNode) > 0)) nodes.push(node);
  }
  return nodes.sort((first, second) => getDistanceM(start, first) - getDistanceM(start, second));
}

/** Returns a copy of `network` in which every edge within range of a target has a node at its nearest point. */
export function insertSnapNodes(network: PathNetwork, targets: SnapTarget[]): PathNetwork {
  return network.map((way) => {
    const nodes = way.nodes.slice(0, 1);
    for (const { start, end } of listSegments(way.nodes)) nodes.push(...findSnapNodes(start, end, targets), end);
    return { ...way, nodes };
  });
}
