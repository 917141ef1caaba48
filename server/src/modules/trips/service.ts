import { ApiError } from "../../api-error.ts";
import type { Database } from "../../database/connection.ts";
import { runUserTransaction } from "../account/repository.ts";
import { countTrips, findStoredTrip, insertTripVersion, updateTripVersion } from "./repository.ts";
import type { TripContent, TripVersion, TripWriteResult } from "./schemas.ts";
import { compareTripVersions } from "./version-order.ts";

const MAX_TRIPS_PER_ACCOUNT = 500;

function createTripNotFoundError(tripId: string): ApiError {
  return new ApiError("not_found", `The account has no trip with id ${tripId}`);
}

async function assertTripCapacity(transaction: Database, userId: string): Promise<void> {
  if ((await countTrips(transaction, userId)) < MAX_TRIPS_PER_ACCOUNT) return;
  throw new ApiError("trip_limit_reached", `An account can have at most ${MAX_TRIPS_PER_ACCOUNT} trips`);
}

/** Sorts the stops, so that two uploads of the same trip compare as identical. */
export function buildTripVersion(tripId: string, content: TripContent): TripVersion {
  const stops = content.stops.toSorted(
    (first, second) => first.dayIndex - second.dayIndex || first.order - second.order,
  );
  return { id: tripId, updatedAt: content.updatedAt, trip: { id: tripId, ...content, stops } };
}

export async function getTripVersion(database: Database, userId: string, tripId: string): Promise<TripVersion> {
  const stored = await findStoredTrip(database, tripId);
  if (stored?.userId !== userId) throw createTripNotFoundError(tripId);
  return stored.version;
}

/**
 * Stores `version`, an edit or a tombstone, unless the stored version wins. The server's clock is not consulted.
 * Given a `cursor`, it replaces only a version that the client has already pulled.
 */
export function writeTripVersion(
  database: Database,
  userId: string,
  version: TripVersion,
  cursor?: string,
): Promise<TripWriteResult> {
  return runUserTransaction(database, userId, async (transaction) => {
    const stored = await findStoredTrip(transaction, version.id);
    if (stored && stored.userId !== userId) throw createTripNotFoundError(version.id);

    if (!stored) {
      if (version.trip !== null) await assertTripCapacity(transaction, userId);
      // The lock covers this user only, so another user can have inserted the id since the read.
      const isInserted = await insertTripVersion(transaction, userId, version);
      if (!isInserted) throw createTripNotFoundError(version.id);
      return { isAccepted: true, version };
    }

    const comparison = compareTripVersions(version, stored.version);
    if (comparison <= 0) return { isAccepted: comparison === 0, version: stored.version };

    if (cursor !== undefined && stored.revision > Number(cursor)) {
      throw new ApiError("trip_changed", `Trip ${version.id} changed after cursor ${cursor}; pull it before writing`);
    }

    const isRestoration = stored.version.trip === null && version.trip !== null;
    if (isRestoration) await assertTripCapacity(transaction, userId);
    await updateTripVersion(transaction, userId, version);
    return { isAccepted: true, version };
  });
}
