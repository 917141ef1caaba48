import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "@/test/render-app";
import { createTripScreenFixture, renderTripEditor } from "@/test/trip/trip-screen-fixture";

jest.useFakeTimers();

const WGS84_POSITION = { lat: 39.915, lng: 116.404 };
const GCJ02_POSITION = { lat: 39.9164, lng: 116.41024 };

const matchPosition = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });

it("saves the WGS-84 position of a place picked on the base map", async () => {
  const { user, getSavedTrip } = await renderTripEditor([[]]);
  await user.press(screen.getByText("Add stop"));
  await user.press(await screen.findByText("Choose on the map"));

  await fireEvent(screen.getByTestId("map"), "mapPress", GCJ02_POSITION);
  await user.press(screen.getByText("Add this place"));

  await waitFor(() => expect(getSavedTrip().stops).toMatchObject([matchPosition(WGS84_POSITION)]));
});

it("draws a day's stop where the base map shows its place", async () => {
  const { phone, editorPath } = await createTripScreenFixture([[{ name: "A", ...WGS84_POSITION }]]);

  await renderApp(phone, `${editorPath}/map`);

  expect(await screen.findByTestId("map-pin")).toHaveProp("position", matchPosition(GCJ02_POSITION));
});
