import { createServices } from "@/app/create-services";
import { tripConflictsAtom, tripRecordsAtom, tripsAtom } from "@/atoms/trip-atoms";
import type { Trip } from "@/domain/trip/trip";
import type { TripVersion } from "@/domain/trip/trip-versions";
import type { Services } from "@/services/services";
import { buildStops, TRIP_DETAILS, type StopInput } from "../builders/trip";
import { createFakeAdapters } from "../create-fake-adapters";
import { serveAccounts, SIGN_IN_CODE } from "../fake-api/serve-accounts";
import { createFakeTripServer } from "./fake-trip-server";

type Interceptor = () => unknown;

function dropConnection() {
  throw new TypeError("Network request failed");
}

function readCursor(request: Request) {
  const cursor = new URL(request.url).searchParams.get("cursor");
  return cursor === null ? undefined : Number(cursor);
}

/** Commits a trip with one array of stops for each day, and returns it. */
export async function saveTrip(
  { trips, store }: Pick<Services, "trips" | "store">,
  days: StopInput[][] = [[]],
  details: Partial<Trip> = {},
) {
  const { id } = await trips.createTrip({ ...TRIP_DETAILS, days: days.length, ...details });
  await trips.editTrip(id, (trip) => ({ ...trip, stops: buildStops(days) }));
  return store.get(tripsAtom).find((trip) => trip.id === id);
}

/** The real services on a fake device, with a guest's session. */
export async function createTripPhone(tripServer = createFakeTripServer(), adapters = createFakeAdapters()) {
  const accountServer = serveAccounts(adapters);
  const requestInterceptors: Interceptor[] = [];
  const responseInterceptors: Interceptor[] = [];

  async function writeVersion(userId: string, version: TripVersion, request: Request) {
    await requestInterceptors.shift()?.();
    const response = tripServer.writeVersion(userId, version, readCursor(request));
    await responseInterceptors.shift()?.();
    return response;
  }

  accountServer.addPrivateRoute("GET", "/trips", (user, request) =>
    tripServer.readPage(user.id, readCursor(request) ?? 0),
  );
  accountServer.addPrivateRoute("PUT", "/trips/:id", async (user, request) => {
    const trip = await request.json();
    return writeVersion(user.id, { id: trip.id, updatedAt: trip.updatedAt, trip }, request);
  });
  accountServer.addPrivateRoute("DELETE", "/trips/:id", (user, request) => {
    const { pathname, searchParams } = new URL(request.url);
    const tombstone = { id: pathname.split("/").at(-1), updatedAt: searchParams.get("updatedAt"), trip: null };
    return writeVersion(user.id, tombstone, request);
  });

  const services = await createServices(adapters);
  const { auth, store, trips } = services;
  return {
    ...services,
    accountServer,
    adapters,
    tripServer,
    /** Also waits for the first sync. */
    async signIn(email = "ana@example.com") {
      await auth.signInWithCode(email, SIGN_IN_CODE);
      await trips.syncTrips();
    },
    /** Advances the clock by `delayMs` first. */
    renameTrip(tripId: string, name: string, delayMs = 1000) {
      adapters.clock.advanceTime(delayMs);
      return trips.editTrip(tripId, (trip) => ({ ...trip, name }));
    },
    async setOnline(isOnline: boolean) {
      await trips.syncTrips();
      adapters.network.setCondition(isOnline ? "online" : "offline");
      await trips.syncTrips();
    },
    /** `interceptor` runs before the next upload reaches the server. */
    interceptNextUpload: (interceptor: Interceptor) => requestInterceptors.push(interceptor),
    dropNextUpload: () => requestInterceptors.push(dropConnection),
    /** `interceptor` runs after the server has handled the next upload, and before its response arrives. */
    interceptNextUploadResponse: (interceptor: Interceptor) => responseInterceptors.push(interceptor),
    dropNextUploadResponse: () => responseInterceptors.push(dropConnection),
    getTrips: () => store.get(tripsAtom) ?? [],
    getTripNames: () => (store.get(tripsAtom) ?? []).map((trip) => trip.name).sort(),
    getSyncStates: () => store.get(tripRecordsAtom).map((record) => record.syncState),
    getConflicts: () => store.get(tripConflictsAtom),
  };
}

export async function createSignedInPhone(tripServer = createFakeTripServer()) {
  const phone = await createTripPhone(tripServer);
  await phone.signIn();
  return phone;
}

/** Two phones of one account, which have both synced the trip "Spring drive". */
export async function createSyncedPhones() {
  const first = await createSignedInPhone();
  const { id: tripId } = await saveTrip(first);
  await first.trips.syncTrips();
  return { first, second: await createSignedInPhone(first.tripServer), tripId };
}
