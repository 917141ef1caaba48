import { flushPromises } from "@/test/flush-promises";
import { createSignedInPhone, createTripPhone, saveTrip } from "@/test/trip/trip-phone";

/** Ana has signed out with a trip that never reached the server. */
async function createPhoneAfterSignOut() {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await saveTrip(phone);
  await phone.auth.signOut();
  await phone.setOnline(true);
  return phone;
}

async function createPhoneWithExpiredToken() {
  const phone = await createSignedInPhone();
  phone.accountServer.expireTokens();
  await saveTrip(phone);
  await flushPromises();
  return phone;
}

it("sends no request for a guest's trips", async () => {
  const phone = await createTripPhone();

  await saveTrip(phone);
  await flushPromises();

  expect(phone.adapters.network.requestLog).toEqual([]);
});

it("uploads a guest's trips at the first sign-in", async () => {
  const phone = await createTripPhone();
  const trip = await saveTrip(phone, [["A"]]);

  await phone.signIn();

  expect(phone.tripServer.listTrips()).toEqual([trip]);
});

it("keeps an unsynced trip when the token expires", async () => {
  const phone = await createPhoneWithExpiredToken();

  expect(phone.getSyncStates()).toEqual(["pending"]);
});

it("syncs that trip after the next sign-in", async () => {
  const phone = await createPhoneWithExpiredToken();

  await phone.signIn();

  expect(phone.tripServer.listTripNames()).toEqual(["Spring drive"]);
});

it.each([
  [false, true],
  [true, false],
])("with isOnline %s reports unsynced changes for the sign-out warning: %s", async (isOnline, expectedResult) => {
  const phone = await createSignedInPhone();
  await phone.setOnline(isOnline);

  await saveTrip(phone);
  await flushPromises();

  expect(await phone.auth.hasUnsyncedChanges()).toBe(expectedResult);
});

it("does not show one user's trips to the next", async () => {
  const phone = await createPhoneAfterSignOut();

  await phone.signIn("ben@example.com");

  expect(phone.getTrips()).toEqual([]);
});

it("does not upload one user's trips as the next", async () => {
  const phone = await createPhoneAfterSignOut();

  await phone.signIn("ben@example.com");

  expect(phone.tripServer.listTrips("user-ben")).toEqual([]);
});

it("uploads an unsynced trip when its user signs in again", async () => {
  const phone = await createPhoneAfterSignOut();

  await phone.signIn();

  expect(phone.tripServer.listTripNames()).toEqual(["Spring drive"]);
});

it("does not give the next user a response that arrives after sign-out", async () => {
  const phone = await createSignedInPhone();
  const trip = await saveTrip(phone);
  await flushPromises();
  phone.adapters.network.addRoute("GET", "/trips", async () => {
    await phone.auth.signOut();
    return { versions: [{ id: trip.id, updatedAt: trip.updatedAt, trip }], nextCursor: "9", hasMore: false };
  });

  await phone.trips.syncTrips();

  expect(phone.getTrips()).toEqual([]);
});

it("leaves no rows when the account is deleted during an upload", async () => {
  const phone = await createSignedInPhone();
  phone.interceptNextUploadResponse(phone.auth.deleteAccount);

  await saveTrip(phone);
  await flushPromises();

  expect(await phone.database.getAllAsync("SELECT id FROM trips", [])).toEqual([]);
});

it("does not restore a signed-out account's trip as the guest's", async () => {
  const phone = await createSignedInPhone();
  const trip = await saveTrip(phone);
  await phone.auth.signOut();

  const editPromise = phone.trips.editOrRestoreTrip(trip, (latestTrip) => ({ ...latestTrip, name: "Renamed" }));

  await expect(editPromise).rejects.toThrow("must identify a trip of the current owner");
});
