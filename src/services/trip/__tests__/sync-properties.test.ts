import * as fc from "fast-check";
import { tripRecordsAtom } from "@/atoms/trip-atoms";
import type { Trip } from "@/domain/trip/trip";
import type { TripVersion } from "@/domain/trip/trip-versions";
import { TRIP_DETAILS } from "@/test/builders/trip";
import { flushPromises } from "@/test/guide/guide-harness";
import { createFakeTripServer } from "@/test/trip/fake-trip-server";
import { createSignedInPhone } from "@/test/trip/trip-phone";

const SCENARIO_COUNT = 30;
const YEAR_MS = 365 * 86_400_000;

type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

const ACTIONS = {
  create: (phone: Phone, name: string) => phone.trips.createTrip({ ...TRIP_DETAILS, name }),
  edit: (phone: Phone, name: string, trip?: Trip) => trip && phone.renameTrip(trip.id, name, 0),
  delete: (phone: Phone, _name: string, trip?: Trip) => trip && phone.trips.deleteTrip(trip.id),
  editDuringUpload: (phone: Phone, name: string) =>
    phone.interceptNextWrite(() => ACTIONS.edit(phone, name, phone.getTrips()[0])),
  dropResponse: (phone: Phone) => phone.dropNextWriteResponse(),
  disconnect: (phone: Phone) => phone.adapters.network.setCondition("offline"),
  reconnect: (phone: Phone) => phone.setOnline(true),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(fc.constantFrom(...Object.keys(ACTIONS)), fc.constantFrom("edit", "edit", "reconnect")),
    phoneIndex: fc.nat(1),
    tripIndex: fc.constantFrom(0, 0, 1),
    clockChangeMs: fc.constantFrom(0, 0, 0, 1, 1000, 60_000, -60_000, YEAR_MS),
  }),
  { minLength: 25, maxLength: 40 },
);

function getNamesById(trips: Trip[]) {
  return Object.fromEntries(trips.map((trip) => [trip.id, trip.name]));
}

/** Reconnects, then lets enough retries run to use up every dropped response. */
async function settleSync(phones: Phone[]) {
  const hasPendingChanges = () => phones.some((phone) => phone.getSyncStates().includes("pending"));
  for (let attemptCount = 0; attemptCount < 50 && hasPendingChanges(); attemptCount += 1) {
    for (const phone of phones) await phone.setOnline(true);
  }
  for (const phone of phones) await phone.setOnline(true);
}

/** `histories` holds, for each phone, every version that it has shown, in order. */
async function runScenario(steps) {
  const tripServer = createFakeTripServer();
  const phones = [await createSignedInPhone(tripServer), await createSignedInPhone(tripServer)];
  const histories = phones.map(({ store }) => {
    const history: TripVersion[] = [];
    store.sub(tripRecordsAtom, () => history.push(...store.get(tripRecordsAtom)));
    return history;
  });

  await ACTIONS.create(phones[0], "Initial");
  await settleSync(phones);
  for (const [stepIndex, { action, phoneIndex, tripIndex, clockChangeMs }] of steps.entries()) {
    const phone = phones[phoneIndex];
    phone.adapters.clock.advanceTime(clockChangeMs);
    await flushPromises();
    await ACTIONS[action](phone, `Step ${stepIndex}`, phone.getTrips()[tripIndex]);
  }
  await settleSync(phones);
  return { phones, histories, tripServer };
}

it("converges on the latest version of every trip", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { phones, histories, tripServer } = await runScenario(steps);

    const serverNames = getNamesById(tripServer.listTrips());
    for (const phone of phones) expect(getNamesById(phone.getTrips())).toEqual(serverNames);
    for (const [tripId, versions] of Map.groupBy(histories.flat(), ({ id }) => id)) {
      const latestUpdatedAt = versions
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1);
      const latestVersions = versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
      expect(latestVersions.map(({ trip }) => trip?.name)).toContain(serverNames[tripId]);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: SCENARIO_COUNT });
});

it("never restores a deleted trip from a copy that is not later than the deletion", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { histories } = await runScenario(steps);

    for (const history of histories) {
      const deletionTimesById = new Map<string, number>();
      for (const { id, updatedAt, trip } of history) {
        const isStaleCopy = trip !== null && Date.parse(updatedAt) <= (deletionTimesById.get(id) ?? 0);
        expect(isStaleCopy).toBe(false);
        if (trip === null) deletionTimesById.set(id, Date.parse(updatedAt));
      }
    }
  });

  await fc.assert(property, { seed: 2, numRuns: SCENARIO_COUNT });
});
