import { DAY_MS } from "@/constants/units";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { flushPromises } from "@/test/flush-promises";
import { createSyncedPhones, createTripPhone } from "@/test/trip/trip-phone";

const YEAR_MS = 365 * DAY_MS;
const DELETION = null;

/** Both phones change the trip offline, `later` a minute after `earlier`. A change is a new name or a deletion. */
async function createDivergedPhones(earlierChange: string | null, laterChange: string | null) {
  const { first: earlier, second: later, tripId } = await createSyncedPhones();
  later.adapters.clock.advanceTime(60_000);
  for (const [phone, change] of [
    [earlier, earlierChange],
    [later, laterChange],
  ] as const) {
    await phone.setOnline(false);
    await (change === DELETION ? phone.trips.deleteTrip(tripId) : phone.renameTrip(tripId, change));
  }
  return { earlier, later };
}

/** Returns the phone whose change loses, after both have synced. */
async function createLosingPhone(earlierChange: string | null, laterChange: string | null) {
  const { earlier, later } = await createDivergedPhones(earlierChange, laterChange);
  await later.setOnline(true);
  await earlier.setOnline(true);
  return earlier;
}

it("keeps a trip deleted on both phones when the other one has an older edit", async () => {
  const { earlier, later } = await createDivergedPhones("Older copy", DELETION);

  await later.setOnline(true);
  await earlier.setOnline(true);
  await later.trips.syncTrips();

  expect([earlier.getTrips(), later.getTrips(), later.tripServer.listTrips()]).toEqual([[], [], []]);
});

it("replaces a local edit with a later one", async () => {
  const phone = await createLosingPhone("Earlier", "Later");

  expect(phone.getTripNames()).toEqual(["Later"]);
});

it.each([
  ["Earlier", "Later", { kind: "local-edit-replaced", losingTrip: { name: "Earlier" } }],
  ["Earlier", DELETION, { kind: "local-edit-deleted", losingTrip: { name: "Earlier" } }],
  [DELETION, "Later", { kind: "local-deletion-undone", losingTrip: null }],
])("reports that the change %j lost to %j", async (earlierChange, laterChange, expectedConflict) => {
  const phone = await createLosingPhone(earlierChange, laterChange);

  expect(phone.getConflicts()).toMatchObject([expectedConflict]);
});

it("reports an edit that loses between the pull and its upload", async () => {
  const { earlier, later } = await createDivergedPhones("Earlier", "Later");
  earlier.interceptNextUpload(() => later.setOnline(true));

  await earlier.setOnline(true);

  expect(earlier.getConflicts()).toMatchObject([{ kind: "local-edit-replaced", losingTrip: { name: "Earlier" } }]);
});

it("keeps the other phone's edit when a later local one overwrites it", async () => {
  const { earlier, later } = await createDivergedPhones("Earlier", "Later");
  await earlier.setOnline(true);

  await later.setOnline(true);

  expect(later.getConflicts()).toMatchObject([{ kind: "remote-edit-replaced", losingTrip: { name: "Earlier" } }]);
});

it.each(["Later", DELETION])(
  "keeps an edit that arrives between the pull and the upload of %j",
  async (laterChange) => {
    const { earlier, later } = await createDivergedPhones("Earlier", laterChange);
    later.interceptNextUpload(() => earlier.setOnline(true));

    await later.setOnline(true);

    expect(later.getConflicts()).toMatchObject([{ kind: "remote-edit-replaced", losingTrip: { name: "Earlier" } }]);
  },
);

it("repeats at once an upload that another phone's edit preceded", async () => {
  const { earlier, later } = await createDivergedPhones("Earlier", "Later");
  later.interceptNextUpload(() => earlier.setOnline(true));

  await later.setOnline(true);

  expect(later.tripServer.listTripNames()).toEqual(["Later"]);
});

it("keeps the other phone's edit when it has the updatedAt of an upload that was lost", async () => {
  const { first, second, tripId } = await createSyncedPhones();
  first.dropNextUpload();
  await first.renameTrip(tripId, "Never uploaded");
  await second.renameTrip(tripId, "Same millisecond");
  await flushPromises();

  await first.renameTrip(tripId, "Edited again");
  await flushPromises();

  expect(first.getConflicts()).toMatchObject([{ losingTrip: { name: "Same millisecond" } }]);
});

it("reports no conflict when both phones delete the trip", async () => {
  const phone = await createLosingPhone(DELETION, DELETION);

  expect(phone.getConflicts()).toEqual([]);
});

it("reports no conflict with its own upload whose response was lost", async () => {
  const { first, tripId } = await createSyncedPhones();
  first.dropNextUploadResponse();
  await first.renameTrip(tripId, "Unconfirmed");
  await flushPromises();

  await first.renameTrip(tripId, "Edited again");
  await flushPromises();

  expect(first.getConflicts()).toEqual([]);
});

it("keeps a conflict across a restart", async () => {
  const phone = await createLosingPhone("Earlier", "Later");

  const restartedPhone = await createTripPhone(phone.tripServer, await createRestartedAdapters(phone.adapters));

  expect(restartedPhone.getConflicts()).toMatchObject([{ losingTrip: { name: "Earlier" } }]);
});

it("saves the losing version as a copy", async () => {
  const phone = await createLosingPhone("Earlier", "Later");

  await phone.trips.keepLosingTrip(phone.getConflicts()[0]);

  expect(phone.getTripNames()).toEqual(["Earlier (copy)", "Later"]);
});

it("lets an edit win over the synced version of a phone whose clock is a year ahead", async () => {
  const { first, second, tripId } = await createSyncedPhones();
  await first.renameTrip(tripId, "From next year", YEAR_MS);
  await first.trips.syncTrips();
  await second.trips.syncTrips();

  await second.renameTrip(tripId, "From today");
  await second.trips.syncTrips();
  await first.trips.syncTrips();

  expect(first.getTripNames()).toEqual(["From today"]);
});
