import { bbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Geometry, Polygon, Position } from "geojson";

/** Returns a test for positions strictly inside `polygon`. Its `bbox` member lets Turf reject distant ones at once. */
export function createContainmentTest(polygon: Polygon): (position: Position) => boolean {
  const polygonWithBox = { ...polygon, bbox: bbox(polygon) };
  return (position) => booleanPointInPolygon(position, polygonWithBox, { ignoreBoundary: true });
}

// These functions return the coordinates of a single or multi-part geometry, and none for a geometry of another type.

export function getPolygonParts(geometry: Geometry): Position[][][] {
  if (geometry.type === "Polygon") return [geometry.coordinates];
  return geometry.type === "MultiPolygon" ? geometry.coordinates : [];
}

export function getLineParts(geometry: Geometry): Position[][] {
  if (geometry.type === "LineString") return [geometry.coordinates];
  return geometry.type === "MultiLineString" ? geometry.coordinates : [];
}

export function getPointParts(geometry: Geometry): Position[] {
  if (geometry.type === "Point") return [geometry.coordinates];
  return geometry.type === "MultiPoint" ? geometry.coordinates : [];
}
