import { bbox as getBox } from "@turf/bbox";
import { buffer as expandPolygon } from "@turf/buffer";
import { lineIntersect as findIntersections } from "@turf/line-intersect";
import type { LineString, Polygon } from "geojson";
import { isInsidePolygon } from "../../geo/boundary.ts";
import { convertToCoordinate, convertToPosition, getPositionKey } from "../../geo/coordinates.ts";
import { listSegments } from "../../geo/segments.ts";
import type { Position } from "../../schemas/position.ts";
import { getOutlines } from "../osm-import/osm-features.ts";
import type { OsmFeature } from "../osm-import/osmium.ts";
import type { OsmLine } from "../path-network/path-network.ts";
import { getWalkingDirection, isClosedAccess, isWalkable, type OsmTags } from "../path-network/way-rules.ts";
import { getPlazaLines } from "./plaza-paths.ts";

/** A path that the boundary was traced along still counts as inside. */
const BOUNDARY_TOLERANCE_M = 3;
/** The tags that routing or the map renderer reads. */
const PATH_TAG_KEYS = new Set(["highway", "surface", "sac_scale", "steps", "tunnel", "bridge", "footway", "indoor"]);

interface TaggedLine {
  positions: Position[];
  tags: OsmTags;
}

interface WalkablePaths {
  /** The content of paths.geojson. */
  paths: OsmLine[];
  /** The points at which a path leaves the area. */
  boundaryCrossings: Position[];
}

/** A closed way is a loop unless it has `area=yes`. */
function isWalkableFeature({ id, geometry, properties: tags }: OsmFeature): boolean {
  const isPlaza = geometry.type === "MultiPolygon" && (tags.area === "yes" || id.startsWith("relation/"));
  return isWalkable(tags) && (geometry.type === "LineString" || isPlaza);
}

function isClosedBarrier({ geometry, properties: tags }: OsmFeature): boolean {
  return geometry.type === "Point" && tags.barrier !== undefined && isClosedAccess(tags.foot ?? tags.access);
}

export function getPositionKeys(features: OsmFeature[]): Set<string> {
  return new Set(features.flatMap((feature) => getOutlines(feature).flat()).map(getPositionKey));
}

function findJunctionKeys(ways: OsmFeature[]): Set<string> {
  const visitedKeys = new Set<string>();
  const junctionKeys = new Set<string>();
  for (const key of ways.flatMap((way) => [...getPositionKeys([way])])) {
    if (visitedKeys.has(key)) junctionKeys.add(key);
    visitedKeys.add(key);
  }
  return junctionKeys;
}

/** In the result `oneway` binds walkers, in the direction of the line. */
function convertToLines({ geometry, properties }: OsmFeature, junctionKeys: Set<string>): TaggedLine[] {
  const tags = Object.fromEntries(Object.entries(properties).filter(([key]) => PATH_TAG_KEYS.has(key)));
  if (geometry.type === "Point") return [];
  if (geometry.type === "MultiPolygon") {
    const isJunction = (position: Position): boolean => junctionKeys.has(getPositionKey(position));
    return geometry.coordinates
      .flatMap((coordinates) => getPlazaLines({ type: "Polygon", coordinates }, isJunction))
      .map((positions) => ({ positions, tags: { ...tags, area: "yes" } }));
  }

  const positions = geometry.coordinates.map(convertToPosition);
  const direction = getWalkingDirection(properties);
  if (direction === "backward") positions.reverse();
  return [{ positions, tags: direction === "both" ? tags : { ...tags, oneway: "yes" } }];
}

function buildLineString(positions: Position[]): LineString {
  return { type: "LineString", coordinates: positions.map(convertToCoordinate) };
}

/** Keeps each walkable segment that has an end in the area, so a route never takes a shortcut outside it. */
export function extractWalkablePaths(features: OsmFeature[], boundary: Polygon): WalkablePaths {
  const expandedBoundary = expandPolygon(boundary, BOUNDARY_TOLERANCE_M, { units: "meters" })?.geometry ?? boundary;
  const extent = { ...expandedBoundary, bbox: getBox(expandedBoundary) };
  const closedKeys = getPositionKeys(features.filter(isClosedBarrier));
  const isInside = (position: Position): boolean => isInsidePolygon(position, extent);
  const isClosed = (position: Position): boolean => closedKeys.has(getPositionKey(position));

  const ways = features.filter(isWalkableFeature);
  const junctionKeys = findJunctionKeys(ways);
  const parts: TaggedLine[] = [];
  const boundaryCrossings: Position[] = [];
  for (const { positions, tags } of ways.flatMap((way) => convertToLines(way, junctionKeys))) {
    for (const { start, end } of listSegments(positions)) {
      const insideEndCount = [start, end].filter(isInside).length;
      if (insideEndCount === 0 || isClosed(start) || isClosed(end)) continue;

      const lastPart = parts.at(-1);
      if (lastPart?.positions.at(-1) === start) lastPart.positions.push(end);
      else parts.push({ positions: [start, end], tags });

      if (insideEndCount === 2) continue;
      const intersections = findIntersections(buildLineString([start, end]), extent).features;
      boundaryCrossings.push(...intersections.map((point) => convertToPosition(point.geometry.coordinates)));
    }
  }

  const paths = parts.map(({ positions, tags }): OsmLine => ({
    type: "Feature",
    properties: tags,
    geometry: buildLineString(positions),
  }));
  return { paths, boundaryCrossings };
}
