import { getQueryPosition } from "../../schemas/query-parameters.ts";
import type { CatalogSnapshot } from "../catalog/catalog-snapshot.ts";
import type { DriveStoryListing } from "../catalog/listings.ts";
import { getPage } from "../catalog/pagination.ts";
import { serializeDriveStoryList } from "./responses.ts";
import type { DriveStoryQuery } from "./schemas.ts";

/** A client simplifies a long route to fit it in a URL, which moves the line by up to this distance. */
const ROUTE_SIMPLIFICATION_MARGIN_M = 500;

function findDriveStories(snapshot: CatalogSnapshot, query: DriveStoryQuery, maxCount: number): DriveStoryListing[] {
  const { driveStories, driveStoriesByRegion, driveStoryPositionIndex: positionIndex } = snapshot;
  const position = getQueryPosition(query);
  const region = query.region?.toUpperCase();
  const isMatch = (story: DriveStoryListing): boolean =>
    (query.category === undefined || story.category === query.category) &&
    (region === undefined || story.regionCode?.toUpperCase() === region);

  if (query.route) return positionIndex.findAlongPath(query.route, ROUTE_SIMPLIFICATION_MARGIN_M).filter(isMatch);
  if (position) return positionIndex.findNearest(position, { maxCount, maxDistanceM: query.radiusM, isMatch });

  const candidates = region === undefined ? driveStories : (driveStoriesByRegion.get(region) ?? []);
  return candidates.values().filter(isMatch).take(maxCount).toArray();
}

/** Returns a DriveStoryPage as JSON. */
export function listDriveStories(snapshot: CatalogSnapshot, query: DriveStoryQuery): Buffer {
  const { items, nextCursor } = getPage(query, (maxCount) => findDriveStories(snapshot, query, maxCount));
  return serializeDriveStoryList(items, query.language, { nextCursor });
}
