import { act, fireEvent, screen } from "@testing-library/react-native";
import { driveSessionAtom } from "@/atoms/drive-atoms";
import { buildArea } from "@/test/builders/catalog";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { createDriveHarness, startDriveHarness } from "@/test/guide/drive-harness";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const CASTLE = buildRoadStory("Castle", 1000);
const LEMONS = buildRoadStory("Lemons", 8000);
const LOCKED_STORY = buildRoadStory("Grand Prix", 1500, { isFree: false });

describe("before a drive", () => {
  async function createParkedHarness() {
    const harness = await createDriveHarness([CASTLE, LOCKED_STORY, LEMONS]);
    harness.adapters.location.emitFix(getRoadPosition(0));
    return harness;
  }

  it("counts the locked stories", async () => {
    await renderApp(await createParkedHarness(), "/drive");

    expect(await screen.findByRole("button", { name: /3 stories nearby/ })).toHaveTextContent(/1 is locked/);
  });

  it("shows a member the listening time", async () => {
    const harness = await createParkedHarness();
    harness.grantMembership();

    await renderApp(harness, "/drive");

    expect(await screen.findByText("3 min of listening")).toBeOnTheScreen();
  });

  it("starts without a destination", async () => {
    const harness = await createParkedHarness();
    const user = await renderApp(harness, "/drive");

    await user.press(screen.getByRole("button", { name: "Start drive" }));

    expect(harness.store.get(driveSessionAtom)).toMatchObject({ destination: null, endedAtMs: null });
  });

  it("starts with a destination from search", async () => {
    const harness = await createParkedHarness();
    harness.adapters.network.addRoute("GET", "/search", () => ({ areas: [buildArea()], cities: [] }));
    const user = await renderApp(harness, "/drive");
    await user.press(screen.getByRole("button", { name: /Add a destination/ }));
    await user.paste(screen.getByRole("searchbox"), "Rocher");
    await user.press(await screen.findByRole("button", { name: /Le Rocher/ }));

    await user.press(await screen.findByRole("button", { name: "Start drive" }));

    expect(harness.store.get(driveSessionAtom)?.destination).toEqual({
      name: "Le Rocher",
      lat: 43.731,
      lng: 7.423,
      areaIds: ["le-rocher"],
    });
  });

  it("starts with a destination from the map", async () => {
    const harness = await createParkedHarness();
    const user = await renderApp(harness, "/drive");
    await user.press(screen.getByRole("button", { name: /Add a destination/ }));
    await user.press(screen.getByRole("button", { name: /Choose on the map/ }));
    await fireEvent(screen.getByTestId("map"), "mapPress", { lat: 43.75, lng: 7.48 });
    await user.press(screen.getByRole("button", { name: "Drive here" }));

    await user.press(await screen.findByRole("button", { name: "Start drive" }));

    expect(harness.store.get(driveSessionAtom)?.destination).toEqual({
      name: "Place on the map",
      lat: 43.75,
      lng: 7.48,
    });
  });
});

async function renderDriveAfter(durationSec: number, stories = [CASTLE, LEMONS], adapters = createFakeAdapters()) {
  const harness = await startDriveHarness(stories, adapters);
  await harness.driveFor(durationSec);
  return { ...harness, user: await renderApp(harness, "/drive") };
}

describe("during a drive", () => {
  it("shows the current story in place of the mini player", async () => {
    await renderDriveAfter(6);

    expect(screen.getByRole("heading", { name: "Castle" })).toBeOnTheScreen();
    expect(screen.queryByTestId("mini-player")).not.toBeOnTheScreen();
  });

  it("shows the next story with its distance", async () => {
    await renderDriveAfter(6);

    expect(screen.getByText("Lemons")).toBeOnTheScreen();
    expect(screen.getByText("Next · 7.9 km ahead")).toBeOnTheScreen();
  });

  it("replays the last story", async () => {
    const { getPlayedTitles, user } = await renderDriveAfter(70);

    await user.press(screen.getByRole("button", { name: "Replay Castle" }));

    expect(getPlayedTitles()).toEqual(["Castle", "Castle"]);
  });

  it.each([
    { reason: "Ready when you are", stories: [CASTLE], speedMps: 2, accuracyM: 5 },
    { reason: "Weak GPS signal", stories: [CASTLE], speedMps: 17, accuracyM: 300 },
    { reason: "Enjoy the road", stories: [LEMONS], speedMps: 17, accuracyM: 5 },
    { reason: "No stories ahead", stories: [], speedMps: 17, accuracyM: 5 },
    { reason: "No free stories ahead", stories: [LOCKED_STORY], speedMps: 17, accuracyM: 5 },
  ])("explains silence with $reason", async ({ reason, stories, speedMps, accuracyM }) => {
    const { driveFor } = await renderDriveAfter(0, stories);

    await act(() => driveFor(3, speedMps, { accuracyM }));

    expect(screen.getByRole("heading", { name: reason })).toBeOnTheScreen();
  });

  it("says why a story failed", async () => {
    const { adapters } = await renderDriveAfter(6);

    await act(() => adapters.audio.failSource());

    expect(screen.getByText("We couldn’t play this story.")).toBeOnTheScreen();
  });

  it("stops counting locked stories once the user is a member", async () => {
    const { grantMembership } = await renderDriveAfter(6, [LOCKED_STORY]);
    const lockedCountText = screen.getByText("1 locked story skipped so far");

    await act(() => grantMembership());

    expect(lockedCountText).not.toBeOnTheScreen();
  });

  it("leads to Settings when location is blocked", async () => {
    const adapters = createFakeAdapters();
    adapters.location.setPermissions({ foreground: "blocked" });
    const { user } = await renderDriveAfter(0, [], adapters);

    await user.press(screen.getByRole("button", { name: "Open Settings" }));

    expect(adapters.location.openedSettingsPages).toEqual(["app"]);
  });

  it("removes the destination without ending the drive", async () => {
    const { drive, store, user } = await renderDriveAfter(6);
    await act(() => drive.setDestination({ name: "Menton", ...getRoadPosition(9000) }));
    await user.press(screen.getByRole("button", { name: /Menton/ }));

    await user.press(screen.getByRole("button", { name: /Remove destination/ }));

    expect(store.get(driveSessionAtom)).toMatchObject({ destination: null, endedAtMs: null });
  });

  it("keeps the display on", async () => {
    const { adapters } = await renderDriveAfter(0);

    expect(adapters.keepAwake.isEnabled()).toBe(true);
  });

  it.each([
    ["tab", "Home"],
    ["button", "Stop"],
  ])("lets the display turn off after a press on the %s %s", async (role, name) => {
    const { adapters, user } = await renderDriveAfter(0);

    await user.press(screen.getByRole(role, { name }));

    expect(adapters.keepAwake.isEnabled()).toBe(false);
  });
});

describe("after a drive", () => {
  async function renderSummary() {
    const view = await renderDriveAfter(10, [CASTLE, LOCKED_STORY, buildRoadStory("Harbor", 1800)]);
    await view.user.press(screen.getByRole("button", { name: "Stop" }));
    return view;
  }

  it("lists the missed, locked and heard stories under their headings", async () => {
    await renderSummary();

    const elements = screen.getAllByText(/^(Missed|Locked|Heard|Harbor|Grand Prix|Castle)$/);

    expect(elements.slice(-6).map(({ props }) => props.children)).toEqual([
      "Missed",
      "Harbor",
      "Locked",
      "Grand Prix",
      "Heard",
      "Castle",
    ]);
  });

  it("stops calling stories locked once the user is a member", async () => {
    const { grantMembership } = await renderSummary();

    await act(() => grantMembership());

    expect(screen.queryByText("Locked")).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Play Grand Prix" })).toBeOnTheScreen();
  });

  it("returns to the start on Done", async () => {
    const { user } = await renderSummary();

    await user.press(screen.getByRole("button", { name: "Done" }));

    expect(await screen.findByRole("button", { name: "Start drive" })).toBeOnTheScreen();
  });
});
