import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { driveSessionAtom } from "@/atoms/drive-atoms";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { renderApp } from "@/test/render-app";
import { createSignedInPhone, createSyncedPhones, createTripPhone, saveTrip } from "@/test/trip/trip-phone";
import { createTripScreenFixture, renderTripEditor } from "@/test/trip/trip-screen-fixture";

jest.useFakeTimers();

describe("the list", () => {
  it.each([
    ["2027-04-11", "Tomorrow"],
    ["2027-04-10", "Today is day 1"],
    ["2027-03-01", "Past trips"],
  ])("shows a trip of %s with %j", async (startDate, expectedText) => {
    const phone = await createTripPhone();
    await saveTrip(phone, [[]], { startDate });

    await renderApp(phone, "/trips");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["Only on this phone", createTripPhone, true],
    ["Waiting to sync", createSignedInPhone, false],
    ["Saved to your account", createSignedInPhone, true],
  ])("shows the status %j", async (expectedText, createPhone, isOnline) => {
    const phone = await createPhone();
    await phone.setOnline(isOnline);
    await saveTrip(phone);

    await renderApp(phone, "/trips");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("offers sign-in, not a retry, when the token expires during a sync", async () => {
    const phone = await createSignedInPhone();
    phone.adapters.network.addRoute("PUT", "/trips/:id", () => buildErrorResponse(401, "unauthorized"));
    await saveTrip(phone);

    await renderApp(phone, "/trips");

    expect(await screen.findByText("Sign in")).toBeOnTheScreen();
    expect(screen.queryByText("Try again")).not.toBeOnTheScreen();
  });

  it("tells the user that an edit lost to a later one", async () => {
    const { first, second, tripId } = await createSyncedPhones();
    await second.renameTrip(tripId, "Later", 60_000);
    await second.trips.syncTrips();
    await first.renameTrip(tripId, "Earlier");

    await renderApp(first, "/trips");

    expect(await screen.findByText(/“Earlier” was changed later on another phone/)).toBeOnTheScreen();
  });
});

describe("a new trip", () => {
  async function renderTripForm() {
    const user = await renderApp(await createTripPhone(), "/trips");
    await user.press(screen.getByText("Create trip"));
    await user.paste(await screen.findByLabelText("Trip name"), "Summer");
    return user;
  }

  it("opens in the editor with the chosen dates", async () => {
    const user = await renderTripForm();

    await user.press(screen.getByLabelText(/^Start date:/));
    await fireEvent(screen.getByTestId("date-time-picker"), "change", "2027-07-01");
    await user.press(screen.getByLabelText("One day more"));
    await user.press(screen.getAllByText("Create trip").at(-1));

    expect(await screen.findByText("Day 4 · Sun 4")).toBeOnTheScreen();
  });

  it("asks before discarding a typed name", async () => {
    const user = await renderTripForm();

    await user.press(screen.getByLabelText("Close"));

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a whole trip", () => {
  async function renderShortenConfirmation() {
    const fixture = await renderTripEditor([["A"], [], [], ["B"], ["C"]]);
    await fixture.user.press(screen.getByLabelText("Edit name and dates"));
    await fixture.user.press(await screen.findByLabelText("One day fewer"));
    await fixture.user.press(screen.getByLabelText("One day fewer"));
    await fixture.user.press(screen.getByText("Save"));
    await screen.findByText("The days you’re removing have 2 stops, which will be deleted.");
    return fixture;
  }

  it("asks before removing days that have stops", async () => {
    const { getSavedStopNames } = await renderShortenConfirmation();

    expect(getSavedStopNames()).toEqual([["A"], [], [], ["B"], ["C"]]);
  });

  it("removes those days after confirmation", async () => {
    const { user, getSavedStopNames } = await renderShortenConfirmation();

    await user.press(screen.getByText("Shorten trip"));

    await waitFor(() => expect(getSavedStopNames()).toEqual([["A"], [], []]));
  });

  it("explains the limit when a 31st day is added", async () => {
    const { user } = await renderTripEditor(Array(30).fill([]));

    await user.press(screen.getByLabelText("Add a day"));

    expect(await screen.findByText("A trip can have up to 30 days.")).toBeOnTheScreen();
  });

  it("opens its duplicate", async () => {
    const { user } = await renderTripEditor([["A"]]);

    await user.press(screen.getByLabelText("Trip options"));
    await user.press(await screen.findByText("Duplicate trip"));

    expect(await screen.findByText("Spring drive (copy)")).toBeOnTheScreen();
  });

  it("is deleted after confirmation", async () => {
    const { user, phone } = await renderTripEditor([["A"]]);

    await user.press(screen.getByLabelText("Trip options"));
    await user.press(await screen.findByText("Delete trip"));
    await user.press(await screen.findByText("Delete"));

    await waitFor(() => expect(phone.getTrips()).toEqual([]));
  });

  it("starts a drive to the last stop of the visible day", async () => {
    const { user, phone } = await renderTripEditor([["A", "B"], ["C"]]);

    await user.press(screen.getByText("Drive this day"));

    expect(phone.store.get(driveSessionAtom)).toMatchObject({ destination: { name: "B" } });
  });

  it("receives an area from Area Detail", async () => {
    const { phone, getSavedStopNames } = await createTripScreenFixture([[], ["A"]]);
    const user = await renderApp(phone, "/areas/le-rocher");

    await user.press(await screen.findByLabelText("Add to trip"));
    await user.press(await screen.findByText("Day 2"));

    await waitFor(() => expect(getSavedStopNames()).toEqual([[], ["A", "Le Rocher"]]));
  });
});
