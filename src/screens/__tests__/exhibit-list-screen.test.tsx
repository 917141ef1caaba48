import { act, screen, waitFor } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { activeTrackIdsAtom } from "@/atoms/playback-atoms";
import { buildArea, buildRoute, buildSpot } from "@/test/builders/catalog";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { downloadArea } from "@/test/download-area";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const EXHIBIT_LIST_PATH = "/areas/le-rocher/exhibits";

/** The fourth exhibit is locked. */
const exhibits = [
  buildSpot({ order: 1, hallName: "Aquarium", exhibitNumber: "101" }),
  buildSpot({ order: 2, hallName: "Aquarium", exhibitNumber: "102a" }),
  buildSpot({ order: 3, hallName: "Aquarium", exhibitNumber: "102b" }),
  buildSpot({ order: 4, hallName: "Whale Room", exhibitNumber: "201" }),
];
const route = buildRoute({ spotIds: ["spot-3", "spot-1"] });
const museum = buildArea({ type: "museum", name: "Sea Museum", spots: exhibits, routes: [route] });

async function renderMuseum({ playedSpotIds = [], adapters = createCatalogAdapters({ areas: [museum] }) } = {}) {
  const services = await createServices(adapters);
  for (const spotId of playedSpotIds) services.visits.setSpotPlayed(museum.id, spotId, true);
  const user = await renderApp(services, EXHIBIT_LIST_PATH);
  await screen.findByRole("heading", { name: "Sea Museum" });

  async function pressButtons(...names: string[]) {
    for (const name of names) await user.press(await screen.findByRole("button", { name }));
  }
  return { adapters, user, pressButtons, getActiveTrackIds: () => [...services.store.get(activeTrackIdsAtom)] };
}

describe("list", () => {
  it("shows each hall with its exhibits in order", async () => {
    await renderMuseum();

    const texts = screen.getAllByText(/^(Aquarium|Whale Room|Spot \d)$/).map((text) => text.props.children);

    expect(texts).toEqual(["Aquarium", "Spot 1", "Spot 2", "Spot 3", "Whale Room", "Spot 4"]);
  });

  it("counts an exhibit that is marked as played", async () => {
    const { user } = await renderMuseum();

    await user.press(screen.getByRole("checkbox", { name: "Heard Spot 2" }));

    expect(screen.getByText("1 of 4 heard")).toBeOnTheScreen();
    expect(screen.getByText("About 3 min to go")).toBeOnTheScreen();
  });

  it("unmarks a played exhibit", async () => {
    const { user } = await renderMuseum({ playedSpotIds: ["spot-2"] });

    await user.press(screen.getByRole("checkbox", { name: "Heard Spot 2", checked: true }));

    expect(screen.getByText("0 of 4 heard")).toBeOnTheScreen();
  });

  it("hides the auto-play switch after location is refused", async () => {
    const adapters = createCatalogAdapters({ areas: [museum] });
    adapters.location.setPermissions({ foreground: "denied" });

    await renderMuseum({ adapters });

    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });

  it("plays the exhibit that the user approaches", async () => {
    const { adapters, getActiveTrackIds } = await renderMuseum();

    await act(() => adapters.location.emitFix(exhibits[1]));

    await waitFor(() => expect(getActiveTrackIds()).toEqual(["track-2"]));
  });
});

describe("Play in order", () => {
  it("queues the accessible exhibits that have not been played", async () => {
    const { pressButtons, getActiveTrackIds } = await renderMuseum({ playedSpotIds: ["spot-1"] });

    await pressButtons("Play in order");

    expect(getActiveTrackIds()).toEqual(["track-2", "track-3"]);
  });

  it("works without location permission", async () => {
    const adapters = createCatalogAdapters({ areas: [museum] });
    adapters.location.setPermissions({ foreground: "blocked", background: "blocked" });
    const { pressButtons, getActiveTrackIds } = await renderMuseum({ adapters });

    await pressButtons("Play in order");

    expect(getActiveTrackIds()).toEqual(["track-1", "track-2", "track-3"]);
  });

  it("follows the route that the user started", async () => {
    const services = await createServices(createCatalogAdapters({ areas: [museum] }));
    const user = await renderApp(services, "/areas/le-rocher/routes/route-1");
    await user.press(await screen.findByRole("button", { name: "Start this route" }));

    await user.press(await screen.findByRole("button", { name: "Play in order" }));

    expect([...services.store.get(activeTrackIdsAtom)]).toEqual(["track-3", "track-1"]);
  });

  it("becomes Pause while the playlist runs", async () => {
    const { adapters, pressButtons } = await renderMuseum();

    await pressButtons("Play in order", "Pause");

    expect(adapters.audio.getState()).toMatchObject({
      uri: "https://api.waytale.test/media/track-1.m4a",
      isPlaying: false,
    });
  });

  it("opens Membership when only locked exhibits remain", async () => {
    const { pressButtons } = await renderMuseum({ playedSpotIds: ["spot-1", "spot-2", "spot-3"] });

    await pressButtons("Unlock the rest");

    expect(await screen.findByText("Hear every story of Sea Museum")).toBeOnTheScreen();
  });

  it("is replaced by Start again when every exhibit has been played", async () => {
    await renderMuseum({ playedSpotIds: ["spot-1", "spot-2", "spot-3", "spot-4"] });

    expect(screen.getByRole("button", { name: "Start again" })).toBeOnTheScreen();
  });
});

describe("keypad", () => {
  const OPEN_KEYPAD = "Enter an exhibit number";

  it("plays the exhibit with the typed number offline", async () => {
    const adapters = createCatalogAdapters({ areas: [museum] });
    await downloadArea(await createServices(adapters), museum);
    adapters.network.setCondition("offline");
    const { pressButtons, getActiveTrackIds } = await renderMuseum({ adapters });

    await pressButtons(OPEN_KEYPAD, "1", "0", "1", "Play");

    await waitFor(() => expect(adapters.audio.getState().uri).toMatch(/^file:/));
    expect(getActiveTrackIds()).toEqual(["track-1"]);
  });

  it("lets the user choose between exhibits with the same digits", async () => {
    const { user, pressButtons, getActiveTrackIds } = await renderMuseum();
    await pressButtons(OPEN_KEYPAD, "1", "0", "2");

    await user.press(screen.getByText("No. 102b · Aquarium"));

    expect(getActiveTrackIds()).toEqual(["track-3"]);
  });

  it("names a number that no exhibit has", async () => {
    const { pressButtons } = await renderMuseum();

    await pressButtons(OPEN_KEYPAD, "1", "9");

    expect(screen.getByText("No exhibit here has the number 19.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
  });

  it("deletes the last digit", async () => {
    const { pressButtons } = await renderMuseum();

    await pressButtons(OPEN_KEYPAD, "1", "0", "9", "Delete digit", "1");

    expect(screen.getByText("No. 101 · Aquarium")).toBeOnTheScreen();
  });

  it("opens Membership for a locked exhibit", async () => {
    const { pressButtons } = await renderMuseum();

    await pressButtons(OPEN_KEYPAD, "2", "0", "1", "Play");

    expect(await screen.findByText("Hear every story of Sea Museum")).toBeOnTheScreen();
  });

  it("is not offered when no exhibit has a number", async () => {
    const adapters = createCatalogAdapters({ areas: [buildArea({ type: "museum", name: "Sea Museum" })] });

    await renderMuseum({ adapters });

    expect(screen.queryByRole("button", { name: OPEN_KEYPAD })).not.toBeOnTheScreen();
  });
});
