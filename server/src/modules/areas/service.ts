import { ApiError } from "../../api-error.ts";
import type { Database } from "../../database/connection.ts";
import { getDistanceM } from "../../geo/distance.ts";
import type { Position } from "../../schemas/position.ts";
import { getQueryPosition } from "../../schemas/query-parameters.ts";
import type { CatalogSnapshot } from "../catalog/catalog-snapshot.ts";
import type { AreaListing } from "../catalog/listings.ts";
import { getPage } from "../catalog/pagination.ts";
import { findAreaDocument } from "./repository.ts";
import { resolveAreaLanguage, serializeAreaList, toAreaSummary } from "./responses.ts";
import type { AreaQuery, AreaSummary } from "./schemas.ts";

/** An area this close to a road counts as scenery along it. */
const SCENERY_MARGIN_M = 1500;

export function createAreaNotFoundError(areaId: string): ApiError {
  return new ApiError("not_found", `No area has id "${areaId}"`);
}

function findAreas(snapshot: CatalogSnapshot, query: AreaQuery, maxCount: number): AreaListing[] {
  const position = getQueryPosition(query);
  const isMatch = (area: AreaListing): boolean => query.type === undefined || area.type === query.type;

  if (query.cityId !== undefined) {
    const areas = (snapshot.areasByCityId.get(query.cityId) ?? []).filter(isMatch);
    if (!position) return areas;
    return areas.sort((first, second) => getDistanceM(position, first.center) - getDistanceM(position, second.center));
  }
  if (position) return snapshot.areaPositionIndex.findNearest(position, { maxCount, isMatch });
  return query.type === undefined ? snapshot.areas : (snapshot.areasByType.get(query.type) ?? []);
}

/** Returns an AreaPage as JSON. */
export function listAreas(snapshot: CatalogSnapshot, query: AreaQuery): Buffer {
  const { items, nextCursor } = getPage(query, (maxCount) => findAreas(snapshot, query, maxCount));
  return serializeAreaList(items, query.language, { nextCursor });
}

/** In the order in which `path` passes them. */
export function findAreasAlongPath(snapshot: CatalogSnapshot, path: Position[], language: string): AreaSummary[] {
  return snapshot.areaPositionIndex.findAlongPath(path, SCENERY_MARGIN_M).map((area) => toAreaSummary(area, language));
}

export async function getAreaDocument(
  database: Database,
  snapshot: CatalogSnapshot,
  { areaId, language }: { areaId: string; language: string },
): Promise<Buffer> {
  const area = snapshot.areasById.get(areaId);
  const document = area && (await findAreaDocument(database, areaId, resolveAreaLanguage(area, language)));
  if (!document) throw createAreaNotFoundError(areaId);
  return document;
}
