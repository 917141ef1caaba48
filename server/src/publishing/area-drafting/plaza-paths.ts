import type { Polygon } from "geojson";
import { isInsidePolygon } from "../../geo/boundary.ts";
import { convertToPosition } from "../../geo/coordinates.ts";
import { getDistanceM } from "../../geo/distance.ts";
import { interpolatePosition } from "../../geo/segments.ts";
import type { Position } from "../../schemas/position.ts";
import { getGeometryPosition } from "../osm-import/osm-features.ts";

/** Smaller than the thickness of a courtyard wall. */
const SAMPLE_INTERVAL_M = 0.5;

function isSegmentInside(start: Position, end: Position, plaza: Polygon): boolean {
  const lengthM = getDistanceM(start, end);
  for (let offsetM = SAMPLE_INTERVAL_M; offsetM < lengthM; offsetM += SAMPLE_INTERVAL_M) {
    const sample = interpolatePosition({ start, end }, offsetM / lengthM);
    if (!isInsidePolygon(sample, plaza)) return false;
  }
  return true;
}

/** Makes a pedestrian area routable: its outlines, and a line to its middle from each junction with a clear view. */
export function getPlazaLines(plaza: Polygon, isJunction: (position: Position) => boolean): Position[][] {
  const outlines = plaza.coordinates.map((ring) => ring.map(convertToPosition));
  const center = getGeometryPosition(plaza);
  const junctions = outlines
    .flatMap((outline) => outline.slice(1))
    .filter((position) => isJunction(position) && isSegmentInside(position, center, plaza));
  return [...outlines, ...junctions.map((junction) => [junction, center])];
}
