import { act, screen } from "@testing-library/react-native";
import { guideModeAtom } from "@/atoms/location-atoms";
import { AREA_CENTER, offsetPosition } from "@/test/builders/catalog";
import { renderApp } from "@/test/render-app";
import { createTripScreenFixture, getShownStopNames, renderTripEditor } from "@/test/trip/trip-screen-fixture";

jest.useFakeTimers();

it.each(["/", "/drive"])("opens today's plan from %s", async (path) => {
  const { phone, trip } = await createTripScreenFixture([["Èze"], ["Menton"]]);
  await phone.trips.editTrip(trip.id, (latestTrip) => ({ ...latestTrip, startDate: "2027-04-09" }));
  const user = await renderApp(phone, path);

  await user.press(await screen.findByText("Today is day 2 · 1 stop"));

  expect(getShownStopNames()).toEqual(["Menton"]);
});

it("opens a running drive from Home", async () => {
  const { phone } = await createTripScreenFixture([[]]);
  await phone.drive.startDrive(null);
  const user = await renderApp(phone);

  await user.press(screen.getByRole("button", { name: "Open" }));

  expect(await screen.findByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

describe("driving to an area", () => {
  /** The area's boundary is 1 km north of its center. */
  async function driveToDistance(distanceM: number) {
    const { phone, user } = await renderTripEditor([[{ name: "Le Rocher", kind: "area", refId: "le-rocher" }]]);
    await user.press(screen.getByRole("button", { name: "Drive this day" }));
    await screen.findByRole("button", { name: "Stop" });
    await act(() => phone.adapters.location.emitFix(offsetPosition(AREA_CENTER, distanceM, 0)));
    return { store: phone.store, user };
  }

  it("offers no visit 500 m from the boundary", async () => {
    await driveToDistance(1500);

    expect(screen.queryByRole("button", { name: "Start visit" })).not.toBeOnTheScreen();
  });

  it("replaces the drive with the guide map on Start visit", async () => {
    const { store, user } = await driveToDistance(1300);

    await user.press(screen.getByRole("button", { name: "Start visit" }));

    expect(await screen.findByTestId("map")).toBeOnTheScreen();
    expect(store.get(guideModeAtom)).toBeNull();
  });
});
