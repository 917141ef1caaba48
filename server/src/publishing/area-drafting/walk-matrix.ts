import { maxBy, minBy, sumBy } from "es-toolkit";
import { getDistanceM } from "../../geo/distance.ts";
import type { Position } from "../../schemas/position.ts";
import { insertSnapNodes } from "../path-network/edge-snapping.ts";
import type { PathNetwork, PathWay } from "../path-network/path-network.ts";
import { TRIGGER_RADIUS_SHARE } from "../path-network/route-line.ts";
import { buildPathGraph, findShortestPaths, type PathGraph, type PathLabel } from "../path-network/shortest-paths.ts";
import { MAX_GATE_PATH_DISTANCE_M, type DraftFacility } from "./draft-facilities.ts";
import type { DraftSpot } from "./draft-spots.ts";
import { findComponents } from "./graph-components.ts";

/** A path that merely crosses the boundary may be no entrance, so a mapped gate wins unless it is this much farther. */
const UNTAGGED_GATE_PENALTY_M = 500;

interface GateWalk {
  gate: DraftFacility;
  label: PathLabel;
}

/** A spot with its shortest walks: from an entrance, to every other stop, and to an exit. A label's cost is metres. */
export interface Stop {
  spot: DraftSpot;
  entry: GateWalk;
  legs: Map<DraftSpot, PathLabel | undefined>;
  exit: GateWalk;
}

function canExitThrough(gate: DraftFacility): boolean {
  return gate.feature?.properties.entrance !== "entrance";
}

function getReachM(spot: DraftSpot): number {
  return spot.triggerRadiusM * TRIGGER_RADIUS_SHARE;
}

/** Returns the nodes within `radiusM` of `position`, the nearest first. */
function findNodesNear(nodes: Position[], position: Position, radiusM: number): Position[] {
  return nodes
    .filter((node) => getDistanceM(position, node) <= radiusM)
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
}

function getGatePenaltyM(gate: DraftFacility): number {
  return gate.feature ? 0 : UNTAGGED_GATE_PENALTY_M;
}

function findSourceLabel(label: PathLabel): PathLabel {
  let source = label;
  while (source.previous) source = source.previous;
  return source;
}

function buildStops(
  graph: PathGraph,
  spotNodes: Map<DraftSpot, Position>,
  gateNodes: Map<DraftFacility, Position>,
): Stop[] {
  const entrances = [...gateNodes].filter(([gate]) => gate.kind === "entrance");
  const exits = [...gateNodes].filter(([gate]) => canExitThrough(gate));
  const gatesBySource = new Map(entrances.map(([gate, node]) => [{ node, cost: getGatePenaltyM(gate) }, gate]));
  const entryLabels = findShortestPaths(graph, [...gatesBySource.keys()]);

  const stops: Stop[] = [];
  for (const [spot, node] of spotNodes) {
    const entryLabel = entryLabels.get(node);
    const entrance = entryLabel && gatesBySource.get(findSourceLabel(entryLabel));
    if (!entrance) continue;

    const labels = findShortestPaths(graph, [{ node, cost: 0 }]);
    const exitWalks = exits.flatMap(([gate, gateNode]) => {
      const label = labels.get(gateNode);
      return label ? { gate, label } : [];
    });
    const exit = minBy(exitWalks, ({ gate, label }) => label.cost + getGatePenaltyM(gate));
    if (!exit) continue;

    const entry = { gate: entrance, label: { ...entryLabel, cost: entryLabel.cost - getGatePenaltyM(entrance) } };
    const legs = new Map([...spotNodes].map(([otherSpot, otherNode]) => [otherSpot, labels.get(otherNode)]));
    stops.push({ spot, entry, legs, exit });
  }
  return stops;
}

/** Returns the most prominent set of spots that usable ways connect to each other, to an entrance and to an exit. */
export function findStops(
  area: { network: PathNetwork; spots: DraftSpot[]; gates: DraftFacility[] },
  isWayUsable: (way: PathWay) => boolean,
): Stop[] {
  const { spots, gates } = area;
  const network = insertSnapNodes(area.network, [
    ...spots.map((spot) => ({ ...spot, maxOffsetM: getReachM(spot) })),
    ...gates.map((gate) => ({ ...gate, maxOffsetM: MAX_GATE_PATH_DISTANCE_M })),
  ]);
  const nodes = network.flatMap((way) => way.nodes);
  const nodesNearSpots = spots.map((spot) => ({ spot, nearNodes: findNodesNear(nodes, spot, getReachM(spot)) }));

  // A gate snaps to the whole network, so that one with steps behind it does not count as free of steps.
  const gateNodes = new Map<DraftFacility, Position>();
  for (const gate of gates) {
    const [node] = findNodesNear(nodes, gate, MAX_GATE_PATH_DISTANCE_M);
    if (node) gateNodes.set(gate, node);
  }

  const usableWays = network.filter(isWayUsable);
  const graph = buildPathGraph(usableWays);
  const stopSets: Stop[][] = [];
  for (const component of findComponents(usableWays)) {
    const spotNodes = new Map<DraftSpot, Position>();
    for (const { spot, nearNodes } of nodesNearSpots) {
      const node = nearNodes.find((nearNode) => component.has(nearNode));
      if (node) spotNodes.set(spot, node);
    }
    if (spotNodes.size > 0) stopSets.push(buildStops(graph, spotNodes, gateNodes));
  }
  return maxBy(stopSets, (stops) => sumBy(stops, (stop) => stop.spot.prominence)) ?? [];
}
