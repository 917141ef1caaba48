import { maxBy, sumBy } from "es-toolkit";
import { getPathLengthM } from "../../geo/segments.ts";
import type { Position } from "../../schemas/position.ts";
import type { PathNetwork } from "../path-network/path-network.ts";
import { buildPathGraph, type PathGraph } from "../path-network/shortest-paths.ts";

function findReachableNodes(graph: PathGraph, source: Position, allowedNodes: Set<Position>): Set<Position> {
  const reachedNodes = new Set([source]);
  // A Set's iterator also visits the members that are added meanwhile, which makes this a breadth-first search.
  for (const node of reachedNodes) {
    for (const { target } of graph.get(node) ?? []) {
      if (allowedNodes.has(target)) reachedNodes.add(target);
    }
  }
  return reachedNodes;
}

/** Returns the strongly connected components: within one, a walker gets from any node to any other. */
export function findComponents(network: PathNetwork): Set<Position>[] {
  const graph = buildPathGraph(network);
  const reversedGraph = buildPathGraph(network.map((way) => ({ ...way, nodes: way.nodes.toReversed() })));
  const unassignedNodes = new Set(graph.keys());
  const components: Set<Position>[] = [];
  for (const source of unassignedNodes) {
    const component = findReachableNodes(reversedGraph, source, findReachableNodes(graph, source, unassignedNodes));
    for (const node of component) unassignedNodes.delete(node);
    components.push(component);
  }
  return components;
}

/** Returns the ways of the longest component. Real networks also hold fragments that no visitor can reach. */
export function findMainNetwork(network: PathNetwork): PathNetwork {
  const subnetworks = findComponents(network)
    .filter((component) => component.size > 1)
    .map((component) => network.filter((way) => way.nodes.every((node) => component.has(node))));
  return maxBy(subnetworks, (ways) => sumBy(ways, (way) => getPathLengthM(way.nodes))) ?? [];
}
