import { clamp } from "es-toolkit";
import LruCache from "quick-lru";
import type { Database } from "../../database/connection.ts";
import { getDistanceM } from "../../geo/distance.ts";
import { findNearestPlaces, type PlaceRow } from "./repository.ts";
import type { NearbyQuery } from "./schemas.ts";

const MIN_RADIUS_M = 25;
const DEFAULT_RADIUS_M = 250;
const MAX_RADIUS_M = 50_000;
const RADIUS_GROWTH_FACTOR = 4;
/** Allows for a lower density elsewhere in the cell. */
const RADIUS_MARGIN_FACTOR = 1.4;
const MAX_CACHED_CELL_COUNT = 10_000;

/** Returns, in no order, the `limit` nearest places within 50 km. */
export type PlaceFinder = (query: NearbyQuery) => Promise<PlaceRow[]>;

/** A cell is about 1 km wide. */
function getCellKey({ lat, lng, kind, limit }: NearbyQuery): string {
  return [lat.toFixed(2), lng.toFixed(2), kind, limit].join();
}

/**
 * The search widens until it has enough places. A radius that is too small costs further queries, and one that is too
 * large scans thousands of rows in a city center, so it starts from the radius that the cell last needed. The result
 * does not depend on the starting radius.
 */
export function createPlaceFinder(database: Database): PlaceFinder {
  const radiiByCell = new LruCache<string, number>({ maxSize: MAX_CACHED_CELL_COUNT });

  async function searchFromRadius(query: NearbyQuery, radiusM: number): Promise<PlaceRow[]> {
    const { kind, limit } = query;
    const candidates = await findNearestPlaces(database, { center: query, radiusM, kind, maxCount: limit });
    const rows = candidates.filter((row) => getDistanceM(query, row) <= radiusM);
    if (rows.length === limit || radiusM === MAX_RADIUS_M) return rows;
    return searchFromRadius(query, Math.min(radiusM * RADIUS_GROWTH_FACTOR, MAX_RADIUS_M));
  }

  return async (query) => {
    const cellKey = getCellKey(query);
    const rows = await searchFromRadius(query, radiiByCell.get(cellKey) ?? DEFAULT_RADIUS_M);

    const distancesM = rows.map((row) => getDistanceM(query, row));
    const requiredRadiusM = rows.length < query.limit ? MAX_RADIUS_M : Math.max(...distancesM);
    radiiByCell.set(cellKey, clamp(requiredRadiusM * RADIUS_MARGIN_FACTOR, MIN_RADIUS_M, MAX_RADIUS_M));
    return rows;
  };
}
