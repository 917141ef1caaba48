import createGraph, { type Graph } from "ngraph.graph";
import { getPathLengthM } from "../geo/polyline";
import type { Position } from "../geo/position";

export interface PathNetwork {
  /** [lat, lng] pairs. */
  nodes: [number, number][];
  ways: { nodeIndexes: number[]; hasSteps: boolean; isOneWay: boolean }[];
}

interface PathNode extends Position {
  id: number;
  /** How often ways pass through this node. */
  useCount: number;
}

/** The part of a way between two junctions. */
export interface PathEdge {
  start: PathNode;
  end: PathNode;
  path: Position[];
  lengthM: number;
  hasSteps: boolean;
  isOneWay: boolean;
}

/** One direction of an edge, or the way between a query's endpoint and a junction. */
export interface PathLink {
  path: Position[];
  lengthM: number;
  stepsLengthM: number;
  /** How much farther from the endpoint this link's edge is than the nearest edge. Zero between junctions. */
  extraOffsetM: number;
}

export interface PathGraph {
  junctions: Graph<Position, PathLink>;
  edges: PathEdge[];
}

function splitWaysAtJunctions(network: PathNetwork): PathEdge[] {
  const nodes = network.nodes.map(([lat, lng], id) => ({ lat, lng, id, useCount: 0 }));
  const ways = network.ways.map(({ nodeIndexes, hasSteps, isOneWay }) => {
    const wayNodes = nodeIndexes.flatMap((index) => nodes[index] ?? []);
    for (const node of wayNodes) node.useCount += 1;
    return { wayNodes, hasSteps, isOneWay };
  });

  const edges: PathEdge[] = [];
  for (const { wayNodes, hasSteps, isOneWay } of ways) {
    let start: PathNode | undefined;
    let path: Position[] = [];
    for (const [index, node] of wayNodes.entries()) {
      const position = { lat: node.lat, lng: node.lng };
      path.push(position);
      const isJunction = index === 0 || index === wayNodes.length - 1 || node.useCount > 1;
      if (!isJunction) continue;
      if (start) edges.push({ start, end: node, path, lengthM: getPathLengthM(path), hasSteps, isOneWay });
      start = node;
      path = [position];
    }
  }
  return edges;
}

/** Only junctions become graph nodes, which keeps a search across a large park short. */
export function buildPathGraph(network: PathNetwork): PathGraph {
  const edges = splitWaysAtJunctions(network);
  const junctions = createGraph<Position, PathLink>({ multigraph: true });
  for (const { start, end, path, lengthM, hasSteps, isOneWay } of edges) {
    const link = { path, lengthM, stepsLengthM: hasSteps ? lengthM : 0, extraOffsetM: 0 };
    junctions.addNode(start.id, start);
    junctions.addNode(end.id, end);
    junctions.addLink(start.id, end.id, link);
    if (!isOneWay) junctions.addLink(end.id, start.id, { ...link, path: [...path].reverse() });
  }
  return { junctions, edges };
}
