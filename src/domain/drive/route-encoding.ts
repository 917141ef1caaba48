import { encode } from "@googlemaps/polyline-codec";
import simplify from "simplify-js";
import type { Position } from "../geo/position";

/** At most 334 m, which is within the API's margin of 500 m for a simplified route. */
const SIMPLIFICATION_TOLERANCE_DEG = 0.003;
/** A point takes up to 12 characters, and the API accepts 4,000. */
const MAX_SEGMENTS_PER_SECTION = 300;

/** Encodes `path` as consecutive polylines, each short enough for a query string. */
export function encodeRouteSections(path: Position[]): string[] {
  const points = simplify(
    path.map(({ lat, lng }) => ({ x: lng, y: lat })),
    SIMPLIFICATION_TOLERANCE_DEG,
    true,
  );
  const sections: string[] = [];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += MAX_SEGMENTS_PER_SECTION) {
    const sectionPoints = points.slice(startIndex, startIndex + MAX_SEGMENTS_PER_SECTION + 1);
    sections.push(encode(sectionPoints.map(({ x, y }) => ({ lat: y, lng: x }))));
  }
  return sections;
}
