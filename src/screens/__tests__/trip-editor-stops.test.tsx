import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { updateStop } from "@/domain/trip/trip-edits";
import { buildArea } from "@/test/builders/catalog";
import { buildFullDays } from "@/test/builders/trip";
import { serveRoutes } from "@/test/fake-api/serve-routes";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { renderApp } from "@/test/render-app";
import { createTripScreenFixture, getShownStopNames, renderTripEditor } from "@/test/trip/trip-screen-fixture";

jest.useFakeTimers();

async function waitForLegs(legCount: number) {
  await waitFor(() => expect(screen.getAllByText("11 km · 24 min")).toHaveLength(legCount));
}

describe("legs", () => {
  it("requests only the legs of the visible day of the largest trip", async () => {
    const { countRouteRequests } = await renderTripEditor(buildFullDays(30));

    await waitForLegs(19);

    expect(countRouteRequests()).toBe(19);
  });

  it("requests only the 3 legs that a reorder in the largest trip changes", async () => {
    const { countRouteRequests } = await renderTripEditor(buildFullDays(30));
    await waitForLegs(19);

    await fireEvent(screen.getByTestId("sortable-grid"), "dragEnd", { key: "Stop 1.5", toIndex: 14 });
    await waitForLegs(19);

    expect(countRouteRequests()).toBe(19 + 3);
  });

  it("starts a day with the drive from the previous day's last stop", async () => {
    const { user } = await renderTripEditor([["Hotel"], ["Beach"]]);

    await user.press(screen.getByText(/^Day 2/));

    expect(await screen.findByText("1 stop · 11 km · 24 min driving")).toBeOnTheScreen();
    expect(screen.getByText("From Hotel")).toBeOnTheScreen();
  });

  it("shows that an uncached leg needs a connection", async () => {
    const { phone, editorPath } = await createTripScreenFixture([["A", "B"]]);
    await phone.setOnline(false);

    await renderApp(phone, editorPath);

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  });

  it("labels the straight line of a leg outside routing coverage", async () => {
    const { phone, editorPath } = await createTripScreenFixture([["A", "B"]]);
    phone.adapters.network.addRoute("GET", "/route", () => buildErrorResponse(422, "route_not_covered"));

    await renderApp(phone, editorPath);

    expect(await screen.findByText("1 km in a straight line")).toBeOnTheScreen();
  });

  it("plays the introduction of the scenery ahead", async () => {
    const { phone, editorPath } = await createTripScreenFixture([["A", "B"]]);
    serveRoutes(phone.adapters.network, [buildArea()]);
    const user = await renderApp(phone, editorPath);

    await user.press(await screen.findByLabelText("Play Welcome to the Rock"));

    await waitFor(() =>
      expect(phone.adapters.audio.playedSources).toMatchObject([{ metadata: { title: "Welcome to the Rock" } }]),
    );
  });

  it("fixes a planned time that cannot be met", async () => {
    const { user } = await renderTripEditor([
      [
        { name: "A", plannedTime: "12:30" },
        { name: "B", plannedTime: "12:45" },
      ],
    ]);

    await user.press(await screen.findByText("Fix"));

    expect(await screen.findByText("12:54")).toBeOnTheScreen();
  });
});

it("follows a change to the phone's 12-hour clock", async () => {
  const { phone, editorPath } = await createTripScreenFixture([[{ name: "A", plannedTime: "14:30" }]]);
  const clockSettingSpy = jest.spyOn(phone.adapters.appInfo, "uses24HourClock");
  await renderApp(phone, editorPath);
  await act(() => phone.adapters.appState.setActive(false));

  clockSettingSpy.mockReturnValue(false);
  await act(() => phone.adapters.appState.setActive(true));

  expect(await screen.findByLabelText("2:30 PM, change the time for A")).toBeOnTheScreen();
});

describe("adding a stop", () => {
  it("shows the suggested duration and best time of an area from the catalog", async () => {
    const { user } = await renderTripEditor([[]]);

    await user.press(screen.getByText("Add stop"));
    await user.press(await screen.findByText("Le Rocher"));

    expect(await screen.findByText("Allow 1 h 30 min")).toBeOnTheScreen();
    expect(screen.getByText("Best in the morning")).toBeOnTheScreen();
  });

  it("saves a place picked on the map under the name typed for it", async () => {
    const { user, getSavedTrip } = await renderTripEditor([[]]);
    await user.press(screen.getByText("Add stop"));
    await user.press(await screen.findByText("Choose on the map"));

    await fireEvent(screen.getByTestId("map"), "mapPress", { lat: 43.7, lng: 7.3 });
    await user.press(screen.getByText("Add this place"));
    await user.paste(await screen.findByLabelText("Name"), "Grandma’s");
    await user.press(screen.getByText("Done"));

    await waitFor(() =>
      expect(getSavedTrip().stops).toMatchObject([{ kind: "custom", name: "Grandma’s", lat: 43.7, lng: 7.3 }]),
    );
  });

  it("names a place picked on the map after the search query", async () => {
    const { user, getSavedStopNames } = await renderTripEditor([[]]);
    await user.press(screen.getByText("Add stop"));
    await user.paste(await screen.findByRole("searchbox"), "Menton ");
    await user.press(screen.getByText("Not listed? Mark it on the map"));

    await fireEvent(screen.getByTestId("map"), "mapPress", { lat: 43.7, lng: 7.3 });
    await user.press(screen.getByText("Add this place"));

    await waitFor(() => expect(getSavedStopNames()).toEqual([["Menton"]]));
  });

  it("explains the limit when the day has 20 stops", async () => {
    const { user } = await renderTripEditor(buildFullDays(1));

    await user.press(screen.getByText("Add stop"));

    expect(screen.getByText("A day can have up to 20 stops. Try another day.")).toBeOnTheScreen();
  });
});

describe("editing a stop", () => {
  async function renderStopEditor() {
    const fixture = await renderTripEditor([["A", "B", "C"], []]);
    await fixture.user.press(screen.getByText("B"));
    await screen.findByText("Edit stop");
    return fixture;
  }

  it.each([
    ["moveUp", ["B", "A", "C"]],
    ["moveDown", ["A", "C", "B"]],
    ["delete", ["A", "C"]],
  ])("performs the accessibility action %s", async (actionName, expectedNames) => {
    await renderTripEditor([["A", "B", "C"]]);

    await fireEvent(screen.getByRole("button", { name: /B ?Your own place/ }), "accessibilityAction", {
      nativeEvent: { actionName },
    });

    await waitFor(() => expect(getShownStopNames()).toEqual(expectedNames));
  });

  it.each([
    ["Move up", ["B", "A", "C"]],
    ["Move down", ["A", "C", "B"]],
    ["Duplicate", ["A", "B", "B", "C"]],
    ["Delete stop", ["A", "C"]],
  ])("performs %s", async (label, expectedNames) => {
    const { user, getSavedStopNames } = await renderStopEditor();

    await user.press(screen.getByText(label));

    await waitFor(() => expect(getSavedStopNames()[0]).toEqual(expectedNames));
  });

  it("moves the stop to another day", async () => {
    const { user, getSavedStopNames } = await renderStopEditor();

    await user.press(screen.getByText("Another day"));
    await user.press(await screen.findByText("Day 2"));

    await waitFor(() => expect(getSavedStopNames()).toEqual([["A", "C"], ["B"]]));
  });

  it("saves a picked time", async () => {
    const { user, getSavedTrip } = await renderStopEditor();

    await user.press(screen.getByText("No time set"));
    await fireEvent(screen.getByTestId("date-time-picker"), "change", "14:15");
    await user.press(screen.getByText("Done"));

    await waitFor(() => expect(getSavedTrip().stops[1].plannedTime).toBe("14:15"));
  });

  it("saves a typed note when the sheet is closed", async () => {
    const { user, getSavedTrip } = await renderStopEditor();

    await user.paste(screen.getByLabelText("Note"), "Bring hats");
    await user.press(screen.getByLabelText("Close"));

    await waitFor(() => expect(getSavedTrip().stops[1].note).toBe("Bring hats"));
  });

  it("restores a deleted stop with Undo, including a note typed just before", async () => {
    const { user, getSavedTrip } = await renderStopEditor();
    await user.paste(screen.getByLabelText("Note"), "Bring hats");
    await user.press(screen.getByText("Delete stop"));

    await user.press(await screen.findByText("Undo"));

    await waitFor(() => expect(getSavedTrip().stops[1]).toMatchObject({ name: "B", note: "Bring hats" }));
  });

  it("keeps a field that changed elsewhere while the sheet was open", async () => {
    const { user, phone, trip, getSavedTrip } = await renderStopEditor();
    await act(() => phone.trips.editTrip(trip.id, (latest) => updateStop(latest, "B", { plannedTime: "10:00" })));

    await user.paste(screen.getByLabelText("Note"), "Bring hats");
    await user.press(screen.getByText("Done"));

    await waitFor(() => expect(getSavedTrip().stops[1]).toMatchObject({ plannedTime: "10:00", note: "Bring hats" }));
  });

  it("keeps the typed note on screen when the save fails", async () => {
    const { user, phone } = await renderStopEditor();
    await user.paste(screen.getByLabelText("Note"), "Bring hats");
    jest.spyOn(await phone.adapters.openSqlConnection(), "runAsync").mockRejectedValue(new Error("disk is full"));

    await user.press(screen.getByText("Done"));

    expect(await screen.findByText("We couldn’t save that change. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Bring hats");
  });
});
