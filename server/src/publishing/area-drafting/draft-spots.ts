import { minBy, uniqBy } from "es-toolkit";
import { isInsidePolygon } from "../../geo/boundary.ts";
import { roundPosition } from "../../geo/coordinates.ts";
import { getDistanceM } from "../../geo/distance.ts";
import { interpolatePosition, listSegments, projectOntoSegment } from "../../geo/segments.ts";
import type { Position } from "../../schemas/position.ts";
import { getOutlineDistanceM } from "../osm-import/osm-features.ts";
import type { OsmFeature } from "../osm-import/osmium.ts";
import { MAX_SNAP_DISTANCE_M } from "../path-network/edge-snapping.ts";
import type { PathNetwork } from "../path-network/path-network.ts";
import { TRIGGER_RADIUS_SHARE } from "../path-network/route-line.ts";
import type { AreaBoundary } from "./draft-input.ts";
import type { Sight } from "./sights.ts";
import { createIdGenerator } from "./slugs.ts";

const MIN_TRIGGER_RADIUS_M = 20;
const MAX_TRIGGER_RADIUS_M = 30;
const MAX_PATH_OFFSET_M = Math.floor(MIN_TRIGGER_RADIUS_M * TRIGGER_RADIUS_SHARE);

export interface DraftSpot extends Sight {
  id: string;
  triggerRadiusM: number;
}

interface SpotSelection {
  /** The most prominent first. */
  spots: DraftSpot[];
  /** Sights that rank high enough, but that no connected path comes near. */
  unreachableSights: Sight[];
}

function isNearFeature(position: Position, feature: OsmFeature): boolean {
  const { geometry } = feature;
  if (geometry.type === "MultiPolygon" && isInsidePolygon(position, geometry)) return true;
  return getOutlineDistanceM(position, feature) <= MAX_SNAP_DISTANCE_M;
}

/** Moves the sight's center towards the nearest path, until a walker on that path would trigger it. */
function findSpotPosition(sight: Sight, network: PathNetwork): Position | null {
  const pathPoints = network
    .flatMap((way) => listSegments(way.nodes))
    .map((segment) => projectOntoSegment(sight, segment));
  const pathPoint = minBy(pathPoints, (point) => getDistanceM(sight, point)) ?? sight;
  if (!isNearFeature(pathPoint, sight.feature)) return null;

  const fraction = Math.min(1, MAX_PATH_OFFSET_M / getDistanceM(pathPoint, sight));
  return roundPosition(interpolatePosition({ start: pathPoint, end: sight }, fraction));
}

function hasConflict(sight: Sight, other: Sight): boolean {
  return sight.name.en === other.name.en || getDistanceM(sight, other) < 2 * MIN_TRIGGER_RADIUS_M;
}

/** Half the distance to the nearest other spot at most, so that no two radii overlap. */
function getTriggerRadiusM(sight: Sight, sights: Sight[]): number {
  const distancesM = sights.filter((other) => other !== sight).map((other) => getDistanceM(sight, other));
  return Math.min(MAX_TRIGGER_RADIUS_M, Math.floor(Math.min(...distancesM) / 2));
}

function convertToSpots(sights: Sight[], getRadiusM: (sight: Sight) => number): DraftSpot[] {
  const generateId = createIdGenerator(["intro", "cover"]);
  return sights.map((sight) => ({
    ...sight,
    id: generateId(sight.name.en, sight.feature.id.replace(/\W+/g, "-")),
    triggerRadiusM: getRadiusM(sight),
  }));
}

/** Exhibits keep their positions, and their radii may overlap. */
export function selectExhibits(sights: Sight[], maxSpotCount: number): DraftSpot[] {
  const exhibits = uniqBy(sights, (sight) => sight.name.en).slice(0, maxSpotCount);
  return convertToSpots(exhibits, () => MAX_TRIGGER_RADIUS_M);
}

export function selectSpots(
  sights: Sight[],
  area: { boundary: AreaBoundary; mainNetwork: PathNetwork },
  maxSpotCount: number,
): SpotSelection {
  const selectedSights: Sight[] = [];
  const unreachableSights: Sight[] = [];
  for (const sight of sights) {
    if (selectedSights.length >= maxSpotCount) break;
    const position = findSpotPosition(sight, area.mainNetwork);
    const movedSight = { ...sight, ...position };
    if (!position || !isInsidePolygon(position, area.boundary.geometry)) unreachableSights.push(sight);
    else if (!selectedSights.some((other) => hasConflict(movedSight, other))) selectedSights.push(movedSight);
  }

  const spots = convertToSpots(selectedSights, (sight) => getTriggerRadiusM(sight, selectedSights));
  return { spots, unreachableSights };
}
