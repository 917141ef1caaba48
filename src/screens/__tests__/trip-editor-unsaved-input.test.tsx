import { act, screen, waitFor } from "@testing-library/react-native";
import { findStop } from "@/domain/trip/trip";
import { moveStop, removeStop } from "@/domain/trip/trip-edits";
import { serveRoutes } from "@/test/fake-api/serve-routes";
import { renderApp } from "@/test/render-app";
import { createSignedInPhone, saveTrip } from "@/test/trip/trip-phone";

jest.useFakeTimers();

const deleteTrip = (trips, tripId) => trips.deleteTrip(tripId);
const deleteStop = (trips, tripId) => trips.editTrip(tripId, (trip) => removeStop(trip, "B"));
const moveStopToDay2 = (trips, tripId) => trips.editTrip(tripId, (trip) => moveStop(trip, "B", { dayIndex: 1 }));

async function renderSyncedTrip() {
  const phone = await createSignedInPhone();
  serveRoutes(phone.adapters.network);
  const { id: tripId } = await saveTrip(phone, [["A", "B"], []]);
  await phone.trips.syncTrips();
  const otherPhone = await createSignedInPhone(phone.tripServer);

  async function changeOnOtherPhone(applyChange) {
    await applyChange(otherPhone.trips, tripId);
    await otherPhone.trips.syncTrips();
    await act(() => phone.trips.syncTrips());
  }

  return { phone, changeOnOtherPhone, user: await renderApp(phone, `/trips/${tripId}`) };
}

async function renderTypedNote() {
  const fixture = await renderSyncedTrip();
  await fixture.user.press(screen.getByText("B"));
  await fixture.user.paste(await screen.findByLabelText("Note"), "Bring hats");
  return { ...fixture, getSavedNote: () => findStop(fixture.phone.getTrips()[0], "B").note };
}

it.each([
  ["deletes the stop", deleteStop],
  ["moves the stop to another day", moveStopToDay2],
  ["deletes the trip", deleteTrip],
])("saves a typed note after another phone %s", async (_, applyChange) => {
  const { user, changeOnOtherPhone, getSavedNote } = await renderTypedNote();
  await changeOnOtherPhone(applyChange);

  await user.press(screen.getByText("Done"));

  await waitFor(() => expect(getSavedNote()).toBe("Bring hats"));
});

it.each([
  [/^This stop was deleted on another phone/, deleteStop],
  [/^This trip was deleted on another phone/, deleteTrip],
])("shows %s in the open form", async (expectedText, applyChange) => {
  const { changeOnOtherPhone } = await renderTypedNote();

  await changeOnOtherPhone(applyChange);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("leaves a trip deleted when its open form has no change", async () => {
  const { user, changeOnOtherPhone } = await renderSyncedTrip();
  await user.press(screen.getByText("B"));
  await changeOnOtherPhone(deleteTrip);

  await user.press(await screen.findByText("Done"));

  expect(await screen.findByText("We can’t find that trip")).toBeOnTheScreen();
});

it("saves a typed trip name after another phone deletes the trip", async () => {
  const { user, phone, changeOnOtherPhone } = await renderSyncedTrip();
  await user.press(screen.getByLabelText("Edit name and dates"));
  await user.paste(await screen.findByLabelText("Trip name"), "Summer");
  await changeOnOtherPhone(deleteTrip);

  await user.press(screen.getByText("Save"));

  await waitFor(() => expect(phone.tripServer.listTripNames()).toEqual(["Summer"]));
});

it("saves a typed note when the app leaves the foreground", async () => {
  const { phone, getSavedNote } = await renderTypedNote();

  await act(() => phone.adapters.appState.setActive(false));

  await waitFor(() => expect(getSavedNote()).toBe("Bring hats"));
});

it("saves the removal of a note that was saved in the background", async () => {
  const { user, phone, getSavedNote } = await renderTypedNote();
  await act(() => phone.adapters.appState.setActive(false));
  await screen.findByText("Bring hats", { includeHiddenElements: true });
  await act(() => phone.adapters.appState.setActive(true));

  await user.clear(screen.getByLabelText("Note"));
  await user.press(screen.getByText("Done"));

  await waitFor(() => expect(getSavedNote()).toBe(""));
});
