import { screen } from "@testing-library/react-native";
import { buildArea } from "../builders/catalog";
import { getStopNamesByDay, type StopInput } from "../builders/trip";
import { createCatalogAdapters } from "../create-catalog-adapters";
import { serveRoutes } from "../fake-api/serve-routes";
import { renderApp } from "../render-app";
import { createTripPhone, saveTrip } from "./trip-phone";

/** A guest's phone with one trip, on an API that has routes and the area Le Rocher. */
export async function createTripScreenFixture(days: StopInput[][]) {
  const phone = await createTripPhone(undefined, createCatalogAdapters({ areas: [buildArea()] }));
  const countRouteRequests = serveRoutes(phone.adapters.network);
  const trip = await saveTrip(phone, days);
  const getSavedTrip = () => phone.getTrips().find(({ id }) => id === trip.id);
  const getSavedStopNames = () => getStopNamesByDay(getSavedTrip());
  return { phone, trip, editorPath: `/trips/${trip.id}`, countRouteRequests, getSavedTrip, getSavedStopNames };
}

export async function renderTripEditor(days: StopInput[][]) {
  const fixture = await createTripScreenFixture(days);
  return { ...fixture, user: await renderApp(fixture.phone, fixture.editorPath) };
}

export function getShownStopNames() {
  return screen.queryAllByTestId("stop-name").map((element) => element.props.children);
}
