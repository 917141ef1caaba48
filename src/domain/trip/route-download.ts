import { listLegEndpoints } from "./legs";
import type { Trip } from "./trip";

/** What a finished download of a trip's legs, and of the stories along them, has stored. */
export interface RouteDownload {
  tripId: string;
  legKeys: string[];
  language: string;
  storedStoryCount: number;
  lockedStoryCount: number;
  /** The areas of the trip that the catalog no longer has. */
  removedAreaIds: string[];
}

/** An unfinished download. It queues each area once, so a retry does not resume one that the user has paused. */
export interface PendingRouteDownload extends Pick<RouteDownload, "tripId" | "removedAreaIds"> {
  unqueuedAreaIds: string[];
}

export type RouteStaleReason = "route" | "access" | "language";

interface Conditions {
  language: string;
  canPlayPaidStories: boolean;
}

/** Null while `download` holds everything that a drive of `trip` can play. */
export function getRouteStaleReason(
  download: RouteDownload,
  trip: Trip,
  { language, canPlayPaidStories }: Conditions,
): RouteStaleReason | null {
  const storedKeys = new Set(download.legKeys);
  if (listLegEndpoints(trip.stops).some(({ key }) => !storedKeys.has(key))) return "route";
  if (canPlayPaidStories && download.lockedStoryCount > 0) return "access";
  return download.language === language ? null : "language";
}
