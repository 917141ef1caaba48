import { encode } from "@googlemaps/polyline-codec";
import simplify from "simplify-js";
import { getPathLengthM } from "../geo/polyline";
import type { Position } from "../geo/position";

/** At most 334 m, which is within the API's margin of 500 m for a simplified route. */
const SIMPLIFICATION_TOLERANCE_DEG = 0.003;
/** A point takes up to 12 characters, and the API accepts 4,000. */
const MAX_SEGMENTS_PER_SECTION = 300;
/** The API accepts 6,000 km. */
const MAX_SECTION_LENGTH_M = 5_000_000;

function simplifyPath(path: Position[]): Position[] {
  const points = path.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(points, SIMPLIFICATION_TOLERANCE_DEG, true).map(({ x, y }) => ({ lat: y, lng: x }));
}

function isWithinLimits(section: Position[]): boolean {
  return section.length - 1 <= MAX_SEGMENTS_PER_SECTION && getPathLengthM(section) <= MAX_SECTION_LENGTH_M;
}

/**
 * Encodes `path` as consecutive polylines within the API's limits.
 * A single segment longer than `MAX_SECTION_LENGTH_M` is not a road, and is omitted.
 */
export function encodeRouteSections(path: Position[]): string[] {
  const sections: Position[][] = [];
  let currentSection: Position[] = [];
  for (const position of simplifyPath(path)) {
    if (!isWithinLimits([...currentSection, position])) {
      sections.push(currentSection);
      currentSection = currentSection.slice(-1);
    }
    currentSection.push(position);
  }
  sections.push(currentSection);

  return sections.filter((section) => section.length > 1 && isWithinLimits(section)).map((section) => encode(section));
}
