import { maxBy, minBy, sumBy, uniq } from "es-toolkit";
import { SpatialIndex } from "../../geo/spatial-index.ts";
import type { Position } from "../../schemas/position.ts";
import { insertSnapNodes } from "../path-network/edge-snapping.ts";
import type { PathNetwork, PathWay } from "../path-network/path-network.ts";
import { TRIGGER_RADIUS_SHARE } from "../path-network/route-line.ts";
import { buildPathGraph, findShortestPaths, type PathGraph, type PathLabel } from "../path-network/shortest-paths.ts";
import { MAX_GATE_PATH_DISTANCE_M, type DraftFacility } from "./draft-facilities.ts";
import type { DraftSpot } from "./draft-spots.ts";
import { findComponents } from "./graph-components.ts";
import { getProminence } from "./prominence.ts";

/** The detour worth making for a better gate: an unnamed one may be for staff, and an untagged one may not exist. */
const GATE_PENALTY_M = { named: 200, unnamed: 400, untagged: 500 };
const GATE_METERS_PER_POINT = 10;

interface GateWalk {
  gate: DraftFacility;
  label: PathLabel;
}

/** A spot with its shortest walks: from an entrance, to every other stop, and to an exit. A label's cost is meters. */
export interface Stop {
  spot: DraftSpot;
  entry: GateWalk;
  legs: Map<DraftSpot, PathLabel | undefined>;
  exit: GateWalk;
}

/** A network with the nodes at which a walker passes each spot, the nearest first, and each gate. */
interface SnappedArea {
  network: PathNetwork;
  nodesBySpot: Map<DraftSpot, Position[]>;
  gateNodes: Map<DraftFacility, Position>;
}

function canExitThrough(gate: DraftFacility): boolean {
  return gate.feature?.properties.entrance !== "entrance";
}

function getMaxOffsetM(spot: DraftSpot): number {
  return spot.triggerRadiusM * TRIGGER_RADIUS_SHARE;
}

export function getGatePenaltyM(gate: DraftFacility): number {
  if (!gate.feature) return GATE_PENALTY_M.untagged;
  if (!gate.name && gate.feature.properties.entrance !== "main") return GATE_PENALTY_M.unnamed;
  return Math.max(0, GATE_PENALTY_M.named - getProminence(gate.feature) * GATE_METERS_PER_POINT);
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

export function snapArea(inputNetwork: PathNetwork, spots: DraftSpot[], gates: DraftFacility[]): SnappedArea {
  const network = insertSnapNodes(inputNetwork, [
    ...spots.map((spot) => ({ lat: spot.lat, lng: spot.lng, maxOffsetM: getMaxOffsetM(spot) })),
    ...gates.map((gate) => ({ lat: gate.lat, lng: gate.lng, maxOffsetM: MAX_GATE_PATH_DISTANCE_M })),
  ]);
  const nodeIndex = new SpatialIndex(uniq(network.flatMap((way) => way.nodes)), (center) => ({ center, radiusM: 0 }));
  const findNodes = (position: Position, maxDistanceM: number): Position[] =>
    nodeIndex.findNearest(position, { maxCount: Infinity, maxDistanceM, isMatch: () => true });
  const nodesBySpot = new Map(spots.map((spot) => [spot, findNodes(spot, getMaxOffsetM(spot))]));

  // A gate snaps to the whole network, so that one with steps behind it does not count as free of steps.
  const gateNodes = new Map<DraftFacility, Position>();
  for (const gate of gates) {
    const [node] = findNodes(gate, MAX_GATE_PATH_DISTANCE_M);
    if (node) gateNodes.set(gate, node);
  }
  return { network, nodesBySpot, gateNodes };
}

/** Returns the most prominent set of spots that usable ways connect to each other, to an entrance and to an exit. */
export function findStops(area: SnappedArea, isWayUsable: (way: PathWay) => boolean): Stop[] {
  const usableWays = area.network.filter(isWayUsable);
  const graph = buildPathGraph(usableWays);
  const stopSets: Stop[][] = [];
  for (const component of findComponents(usableWays)) {
    const spotNodes = new Map<DraftSpot, Position>();
    for (const [spot, nodes] of area.nodesBySpot) {
      const node = nodes.find((candidate) => component.has(candidate));
      if (node) spotNodes.set(spot, node);
    }
    if (spotNodes.size > 0) stopSets.push(buildStops(graph, spotNodes, area.gateNodes));
  }
  return maxBy(stopSets, (stops) => sumBy(stops, (stop) => stop.spot.prominence)) ?? [];
}
