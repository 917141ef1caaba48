import { afterAll, describe, expect, it } from "vitest";
import { createTestApp } from "../support/test-app.ts";
import { createTripClient } from "../support/trip-client.ts";
import { buildTrip, buildTripStop, buildTripStops } from "../support/user-data-builders.ts";

const { app, database, destroyApp } = await createTestApp();
afterAll(destroyApp);

const maximumStops = Array.from({ length: 30 }, (_, dayIndex) =>
  buildTripStops(20, { dayIndex, name: "🏨".repeat(255), note: "🚗".repeat(200) }),
).flat();

it.each([
  ["a name of 60 emoji", { name: "🚗".repeat(60) }],
  ["markup and quotes in its name", { name: `<b>Tom & Jo's "tour"</b> \\ ?` }],
  ["stops only on days 1 and 10", { days: 10, stops: [buildTripStop(), buildTripStop({ dayIndex: 9 })] }],
  ["a date and a time near midnight", { startDate: "2027-12-31", stops: [buildTripStop({ plannedTime: "23:45" })] }],
  [
    "planned times that cannot be met",
    { stops: [buildTripStop({ plannedTime: "23:45" }), buildTripStop({ order: 1, plannedTime: "23:30" })] },
  ],
  ["30 days of 20 stops with the longest names and notes", { days: 30, stops: maximumStops }],
])("returns a trip with %s unchanged", async (_, overrides) => {
  const client = await createTripClient(app, database);
  const trip = buildTrip(overrides);

  await client.putTrip(trip);

  expect((await client.getTrip(trip.id)).json().trip).toEqual(trip);
});

it("returns stops by day and then by order", async () => {
  const client = await createTripClient(app, database);
  const stops = [
    buildTripStop({ name: "Third", dayIndex: 1, order: 0 }),
    buildTripStop({ name: "Second", dayIndex: 0, order: 1 }),
    buildTripStop({ name: "First", dayIndex: 0, order: 0 }),
  ];

  const response = await client.putTrip(buildTrip({ stops }));

  expect(response.json().version.trip.stops).toMatchObject([{ name: "First" }, { name: "Second" }, { name: "Third" }]);
});

it.each([
  ["a name of 61 emoji", { name: "🚗".repeat(61) }, "name"],
  ["a blank name", { name: "  " }, "must not be blank"],
  ["31 days", { days: 31 }, "days"],
  ["0 days", { days: 0 }, "days"],
  ["the date 30 February", { startDate: "2027-02-30" }, "startDate"],
  ["a malformed updatedAt", { updatedAt: "yesterday" }, "updatedAt"],
  ["21 stops in a day", { stops: buildTripStops(21) }, "dayIndex 0 must have at most 20 stops, received 21"],
  ["a stop after its last day", { stops: [buildTripStop({ dayIndex: 2 })] }, "dayIndex must be less than days (2)"],
  ["two stops with one order", { stops: buildTripStops(2, { order: 0 }) }, "order must be unique"],
  ["two stops with one id", { stops: buildTripStops(2, { id: buildTripStop().id }) }, "id must be unique"],
  ["a note of 201 characters", { stops: [buildTripStop({ note: "n".repeat(201) })] }, "note"],
  ["the time 24:00", { stops: [buildTripStop({ plannedTime: "24:00" })] }, "plannedTime"],
  ["a latitude of 91", { stops: [buildTripStop({ lat: 91 })] }, "lat"],
])("refuses a trip with %s and stores nothing", async (_, overrides, expectedMessage) => {
  const client = await createTripClient(app, database);

  const response = await client.putTrip(buildTrip(overrides));

  expect(response.json()).toEqual({ code: "invalid_request", message: expect.stringContaining(expectedMessage) });
  expect((await client.listChanges()).versions).toEqual([]);
});

describe("an account with 500 trips", () => {
  const LATER = "2027-02-01T00:00:00.000Z";

  async function createFullAccount() {
    const client = await createTripClient(app, database);
    const trips = Array.from({ length: 500 }, () => buildTrip());
    const rows = trips.map((trip, index) => ({
      id: trip.id,
      userId: client.userId,
      revision: index + 1,
      updatedAtMs: Date.parse(trip.updatedAt),
      document: JSON.stringify(trip),
    }));
    await database.insertInto("trips").values(rows).execute();
    return { client, storedTrip: trips[0] };
  }

  it("cannot add a trip", async () => {
    const { client } = await createFullAccount();

    const response = await client.putTrip(buildTrip());

    expect(response.json().code).toBe("trip_limit_reached");
  });

  it("can edit a trip", async () => {
    const { client, storedTrip } = await createFullAccount();

    const response = await client.putTrip({ ...storedTrip, updatedAt: LATER });

    expect(response.json().isAccepted).toBe(true);
  });

  it("can add a trip after deleting one", async () => {
    const { client, storedTrip } = await createFullAccount();
    await client.deleteTrip(storedTrip.id, LATER);

    const response = await client.putTrip(buildTrip());

    expect(response.json().isAccepted).toBe(true);
  });
});
