import { convertToCoordinate, roundPosition } from "../../src/geo/coordinates.ts";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../src/geo/distance.ts";

// Geometry fixtures are written as [x, y]: meters east and north of this origin.
const ORIGIN = { lat: 45.1, lng: 7.1 };
const METERS_PER_LNG_DEGREE = METERS_PER_DEGREE * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);

export function buildPosition(x, y) {
  return roundPosition({ lat: ORIGIN.lat + y / METERS_PER_DEGREE, lng: ORIGIN.lng + x / METERS_PER_LNG_DEGREE });
}

function convertToGridPoint({ lat, lng }) {
  const point = [(lng - ORIGIN.lng) * METERS_PER_LNG_DEGREE, (lat - ORIGIN.lat) * METERS_PER_DEGREE];
  // Adding 0 turns -0 into 0.
  return point.map((meters) => Math.round(meters) + 0);
}

/** `points` has the syntax of an SVG polyline: "0,0 100,0". */
export function parseGridPoints(points) {
  return points.split(" ").map((point) => buildPosition(...point.split(",").map(Number)));
}

export function formatGridPoints(positions) {
  return positions.map(convertToGridPoint).join(" ");
}

export function buildPoint(x, y, tags) {
  const coordinates = convertToCoordinate(buildPosition(x, y));
  return { type: "Feature", id: `node/${x},${y}`, properties: tags, geometry: { type: "Point", coordinates } };
}

export function buildLine(points, tags = { highway: "footway" }) {
  const coordinates = parseGridPoints(points).map(convertToCoordinate);
  return { type: "Feature", id: `way/${points}`, properties: tags, geometry: { type: "LineString", coordinates } };
}

export function buildRectangle([west, south, east, north], tags = {}) {
  const outline = buildLine(
    `${west},${south} ${east},${south} ${east},${north} ${west},${north} ${west},${south}`,
    tags,
  );
  return { ...outline, geometry: { type: "MultiPolygon", coordinates: [[outline.geometry.coordinates]] } };
}
