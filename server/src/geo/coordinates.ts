import { round } from "es-toolkit";
import type { Position as Coordinate } from "geojson";
import type { Position } from "../schemas/position.ts";

/** The precision of OpenStreetMap: about 1 cm. */
const COORDINATE_DECIMALS = 7;

export function roundPosition({ lat, lng }: Position): Position {
  return { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) };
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
