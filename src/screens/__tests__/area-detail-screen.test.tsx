import { screen, waitFor } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { buildArea, buildRoute, buildSpot } from "@/test/builders/catalog";
import { buildVideo } from "@/test/builders/city";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { downloadArea } from "@/test/download-area";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

async function renderArea(area = buildArea(), path = "/areas/le-rocher") {
  const adapters = createCatalogAdapters({ areas: [area] });
  const user = await renderApp(await createServices(adapters), path);
  return { adapters, user };
}

describe("access", () => {
  it.each([
    [0, "Locked"],
    [1, "First spot free"],
    [3, "First 3 spots free"],
    [4, "Free"],
  ])("labels an area with %i of 4 spots free as %s", async (freeSpotCount, expectedLabel) => {
    await renderArea(buildArea({ freeSpotCount }));

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each(["Unlock all 4", "Play Spot 4, locked"])("opens Membership, and plays nothing, on %s", async (name) => {
    const { adapters, user } = await renderArea();

    await user.press(await screen.findByRole("button", { name }));

    expect(await screen.findByText("Hear every story of Le Rocher")).toBeOnTheScreen();
    expect(adapters.audio.playedSources).toEqual([]);
  });

  it("does not offer a purchased area again", async () => {
    const services = await createServices(createCatalogAdapters({ areas: [buildArea()] }));
    await services.purchases.purchasePlan("area-unlock", "le-rocher");

    await renderApp(services, "/areas/le-rocher");

    expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Unlock all 4" })).not.toBeOnTheScreen();
  });
});

describe("content", () => {
  it("plays the introduction of a locked area", async () => {
    const { adapters, user } = await renderArea(buildArea({ freeSpotCount: 0 }));

    await user.press(await screen.findByRole("button", { name: "Play Welcome to the Rock" }));

    await waitFor(() => expect(adapters.audio.getState().uri).toBe("https://api.waytale.test/media/track-intro.m4a"));
  });

  it("shows the visitor note", async () => {
    await renderArea(buildArea({ visitorNote: "Closed on Mondays." }));

    expect(await screen.findByText("Closed on Mondays.")).toBeOnTheScreen();
  });

  it("names the narration language when it is not the user's", async () => {
    await renderArea(buildArea({ defaultLanguage: "zh", narrationLanguages: ["zh"] }));

    expect(await screen.findByText("In Chinese only")).toBeOnTheScreen();
  });

  it("opens the video of a spot", async () => {
    const { user } = await renderArea(
      buildArea({ spots: [buildSpot({ videoId: "video-1" })], videos: [buildVideo()] }),
    );

    await user.press(await screen.findByRole("button", { name: "Watch the video · 0:32" }));

    expect(await screen.findByTestId("video")).toHaveProp("uri", "https://api.waytale.test/media/video-1.mp4");
  });

  it("opens the guide map", async () => {
    const { user } = await renderArea();

    await user.press(await screen.findByRole("button", { name: "Open guide map" }));

    expect(await screen.findByTestId("map")).toBeOnTheScreen();
  });

  it("asks for location permission on the way to the guide map", async () => {
    const adapters = createCatalogAdapters({ areas: [buildArea()] });
    adapters.location.setPermissions({ foreground: "undetermined" });
    const user = await renderApp(await createServices(adapters), "/areas/le-rocher");

    await user.press(await screen.findByRole("button", { name: "Open guide map" }));

    expect(await screen.findByTestId("map")).toBeOnTheScreen();
  });

  it("keeps the route of a visit in progress on the guide map", async () => {
    const services = await createServices(createCatalogAdapters({ areas: [buildArea({ routes: [buildRoute()] })] }));
    services.store.set(resumableVisitAtom, {
      areaId: "le-rocher",
      areaName: "Le Rocher",
      areaType: "scenic",
      routeId: "route-1",
    });
    const user = await renderApp(services, "/areas/le-rocher");

    await user.press(await screen.findByRole("button", { name: "Open guide map" }));

    expect((await screen.findByTestId("map")).props.strokes).toMatchObject([{ id: "route-casing" }, { id: "route" }]);
  });

  it.each([
    [4, "You’re offline. Using your download."],
    [3, "You’re offline. Only the free stories are downloaded."],
  ])("opens offline with %i of 4 spots downloaded", async (freeSpotCount, expectedMessage) => {
    const area = buildArea({ freeSpotCount });
    const adapters = createCatalogAdapters({ areas: [area] });
    await downloadArea(await createServices(adapters), area);
    adapters.network.setCondition("offline");

    await renderApp(await createServices(adapters), "/areas/le-rocher");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("routes", () => {
  const route = buildRoute({ name: "The level way", audience: "senior", spotIds: ["spot-3", "spot-1"] });
  const area = buildArea({ routes: [route] });
  const routePath = "/areas/le-rocher/routes/route-1";

  it("shows a route's audience and duration", async () => {
    await renderArea(area);

    expect(await screen.findByText("Slow pace · 45 min · 2 spots")).toBeOnTheScreen();
  });

  it("opens a route with its stops on the map in walking order", async () => {
    const { user } = await renderArea(area);

    await user.press(await screen.findByRole("button", { name: /The level way/ }));

    const pins = await screen.findAllByTestId("map-pin");
    expect(pins.map((pin) => pin.props.accessibilityLabel)).toEqual(["Spot 3", "Spot 1"]);
  });

  it("lists the omitted spots after the stops", async () => {
    await renderArea(area, routePath);

    const texts = await screen.findAllByText(/^Spot \d$|^Not on this route$/);

    expect(texts.map((text) => text.props.children)).toEqual([
      "Spot 3",
      "Spot 1",
      "Not on this route",
      "Spot 2",
      "Spot 4",
    ]);
  });

  it("counts the locked stops", async () => {
    await renderArea(buildArea({ routes: [route], freeSpotCount: 1 }), routePath);

    expect(await screen.findByText("1 spot on this route is locked.")).toBeOnTheScreen();
  });

  it("sums the narration of the stops only", async () => {
    await renderArea(area, routePath);

    expect(await screen.findByText("2 min")).toBeOnTheScreen();
  });

  it("opens the guide map with the route active", async () => {
    const { user } = await renderArea(area, routePath);
    await user.press(await screen.findByRole("button", { name: "Start this route" }));

    await screen.findByRole("switch", { name: "Auto-play" });

    expect(screen.getByTestId("map").props.strokes).toContainEqual(expect.objectContaining({ path: route.path }));
  });
});
