import { convertToCoordinate, roundPosition } from "../../src/geo/coordinates.ts";
import { getLongitudeScale, METERS_PER_DEGREE } from "../../src/geo/distance.ts";

export const ORIGIN = { lat: 45.1, lng: 7.1 };

/** Geometry builders whose `x` and `y` are meters east and north of `origin`. */
export function createMetricGrid(origin) {
  const metersPerLngDegree = METERS_PER_DEGREE * getLongitudeScale(origin.lat);

  function buildPosition(x, y) {
    return roundPosition({ lat: origin.lat + y / METERS_PER_DEGREE, lng: origin.lng + x / metersPerLngDegree });
  }

  function formatGridPoint({ lat, lng }) {
    const x = Math.round((lng - origin.lng) * metersPerLngDegree);
    const y = Math.round((lat - origin.lat) * METERS_PER_DEGREE);
    return `${x},${y}`;
  }

  /** `points` has the syntax of an SVG polyline: "0,0 100,0". */
  function parseGridPoints(points) {
    return points.split(" ").map((point) => buildPosition(...point.split(",").map(Number)));
  }

  function formatGridPoints(positions) {
    return positions.map(formatGridPoint).join(" ");
  }

  function buildPoint(x, y, tags) {
    const coordinates = convertToCoordinate(buildPosition(x, y));
    return { type: "Feature", id: `node/${x},${y}`, properties: tags, geometry: { type: "Point", coordinates } };
  }

  function buildLine(points, tags = { highway: "footway" }) {
    const coordinates = parseGridPoints(points).map(convertToCoordinate);
    return { type: "Feature", id: `way/${points}`, properties: tags, geometry: { type: "LineString", coordinates } };
  }

  function buildRing(west, south, east, north) {
    const corners = `${west},${south} ${east},${south} ${east},${north} ${west},${north} ${west},${south}`;
    return parseGridPoints(corners).map(convertToCoordinate);
  }

  /** `box` is [west, south, east, north]. The geometry is a MultiPolygon, as osmium exports it. */
  function buildRectangle(box, tags = {}) {
    const geometry = { type: "MultiPolygon", coordinates: [[buildRing(...box)]] };
    return { type: "Feature", id: `way/${box}`, properties: tags, geometry };
  }

  return { buildPosition, parseGridPoints, formatGridPoints, buildPoint, buildLine, buildRing, buildRectangle };
}

export const { buildPosition, parseGridPoints, formatGridPoints, buildPoint, buildLine, buildRing, buildRectangle } =
  createMetricGrid(ORIGIN);
