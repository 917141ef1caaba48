import type { Position as Coordinate } from "geojson";
import type { Position } from "../../schemas/position.ts";

/** Seven decimals, the precision of OpenStreetMap: about 1 cm. */
const COORDINATE_SCALE = 1e7;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

export function roundPosition({ lat, lng }: Position): Position {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

export function convertToPosition([lng = NaN, lat = NaN]: Coordinate): Position {
  return roundPosition({ lat, lng });
}

export function convertToCoordinate({ lat, lng }: Position): Coordinate {
  return [lng, lat];
}

/** Lines connect where they have positions with an equal key. */
export function getPositionKey({ lat, lng }: Position): string {
  return `${lat},${lng}`;
}
