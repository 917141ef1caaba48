import type { TripVersion } from "@/domain/trip/trip-versions";
import { buildErrorResponse } from "../fakes/fake-network";

const PAGE_SIZE = 2;

/** The API's order of versions: the later `updatedAt`, then a deletion, then the greater JSON text. */
function getSortKey({ updatedAt, trip }: TripVersion) {
  return `${updatedAt} ${trip ? 0 : 1} ${JSON.stringify(trip)}`;
}

/** The API's trip storage, which several fake phones can share. trip-server-contract.spec.ts compares the two. */
export function createFakeTripServer(maxTripCount = 500) {
  const changeLogsByUserId: Record<string, TripVersion[]> = {};
  const getChangeLog = (userId: string) => (changeLogsByUserId[userId] ??= []);

  function listChanges(userId: string) {
    const changeLog = getChangeLog(userId);
    return changeLog
      .map((version, index) => ({ version, revision: index + 1 }))
      .filter(({ version }) => changeLog.findLast(({ id }) => id === version.id) === version);
  }

  function listTrips(userId = "user-ana") {
    return listChanges(userId).flatMap(({ version }) => version.trip ?? []);
  }

  return {
    listTrips,
    listTripNames: (userId?: string) => listTrips(userId).map((trip) => trip.name),
    readPage(userId: string, cursor: number) {
      const changes = listChanges(userId).filter(({ revision }) => revision > cursor);
      const page = changes.slice(0, PAGE_SIZE);
      const nextCursor = String(page.at(-1)?.revision ?? cursor);
      return { versions: page.map(({ version }) => version), nextCursor, hasMore: changes.length > PAGE_SIZE };
    },
    writeVersion(userId: string, version: TripVersion, cursor = Infinity) {
      const stored = getChangeLog(userId).findLast(({ id }) => id === version.id);
      if (stored && getSortKey(stored) >= getSortKey(version)) {
        return { isAccepted: getSortKey(stored) === getSortKey(version), version: stored };
      }
      if (getChangeLog(userId).indexOf(stored) + 1 > cursor) return buildErrorResponse(409, "trip_changed");

      const isOverLimit = version.trip && !stored?.trip && listTrips(userId).length >= maxTripCount;
      if (isOverLimit) return buildErrorResponse(409, "trip_limit_reached");

      getChangeLog(userId).push(version);
      return { isAccepted: true, version };
    },
  };
}
