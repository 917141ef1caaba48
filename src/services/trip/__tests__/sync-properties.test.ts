import * as fc from "fast-check";
import type { Trip } from "@/domain/trip/trip";
import { runSyncScenario, stepsArbitrary } from "@/test/trip/sync-scenario";

const SCENARIO_COUNT = 30;

function indexTripsById(trips: Trip[]) {
  return Object.fromEntries(trips.map((trip) => [trip.id, trip]));
}

it("converges on the latest version of every trip", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { phones, histories, tripServer } = await runSyncScenario(steps);

    const serverTrips = indexTripsById(tripServer.listTrips());
    for (const phone of phones) expect(indexTripsById(phone.getTrips())).toEqual(serverTrips);
    for (const [tripId, versions] of Map.groupBy(histories.flat(), ({ id }) => id)) {
      const latestTimeMs = Math.max(...versions.map(({ updatedAt }) => Date.parse(updatedAt)));
      const latestVersions = versions.filter(({ updatedAt }) => Date.parse(updatedAt) === latestTimeMs);
      expect(latestVersions.map(({ trip }) => trip)).toContainEqual(serverTrips[tripId] ?? null);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: SCENARIO_COUNT });
});

it("never restores a deleted trip from a copy that is not later than the deletion", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { histories } = await runSyncScenario(steps);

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

it("keeps every edit in its trip or in a conflict, unless a user who saw it deleted the trip", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { phones, tripServer, addedStopIds, deletedStopIds } = await runSyncScenario(steps);

    const losingTrips = phones.flatMap((phone) => phone.getConflicts()).flatMap(({ losingTrip }) => losingTrip ?? []);
    const keptStopIds = [...tripServer.listTrips(), ...losingTrips].flatMap(({ stops }) => stops.map(({ id }) => id));
    const lostStopIds = addedStopIds.filter((id) => !keptStopIds.includes(id) && !deletedStopIds.includes(id));
    expect(lostStopIds).toEqual([]);
  });

  await fc.assert(property, { seed: 3, numRuns: SCENARIO_COUNT, endOnFailure: true });
});
