import TinyQueue from "tinyqueue";
import { getDistanceM } from "../../geo/distance.ts";
import { listSegments } from "../../geo/segments.ts";
import type { Position } from "../../schemas/position.ts";
import type { PathNetwork, PathWay } from "./path-network.ts";

/** The outgoing edges of every node. */
export type PathGraph = Map<Position, { target: Position; cost: number; way: PathWay }[]>;

/** The last node of a path, linked to the nodes before it. */
export interface PathLabel {
  node: Position;
  cost: number;
  way?: PathWay;
  previous?: PathLabel;
}

export function buildPathGraph(network: PathNetwork, getCostPerM: (way: PathWay) => number = () => 1): PathGraph {
  const graph: PathGraph = new Map(network.flatMap((way) => way.nodes).map((node) => [node, []]));
  for (const way of network) {
    for (const { start, end } of listSegments(way.nodes)) {
      const cost = getDistanceM(start, end) * getCostPerM(way);
      graph.get(start)?.push({ target: end, cost, way });
      if (!way.isOneWay) graph.get(end)?.push({ target: start, cost, way });
    }
  }
  return graph;
}

/** Multi-source Dijkstra. It ends once all `targets` are settled or, without them, every reachable node is. */
export function findShortestPaths(
  graph: PathGraph,
  sources: PathLabel[],
  targets: Position[] = [],
): Map<Position, PathLabel> {
  const labels = new Map<Position, PathLabel>();
  const pendingTargets = new Set(targets);
  const queue = new TinyQueue([...sources], (first, second) => first.cost - second.cost);

  for (let label = queue.pop(); label; label = queue.pop()) {
    if (labels.has(label.node)) continue;
    labels.set(label.node, label);
    if (pendingTargets.delete(label.node) && pendingTargets.size === 0) break;

    for (const { target, cost, way } of graph.get(label.node) ?? []) {
      if (!labels.has(target)) queue.push({ node: target, cost: label.cost + cost, way, previous: label });
    }
  }
  return labels;
}

/** Returns the labels from the source to `lastLabel`. */
export function tracePath(lastLabel: PathLabel | undefined): PathLabel[] {
  const labels: PathLabel[] = [];
  for (let label = lastLabel; label; label = label.previous) labels.push(label);
  return labels.reverse();
}
