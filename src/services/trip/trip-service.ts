import uuid from "react-native-uuid";
import {
  areTripsEqual,
  type StopPlace,
  type Trip,
  type TripDetails,
  type TripEdit,
  type TripStop,
} from "@/domain/trip/trip";
import { createStop, duplicateStop, insertStop, type StopTarget } from "@/domain/trip/trip-edits";
import { appendNameSuffix, assertTripLimits } from "@/domain/trip/trip-limits";
import { applyLocalChange, type TripConflict } from "@/domain/trip/trip-versions";
import { i18n } from "@/i18n/i18n";
import type { AuthService } from "../account/auth-service";
import type { SessionService } from "../account/session-service";
import type { ServiceContext } from "../service-context";
import { createTripStore } from "./trip-store";
import { startTripSync } from "./trip-sync";
import { formatTripText } from "./trip-text";

/** Each change resolves once it is committed to SQLite, and is uploaded in the background. */
export interface TripService {
  createTrip: (details: TripDetails, firstPlace?: StopPlace) => Promise<Trip>;
  /** `edit` receives the latest committed trip. Rejects with `TripLimitError` if its result is too large. */
  editTrip: (tripId: string, edit: TripEdit) => Promise<void>;
  /** As `editTrip`, but if another phone has deleted the trip, `edit` receives `lastSeenTrip` and restores it. */
  editOrRestoreTrip: (lastSeenTrip: Trip, edit: TripEdit) => Promise<void>;
  /** Resolves with the id of the new stop. */
  addStop: (tripId: string, place: StopPlace, target: StopTarget) => Promise<string>;
  duplicateStop: (tripId: string, stopId: string) => Promise<void>;
  duplicateTrip: (trip: Trip) => Promise<Trip>;
  deleteTrip: (tripId: string) => Promise<void>;
  shareTrip: (trip: Trip) => Promise<void>;
  /** Saves the version that lost as a new trip, then dismisses the conflict. */
  keepLosingTrip: (conflict: TripConflict) => Promise<void>;
  dismissConflict: (conflictId: string) => Promise<void>;
  /** Resolves after the attempt, also after a failed one. Does nothing unless an account is signed in. */
  syncTrips: () => Promise<void>;
}

export async function createTripService(
  context: ServiceContext,
  { auth, session }: { auth: AuthService; session: SessionService },
): Promise<TripService> {
  const { appInfo, clock, share } = context.adapters;
  const tripStore = await createTripStore(context, { auth, session });
  const syncTrips = startTripSync(context, { session, tripStore });

  async function insertTrip({ name, startDate, days }: TripDetails, stops: TripStop[]): Promise<Trip> {
    const id = uuid.v4();
    const updatedAt = new Date(clock.getNowMs()).toISOString();
    const trip = { id, name, startDate, days, createdAt: updatedAt, updatedAt, stops };
    assertTripLimits(trip);
    await tripStore.updateRecord(id, () => ({
      record: { id, updatedAt, trip, syncState: "pending", exchangedVersionKey: null },
    }));
    void syncTrips();
    return trip;
  }

  /** A null result of `getChangedTrip` deletes the trip. */
  async function changeTrip(
    tripId: string,
    getChangedTrip: (trip: Trip) => Trip | null,
    lastSeenTrip?: Trip,
  ): Promise<void> {
    await tripStore.updateRecord(tripId, (record) => {
      const baseTrip = record?.trip ?? lastSeenTrip;
      if (!record || !baseTrip) throw new Error(`tripId must identify a trip of the current owner, received ${tripId}`);
      const trip = getChangedTrip(baseTrip);
      if (trip) assertTripLimits(trip);
      // A new version without a change would win over a real edit from another phone.
      if (trip && areTripsEqual(trip, baseTrip)) return { record };
      return { record: applyLocalChange(record, trip && { ...trip, editId: uuid.v4() }, clock.getNowMs()) };
    });
    void syncTrips();
  }

  function duplicateTrip(trip: Trip): Promise<Trip> {
    const name = appendNameSuffix(trip.name, i18n.t("trips.copySuffix"));
    const stops = trip.stops.map((stop) => ({ ...stop, id: uuid.v4() }));
    return insertTrip({ ...trip, name }, stops);
  }

  return {
    createTrip: (details, firstPlace) =>
      insertTrip(details, firstPlace ? [{ ...createStop(uuid.v4(), firstPlace), dayIndex: 0, order: 0 }] : []),
    editTrip: changeTrip,
    editOrRestoreTrip: (lastSeenTrip, edit) => changeTrip(lastSeenTrip.id, edit, lastSeenTrip),
    async addStop(tripId, place, target) {
      const stop = createStop(uuid.v4(), place);
      await changeTrip(tripId, (trip) => insertStop(trip, stop, target));
      return stop.id;
    },
    duplicateStop: (tripId, stopId) => changeTrip(tripId, (trip) => duplicateStop(trip, stopId, uuid.v4())),
    duplicateTrip,
    deleteTrip: (tripId) => changeTrip(tripId, () => null),
    shareTrip: (trip) =>
      share.shareText({ title: trip.name, text: formatTripText(i18n.t, trip, appInfo.uses24HourClock()) }),
    async keepLosingTrip({ id, losingTrip }) {
      if (losingTrip) await duplicateTrip(losingTrip);
      await tripStore.deleteConflict(id);
    },
    dismissConflict: tripStore.deleteConflict,
    syncTrips,
  };
}
