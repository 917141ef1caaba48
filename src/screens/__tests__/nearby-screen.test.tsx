import { act, screen, waitFor } from "@testing-library/react-native";
import type { NearbyPlace } from "@/api/nearby";
import { removeStop } from "@/domain/trip/trip-edits";
import { buildNearbyPlace } from "@/test/builders/trip";
import { renderApp } from "@/test/render-app";
import { createTripScreenFixture, getShownStopNames } from "@/test/trip/trip-screen-fixture";

jest.useFakeTimers();

async function renderNearbyFood(places: NearbyPlace[], isOnline = true) {
  const { phone, editorPath } = await createTripScreenFixture([["A", "B"]]);
  phone.adapters.network.addRoute("GET", "/nearby", ({ query }) => ({
    places: places.filter((place) => place.kind === query.kind),
  }));
  await phone.setOnline(isOnline);
  return renderApp(phone, `${editorPath}/stops/A/nearby/food`);
}

it.each([
  [{ isRecommended: true }, "Recommended"],
  [{ cuisine: "italian" }, "Italian"],
  [{ openingHours: "Tu-Sa 12:00-22:00" }, "Tue–Sat 12:00–22:00"],
  [{ credit: "© OpenStreetMap contributors" }, "© OpenStreetMap contributors"],
])("shows %j", async (fields, expectedText) => {
  await renderNearbyFood([buildNearbyPlace(fields)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("switches to hotels", async () => {
  const user = await renderNearbyFood([buildNearbyPlace({ kind: "hotel", stars: 4 })]);

  await user.press(screen.getByText("Hotels"));

  expect(await screen.findByText("4 stars")).toBeOnTheScreen();
});

it("inserts a place after the stop and returns to the editor", async () => {
  const user = await renderNearbyFood([buildNearbyPlace()]);

  await user.press(await screen.findByText("Add to day"));

  await waitFor(() => expect(getShownStopNames()).toEqual(["A", "Castelroc", "B"]));
});

it("needs a connection", async () => {
  await renderNearbyFood([buildNearbyPlace()], false);

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
});

it("stays open when a sync deletes its stop", async () => {
  const { phone, trip, editorPath } = await createTripScreenFixture([["A"]]);
  phone.adapters.network.addRoute("GET", "/nearby", () => ({ places: [buildNearbyPlace()] }));
  await renderApp(phone, `${editorPath}/stops/A/nearby/food`);

  await act(() => phone.trips.editTrip(trip.id, (latestTrip) => removeStop(latestTrip, "A")));

  expect(await screen.findByText("Castelroc")).toBeOnTheScreen();
});
