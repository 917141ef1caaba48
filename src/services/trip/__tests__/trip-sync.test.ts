import { enterForeground } from "@/test/app-lifecycle";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";
import { createFakeTripServer } from "@/test/trip/fake-trip-server";
import { createSignedInPhone, createSyncedPhones, saveTrip } from "@/test/trip/trip-phone";

it("uploads after an edit", async () => {
  const { first, tripId } = await createSyncedPhones();

  await first.renameTrip(tripId, "Renamed");
  await flushPromises();

  expect(first.tripServer.listTripNames()).toEqual(["Renamed"]);
});

it("uploads on reconnect", async () => {
  const { first, tripId } = await createSyncedPhones();
  await first.setOnline(false);
  await first.renameTrip(tripId, "Renamed");
  await flushPromises();

  first.adapters.network.setCondition("online");
  await flushPromises();

  expect(first.tripServer.listTripNames()).toEqual(["Renamed"]);
});

it("pulls on return to the foreground", async () => {
  const { first, second, tripId } = await createSyncedPhones();
  second.adapters.appState.setActive(false);
  await first.renameTrip(tripId, "Renamed");
  await flushPromises();

  await enterForeground(second.adapters);

  expect(second.getTripNames()).toEqual(["Renamed"]);
});

it("doubles the retry delay up to 2 minutes", async () => {
  const { adapters, trips } = await createSignedInPhone();
  const startedAtMs = adapters.clock.getNowMs();
  const attemptTimesSec: number[] = [];
  adapters.network.addRoute("GET", "/trips", () => {
    attemptTimesSec.push((adapters.clock.getNowMs() - startedAtMs) / 1000);
    return buildErrorResponse(503, "service_unavailable");
  });

  await trips.syncTrips();
  for (let elapsedSec = 0; elapsedSec < 400; elapsedSec += 2) {
    adapters.clock.advanceTime(2000);
    await flushPromises();
  }

  expect(attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

it("sends next an edit made while an upload is in flight", async () => {
  const { first, tripId } = await createSyncedPhones();
  first.interceptNextUploadResponse(() => first.renameTrip(tripId, "During the upload"));

  await first.renameTrip(tripId, "Uploaded");
  await flushPromises();

  expect(first.tripServer.listTripNames()).toEqual(["During the upload"]);
});

it("marks a trip as synced when its upload is repeated after a lost response", async () => {
  const { first, tripId } = await createSyncedPhones();
  first.dropNextUploadResponse();
  await first.renameTrip(tripId, "Renamed");
  await flushPromises();

  await first.trips.syncTrips();

  expect(first.getSyncStates()).toEqual(["synced"]);
});

it("pulls every page", async () => {
  const first = await createSignedInPhone();
  for (const name of ["A", "B", "C", "D", "E"]) await saveTrip(first, [[]], { name });
  await first.trips.syncTrips();

  const second = await createSignedInPhone(first.tripServer);

  expect(second.getTripNames()).toEqual(["A", "B", "C", "D", "E"]);
});

it("keeps the stops of days 1 and 10 through sync and duplication", async () => {
  const first = await createSignedInPhone();
  await saveTrip(first, [["A", { name: "B", dayIndex: 9, order: 0 }]], { days: 10 });
  await first.trips.syncTrips();
  const second = await createSignedInPhone(first.tripServer);

  const copy = await second.trips.duplicateTrip(second.getTrips()[0]);

  expect(copy.stops).toMatchObject([
    { name: "A", dayIndex: 0 },
    { name: "B", dayIndex: 9 },
  ]);
});

describe("in a full account", () => {
  async function createFullAccount() {
    const phone = await createSignedInPhone(createFakeTripServer(1));
    const { id: storedTripId } = await saveTrip(phone, [[]], { name: "Stored" });
    await phone.trips.syncTrips();
    await saveTrip(phone, [[]], { name: "Refused" });
    await phone.trips.syncTrips();
    return { phone, storedTripId };
  }

  it("marks a new trip as refused", async () => {
    const { phone } = await createFullAccount();

    expect(phone.getSyncStates().sort()).toEqual(["refused", "synced"]);
  });

  it("still syncs the other trips", async () => {
    const { phone, storedTripId } = await createFullAccount();

    await phone.renameTrip(storedTripId, "Renamed");
    await flushPromises();

    expect(phone.tripServer.listTripNames()).toEqual(["Renamed"]);
  });

  it("uploads the refused trip once another is deleted", async () => {
    const { phone, storedTripId } = await createFullAccount();

    await phone.trips.deleteTrip(storedTripId);
    await flushPromises();

    expect(phone.tripServer.listTripNames()).toEqual(["Refused"]);
  });
});
