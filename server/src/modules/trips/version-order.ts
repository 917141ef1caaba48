import type { TripVersion } from "./schemas.ts";

/**
 * A total order on the versions of one trip, so that the winner does not depend on the order of arrival: the later
 * `updatedAt`, then a deletion, then the greater JSON text. Positive when `first` wins, 0 when they are identical.
 */
export function compareTripVersions(first: TripVersion, second: TripVersion): number {
  const timeDifferenceMs = Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  if (timeDifferenceMs !== 0) return timeDifferenceMs;

  const firstJson = JSON.stringify(first.trip);
  const secondJson = JSON.stringify(second.trip);
  if (firstJson === secondJson) return 0;
  if (first.trip === null) return 1;
  if (second.trip === null) return -1;
  return firstJson > secondJson ? 1 : -1;
}
