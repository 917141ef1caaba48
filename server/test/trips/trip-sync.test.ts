import { afterAll, describe, expect, it } from "vitest";
import { runConcurrently } from "../support/run-concurrently.ts";
import { createTestApp } from "../support/test-app.ts";
import { DAY_MS } from "../support/test-clock.ts";
import { createTripClient } from "../support/trip-client.ts";
import { buildTrip } from "../support/user-data-builders.ts";

const EARLIER = "2027-01-01T10:00:00.001Z";
const LATER = "2027-01-01T10:00:00.002Z";

const { app, database, startInstance, destroyApp } = await createTestApp();
afterAll(destroyApp);

describe("conflicts", () => {
  it("accepts an edit that is 1 ms later than the stored version", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: EARLIER });
    await client.putTrip(trip);

    await client.putTrip({ ...trip, name: "Later", updatedAt: LATER });

    expect((await client.getTrip(trip.id)).json()).toMatchObject({ updatedAt: LATER, trip: { name: "Later" } });
  });

  it("answers an earlier edit with the winning version", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: LATER });
    await client.putTrip(trip);

    const response = await client.putTrip({ ...trip, name: "Earlier", updatedAt: EARLIER });

    expect(response.json()).toEqual({ isAccepted: false, version: { id: trip.id, updatedAt: LATER, trip } });
  });

  it("accepts a repeated upload without recording a change", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip();
    await client.putTrip(trip);
    const { nextCursor } = await client.listChanges();

    const response = await client.putTrip(trip);

    expect(response.json().isAccepted).toBe(true);
    expect((await client.listChanges(nextCursor)).versions).toEqual([]);
  });

  it.each([
    ["Alps", "Coast"],
    ["Coast", "Alps"],
  ])("resolves equal timestamps to one winner when %s arrives before %s", async (firstName, secondName) => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ name: firstName });
    await client.putTrip(trip);

    const response = await client.putTrip({ ...trip, name: secondName });

    expect(response.json().version.trip.name).toBe("Coast");
  });

  it("keeps the latest of 20 versions written concurrently on two instances", async () => {
    const instances = [app, await startInstance()];
    const client = await createTripClient(app, database);
    const trip = buildTrip();
    const versions = Array.from({ length: 20 }, (_, index) => ({
      ...trip,
      name: `Version ${index}`,
      updatedAt: new Date(Date.parse(EARLIER) + index).toISOString(),
    }));

    const responses = await Promise.all(
      versions.toReversed().map((version, index) => client.putTrip(version, instances[index % 2])),
    );

    expect(responses.filter((response) => response.statusCode !== 200)).toEqual([]);
    expect((await client.getTrip(trip.id)).json().trip.name).toBe("Version 19");
  });

  it("accepts an edit of a version from a clock that is a year ahead", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: new Date(Date.now() + 365 * DAY_MS).toISOString() });
    await client.putTrip(trip);
    const [syncedVersion] = (await client.listChanges()).versions;
    const updatedAt = new Date(Date.parse(syncedVersion.updatedAt) + 1).toISOString();

    const response = await client.putTrip({ ...trip, name: "Edited", updatedAt });

    expect(response.json()).toMatchObject({ isAccepted: true, version: { trip: { name: "Edited" } } });
  });
});

describe("tombstones", () => {
  it("keeps a trip deleted when an older copy is uploaded", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: EARLIER });
    await client.putTrip(trip);
    await client.deleteTrip(trip.id, LATER);

    const response = await client.putTrip(trip);

    expect(response.json()).toEqual({ isAccepted: false, version: { id: trip.id, updatedAt: LATER, trip: null } });
  });

  it("keeps a trip deleted when the deletion arrives before its first upload", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: EARLIER });
    await client.deleteTrip(trip.id, LATER);

    const response = await client.putTrip(trip);

    expect(response.json().version.trip).toBeNull();
  });

  it("answers an earlier deletion with the winning version", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: LATER });
    await client.putTrip(trip);

    const response = await client.deleteTrip(trip.id, EARLIER);

    expect(response.json()).toMatchObject({ isAccepted: false, version: { trip } });
  });

  it("restores a trip that was edited after its deletion", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: LATER });
    await client.deleteTrip(trip.id, EARLIER);

    await client.putTrip(trip);

    expect((await client.getTrip(trip.id)).json().trip).toEqual(trip);
  });
});

describe("change feed", () => {
  it("pages 21 trips as 20 and 1", async () => {
    const client = await createTripClient(app, database);
    await runConcurrently(21, () => client.putTrip(buildTrip()));

    const firstPage = await client.listChanges();
    const secondPage = await client.listChanges(firstPage.nextCursor);

    expect(firstPage.versions.length).toBe(20);
    expect(firstPage.hasMore).toBe(true);
    expect(secondPage.versions.length).toBe(1);
    expect(secondPage.hasMore).toBe(false);
  });

  it("returns only the tombstone of a trip deleted after the cursor", async () => {
    const client = await createTripClient(app, database);
    const trip = buildTrip();
    await client.putTrip(trip);
    await client.putTrip(buildTrip());
    const { nextCursor } = await client.listChanges();
    await client.deleteTrip(trip.id, LATER);

    const page = await client.listChanges(nextCursor);

    expect(page.versions).toEqual([{ id: trip.id, updatedAt: LATER, trip: null }]);
  });

  it("returns a trip uploaded after the cursor although its updatedAt is earlier", async () => {
    const client = await createTripClient(app, database);
    await client.putTrip(buildTrip({ updatedAt: LATER }));
    const { nextCursor } = await client.listChanges();
    await client.putTrip(buildTrip({ name: "Offline edit", updatedAt: EARLIER }));

    const page = await client.listChanges(nextCursor);

    expect(page.versions).toMatchObject([{ trip: { name: "Offline edit" } }]);
  });
});

describe("ownership", () => {
  it.each([
    ["read", (client, trip) => client.getTrip(trip.id)],
    ["overwrite", (client, trip) => client.putTrip({ ...trip, name: "Changed", updatedAt: LATER })],
    ["delete", (client, trip) => client.deleteTrip(trip.id, LATER)],
    ["read through an earlier write", (client, trip) => client.deleteTrip(trip.id, "2020-01-01T00:00:00.000Z")],
  ])("refuses another user's attempt to %s, and changes nothing", async (_, sendRequest) => {
    const owner = await createTripClient(app, database);
    const trip = buildTrip({ updatedAt: EARLIER });
    await owner.putTrip(trip);

    const response = await sendRequest(await createTripClient(app, database), trip);

    expect(response.json().code).toBe("not_found");
    expect((await owner.getTrip(trip.id)).json().trip).toEqual(trip);
  });

  it("does not list another user's trips", async () => {
    const owner = await createTripClient(app, database);
    const otherUser = await createTripClient(app, database);
    await owner.putTrip(buildTrip());

    const page = await otherUser.listChanges();

    expect(page.versions).toEqual([]);
  });

  it("gives an id that two users create concurrently to one of them", async () => {
    const clients = [await createTripClient(app, database), await createTripClient(app, database)];
    const trip = buildTrip();

    const responses = await Promise.all(clients.map((client) => client.putTrip(trip)));

    expect(responses.map((response) => response.statusCode).toSorted()).toEqual([200, 404]);
  });
});
