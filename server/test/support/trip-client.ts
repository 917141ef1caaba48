import type { App } from "../../src/app-types.ts";
import type { Database } from "../../src/database/connection.ts";
import type { Trip } from "../../src/modules/trips/schemas.ts";
import { createTestUser } from "./test-users.ts";

/** The trip requests of a new account. */
export async function createTripClient(app: App, database: Database) {
  const { id: userId, headers } = await createTestUser(app, database);

  return {
    userId,
    putTrip: (trip: Trip, instance = app) =>
      instance.inject({ method: "PUT", url: `/trips/${trip.id}`, headers, body: trip }),
    putTripAfterPull: (trip: Trip, cursor: string) =>
      app.inject({ method: "PUT", url: `/trips/${trip.id}`, headers, query: { cursor }, body: trip }),
    deleteTrip: (tripId: string, updatedAt: string, query: { cursor?: string } = {}) =>
      app.inject({ method: "DELETE", url: `/trips/${tripId}`, headers, query: { updatedAt, ...query } }),
    getTrip: (tripId: string) => app.inject({ url: `/trips/${tripId}`, headers }),
    listChanges: async (cursor?: string) =>
      (await app.inject({ url: "/trips", headers, query: cursor ? { cursor } : {} })).json(),
  };
}
