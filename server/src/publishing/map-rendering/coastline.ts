import { bboxClip } from "@turf/bbox-clip";
import { booleanClockwise } from "@turf/boolean-clockwise";
import type { Position } from "geojson";
import { createContainmentTest, getLineParts } from "../../geo/geojson-geometry.ts";
import type { TaggedFeature } from "./map-features.ts";

export type Box = [west: number, south: number, east: number, north: number];

const SIDE_COUNT = 4;

/** A position on the outline of a box. `offset` counts sides clockwise from the north-west corner, from 0 to 4. */
interface OutlinePoint {
  position: Position;
  offset: number;
}

/** A coastline from where it enters a box to where it leaves it. */
interface Crossing {
  line: Position[];
  entry: OutlinePoint;
  exit: OutlinePoint;
}

function isClosed(line: Position[]): boolean {
  return String(line[0]) === String(line.at(-1));
}

function joinLines(lines: Position[][]): Position[][] {
  const linesByStart = new Map(lines.map((line) => [String(line[0]), line]));
  for (const [startKey, firstLine] of linesByStart) {
    let line = firstLine;
    while (!isClosed(line)) {
      const endKey = String(line.at(-1));
      const nextLine = linesByStart.get(endKey);
      if (nextLine === undefined) break;
      linesByStart.delete(endKey);
      line = line.concat(nextLine.slice(1));
    }
    linesByStart.set(startKey, line);
  }
  return [...linesByStart.values()];
}

/** A coastline ends inside the box where the extract does. It then continues to the nearest side. */
function snapToOutline([lng = 0, lat = 0]: Position = [], [west, south, east, north]: Box): OutlinePoint {
  const x = (lng - west) / (east - west);
  const y = (north - lat) / (north - south);
  const minDistance = Math.min(y, 1 - x, 1 - y, x);
  if (minDistance === y) return { position: [lng, north], offset: x };
  if (minDistance === 1 - x) return { position: [east, lat], offset: 1 + y };
  if (minDistance === 1 - y) return { position: [lng, south], offset: 3 - x };
  return { position: [west, lat], offset: 4 - y };
}

function getCorners([west, south, east, north]: Box): Position[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

function getClockwiseDistance(from: OutlinePoint, to: OutlinePoint): number {
  return (to.offset - from.offset + SIDE_COUNT) % SIDE_COUNT;
}

function getCornersBetween(from: OutlinePoint, to: OutlinePoint, box: Box): Position[] {
  const endOffset = from.offset + getClockwiseDistance(from, to);
  return [...getCorners(box), ...getCorners(box)].slice(Math.floor(from.offset) + 1, Math.ceil(endOffset));
}

/** The sea is on the right of a coastline, so a ring continues clockwise along the box from an exit to an entry. */
function traceSeaRings(crossings: Crossing[], box: Box): Position[][] {
  const rings: Position[][] = [];
  const unvisited = new Set(crossings);
  for (const firstCrossing of unvisited) {
    let ring: Position[] = [];
    let crossing = firstCrossing;
    while (unvisited.delete(crossing)) {
      const { entry, line, exit } = crossing;
      const [nextCrossing = crossing] = crossings.toSorted(
        (first, second) => getClockwiseDistance(exit, first.entry) - getClockwiseDistance(exit, second.entry),
      );
      ring = [...ring, entry.position, ...line, exit.position, ...getCornersBetween(exit, nextCrossing.entry, box)];
      crossing = nextCrossing;
    }
    rings.push([...ring, firstCrossing.entry.position]);
  }
  return rings;
}

function createPolygonFeature(kind: "sea" | "land", ring: Position[]): TaggedFeature {
  return { type: "Feature", properties: { kind }, geometry: { type: "Polygon", coordinates: [ring] } };
}

function createRingTest(ring: Position[]): (position: Position) => boolean {
  return createContainmentTest({ type: "Polygon", coordinates: [ring] });
}

/** A fragment of coastline can close on the wrong side, which puts most of the known land in the sea. */
function removeInvertedSeas(seas: Position[][], islands: Position[][], landPositions: Position[]): Position[][] {
  const islandTests = islands.map(createRingTest);
  const mainland = landPositions.filter((position) => !islandTests.some((isOnIsland) => isOnIsland(position)));
  return seas.filter((ring) => mainland.filter(createRingTest(ring)).length <= landPositions.length / 2);
}

/** Converts OpenStreetMap coastline ways, which have the land on their left, into the sea and islands within `box`. */
export function convertCoastlines(coastlines: Position[][], box: Box, landPositions: Position[]): TaggedFeature[] {
  const clipped = bboxClip({ type: "MultiLineString", coordinates: coastlines }, box);
  const lines = joinLines(getLineParts(clipped.geometry));
  const crossings = lines
    .filter((line) => !isClosed(line))
    .map((line) => ({ line, entry: snapToOutline(line[0], box), exit: snapToOutline(line.at(-1), box) }));
  const closedRings = lines.filter((line) => isClosed(line) && line.length > 3);
  const islands = closedRings.filter((ring) => !booleanClockwise(ring));
  const seas = [...traceSeaRings(crossings, box), ...closedRings.filter((ring) => booleanClockwise(ring))];
  if (seas.length === 0 && islands.length > 0) seas.push([...getCorners(box), ...getCorners(box).slice(0, 1)]);
  return [
    ...removeInvertedSeas(seas, islands, landPositions).map((ring) => createPolygonFeature("sea", ring)),
    ...islands.map((ring) => createPolygonFeature("land", ring)),
  ];
}
