import { afterAll, expect, it } from "vitest";
import { createTestApp } from "../support/test-app.ts";
import { createTripClient } from "../support/trip-client.ts";
import { buildTrip } from "../support/user-data-builders.ts";

const EARLIER = "2027-02-01T00:00:00.000Z";
const LATER = "2027-04-01T00:00:00.000Z";

const { app, database, destroyApp } = await createTestApp();
afterAll(destroyApp);

/** `trip` was stored after the pull that returned `cursor`. */
async function createTripChangedAfterPull() {
  const client = await createTripClient(app, database);
  const originalTrip = buildTrip();
  await client.putTrip(originalTrip);
  const { nextCursor: cursor } = await client.listChanges();
  const trip = { ...originalTrip, name: "From another phone", updatedAt: "2027-03-01T00:00:00.000Z" };
  await client.putTrip(trip);
  return { client, cursor, trip };
}

it.each([
  ["edit", ({ client, cursor, trip }) => client.putTripAfterPull({ ...trip, updatedAt: LATER }, cursor)],
  ["deletion", ({ client, cursor, trip }) => client.deleteTrip(trip.id, LATER, { cursor })],
])("refuses a later %s of a version that the client has not pulled, and changes nothing", async (_, sendRequest) => {
  const { client, cursor, trip } = await createTripChangedAfterPull();

  const response = await sendRequest({ client, cursor, trip });

  expect(response.json().code).toBe("trip_changed");
  expect((await client.getTrip(trip.id)).json().trip).toEqual(trip);
});

it("accepts a later edit once the client has pulled the stored version", async () => {
  const { client, cursor, trip } = await createTripChangedAfterPull();
  const { nextCursor } = await client.listChanges(cursor);

  const response = await client.putTripAfterPull({ ...trip, updatedAt: LATER }, nextCursor);

  expect(response.json().isAccepted).toBe(true);
});

it("answers an earlier edit with the winning version, whatever its cursor", async () => {
  const { client, cursor, trip } = await createTripChangedAfterPull();

  const response = await client.putTripAfterPull({ ...trip, updatedAt: EARLIER }, cursor);

  expect(response.json()).toMatchObject({ isAccepted: false, version: { trip: { name: "From another phone" } } });
});
