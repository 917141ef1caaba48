import { maxBy, uniqWith } from "es-toolkit";
import { getDistanceToBoundaryM, isInsidePolygon } from "../../geo/boundary.ts";
import { convertToPosition, getPositionKey } from "../../geo/coordinates.ts";
import { getDistanceM } from "../../geo/distance.ts";
import type { LocalizedText } from "../../localized-text.ts";
import type { Position } from "../../schemas/position.ts";
import { getGeometryPosition, getOsmNames, getOutlineDistanceM } from "../osm-import/osm-features.ts";
import type { OsmFeature } from "../osm-import/osmium.ts";
import {
  getAmenityKind,
  getGateKind,
  isBuildingWithDoors,
  isCustomersOnly,
  isGatehouse,
} from "../osm-import/tag-rules.ts";
import { getDistanceToNetworkM } from "../path-network/edge-snapping.ts";
import type { PathNetwork } from "../path-network/path-network.ts";
import type { AreaBoundary } from "./draft-input.ts";
import { getProminence } from "./prominence.ts";
import { createIdGenerator } from "./slugs.ts";
import { getPositionKeys } from "./walkable-paths.ts";

export const MAX_GATE_PATH_DISTANCE_M = 10;
const MAX_GATE_BOUNDARY_DISTANCE_M = 30;
const MAX_GATEHOUSE_DISTANCE_M = 50;
const MAX_TICKET_OFFICE_DISTANCE_M = 100;
const MERGE_DISTANCE_M = 30;

interface FacilityCandidate extends Position {
  kind: "entrance" | "exit" | "toilet" | "ticket";
  name: LocalizedText | null;
  isCustomersOnly: boolean;
  /** Null for a point where a path crosses the boundary at no mapped gate. */
  feature: OsmFeature | null;
}

export interface DraftFacility extends FacilityCandidate {
  id: string;
}

interface AreaLayout {
  boundary: AreaBoundary;
  network: PathNetwork;
  boundaryCrossings: Position[];
}

function getDistanceToOuterRingM(position: Position, { geometry }: AreaBoundary): number {
  const [outerRing = []] = geometry.coordinates;
  return getDistanceToBoundaryM(position, outerRing.map(convertToPosition));
}

function buildCandidate(feature: OsmFeature, kind: FacilityCandidate["kind"]): FacilityCandidate {
  const { geometry, properties: tags } = feature;
  const details = { name: getOsmNames(tags), isCustomersOnly: kind === "toilet" && isCustomersOnly(tags) };
  return { kind, ...getGeometryPosition(geometry), ...details, feature };
}

function findTaggedGates(features: OsmFeature[], { boundary, network }: AreaLayout): FacilityCandidate[] {
  const buildings = features.filter(({ id, properties }) => id !== boundary.id && isBuildingWithDoors(properties));
  const doorKeys = getPositionKeys(buildings);
  const gates: FacilityCandidate[] = [];
  for (const feature of features) {
    const kind = feature.geometry.type === "Point" && getGateKind(feature.properties);
    if (!kind) continue;
    const gate = buildCandidate(feature, kind);
    if (doorKeys.has(getPositionKey(gate)) || getDistanceToOuterRingM(gate, boundary) > MAX_GATE_BOUNDARY_DISTANCE_M) {
      continue;
    }
    if (network.length === 0 || getDistanceToNetworkM(network, gate) <= MAX_GATE_PATH_DISTANCE_M) gates.push(gate);
  }
  // The first gate of a cluster represents it.
  return gates.sort((first, second) => Number(second.name !== null) - Number(first.name !== null));
}

function findGates(features: OsmFeature[], area: AreaLayout): FacilityCandidate[] {
  const taggedGates = findTaggedGates(features, area);
  const untaggedGates = area.boundaryCrossings
    .filter((crossing) => taggedGates.every((gate) => getDistanceM(gate, crossing) > MERGE_DISTANCE_M))
    .map((crossing): FacilityCandidate => ({
      kind: "entrance",
      ...crossing,
      name: null,
      isCustomersOnly: false,
      feature: null,
    }));
  const gatehouses = features.filter((feature) => isGatehouse(feature.properties));

  return [...taggedGates, ...untaggedGates].map((gate) => {
    const nearGatehouses = gatehouses.filter(
      (feature) => getOutlineDistanceM(gate, feature) <= MAX_GATEHOUSE_DISTANCE_M,
    );
    const gatehouse = maxBy(nearGatehouses, getProminence);
    if (!gatehouse || gate.name) return gate;
    return { ...gate, name: getOsmNames(gatehouse.properties), feature: gatehouse };
  });
}

function findAmenities(features: OsmFeature[], boundary: AreaBoundary): FacilityCandidate[] {
  const amenities: FacilityCandidate[] = [];
  for (const feature of features) {
    const kind = feature.geometry.type !== "LineString" && getAmenityKind(feature.properties);
    if (!kind) continue;
    const amenity = buildCandidate(feature, kind);
    const isNearbyTicketOffice =
      kind === "ticket" && getDistanceToOuterRingM(amenity, boundary) <= MAX_TICKET_OFFICE_DISTANCE_M;
    if (isNearbyTicketOffice || isInsidePolygon(amenity, boundary.geometry)) amenities.push(amenity);
  }
  return amenities.sort((first, second) => first.kind.localeCompare(second.kind));
}

/** Tagged gates come first, then the points where paths cross the boundary, then ticket offices and toilets. */
export function findFacilities(features: OsmFeature[], area: AreaLayout): DraftFacility[] {
  const gates = uniqWith(
    findGates(features, area),
    (first, second) => first.kind === second.kind && getDistanceM(first, second) <= MERGE_DISTANCE_M,
  );
  const generateId = createIdGenerator();
  return [...gates, ...findAmenities(features, area.boundary)].map((candidate) => ({
    ...candidate,
    id: generateId(undefined, candidate.kind),
  }));
}
