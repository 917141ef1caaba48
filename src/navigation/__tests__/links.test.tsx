import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildArea, buildRoute } from "@/test/builders/catalog";
import { buildCity, buildVideo } from "@/test/builders/city";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { renderApp } from "@/test/render-app";
import { createTripPhone, saveTrip } from "@/test/trip/trip-phone";

jest.useFakeTimers();

/** A cold start from `waytale://path`, in which TRIP is replaced by the id of a stored trip. */
async function launchFromLink(path: string) {
  const catalog = { areas: [buildArea({ routes: [buildRoute()] })], cities: [buildCity({ videos: [buildVideo()] })] };
  const phone = await createTripPhone(undefined, createCatalogAdapters(catalog));
  const trip = await saveTrip(phone, [[{ id: "stop-1", name: "Nice" }]]);
  const url = `waytale://${path.replace("TRIP", trip.id)}`;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderApp(phone, null);
}

async function receiveLink(path: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(() => listener?.({ url: `waytale://${path}` }));
}

describe("a cold start", () => {
  it.each([
    ["search", "City guides", "Back"],
    ["areas", "Popular places", "Back"],
    ["areas/le-rocher", "Choose a route", "Back"],
    ["areas/le-rocher/routes/route-1", "The highlights", "Back"],
    ["areas/le-rocher/map?routeId=unknown&spotId=unknown", "Le Rocher", "Back"],
    ["areas/le-rocher/exhibits", "Exhibits", "Back"],
    ["player", "Nothing is playing", "Hide the player"],
    ["drive/library/food", "Library", "Back"],
    ["cities", "City guides", "Back"],
    ["cities/monaco", "Monaco", "Back"],
    ["videos/video-1", "Monaco at dawn", "Back"],
    ["membership?areaId=", /wherever you go/, "Close"],
    ["sign-in", "Sign in", "Back"],
    ["history", "Listening history", "Back"],
    ["about", "About Waytale", "Back"],
    ["trips/TRIP?dayIndex=99", "Spring drive", "Back"],
    ["trips/TRIP/map?dayIndex=first", "Spring drive", "Back"],
    ["trips/TRIP/stops/stop-1/nearby/food", "Near Nice", "Back"],
    ["trips/unknown", "We can’t find that trip", "Back"],
    ["unknown/path", "We can’t find that page", "Back"],
  ])("returns to Home from the screen that %s opens", async (path, heading, backLabel) => {
    const user = await launchFromLink(path);
    await screen.findByRole("heading", { name: heading });

    await user.press(screen.getByRole("button", { name: backLabel }));

    expect(await screen.findByRole("heading", { name: "Waytale" })).toBeOnTheScreen();
  });

  it.each([
    ["", "Home"],
    ["drive", "Drive"],
    ["trips", "Trips"],
    ["me", "Me"],
  ])("selects the tab of the path %j", async (path, name) => {
    await launchFromLink(path);

    expect(await screen.findByRole("tab", { name })).toBeSelected();
  });

  it.each([
    "areas/unknown",
    "areas/%E0%A4%A",
    "areas/unknown/routes/route-1",
    "areas/le-rocher/routes/unknown",
    "areas/unknown/map",
    "areas/unknown/exhibits",
    "cities/unknown",
    "videos/unknown",
    "drive/library/unknown",
    "membership?areaId=unknown",
  ])("shows not-found for %s", async (path) => {
    await launchFromLink(path);

    expect(await screen.findByRole("heading", { name: "We can’t find that page" })).toBeOnTheScreen();
  });
});

describe("a link to the running app", () => {
  it("shows a tab that another screen covers", async () => {
    await launchFromLink("about");

    await receiveLink("trips");

    expect(await screen.findByRole("tab", { name: "Trips" })).toBeSelected();
  });

  it("keeps the previous screen under the linked one", async () => {
    const user = await launchFromLink("about");
    await receiveLink("cities/monaco");
    await screen.findByRole("heading", { name: "Monaco" });

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("heading", { name: "About Waytale" })).toBeOnTheScreen();
  });

  it("changes the category of an open story library", async () => {
    await launchFromLink("drive/library/food");

    await receiveLink("drive/library/story");

    expect(await screen.findByRole("radio", { name: "Stories" })).toBeChecked();
  });
});
