import { act, screen, within } from "@testing-library/react-native";
import {
  getPin,
  getPinLabels,
  GUIDE_AREA,
  LANE_POSITION,
  renderGuideMap,
  withinList,
  withinPanel,
} from "@/test/guide/render-guide-map";

const DISCLOSURE_TITLE = "Listen with your phone in your pocket";
const FOREGROUND_ONLY_MESSAGE = /only while Waytale is open/;

jest.useFakeTimers();

describe("status line", () => {
  it("names the next spot and its distance", async () => {
    const guide = await renderGuideMap();

    await guide.sendFix(LANE_POSITION);

    expect(screen.getByTestId("guide-panel")).toHaveTextContent(/Next · 100 m away\s*Spot 1/);
  });

  it("says when the signal is too weak", async () => {
    const guide = await renderGuideMap();

    await guide.sendFix(LANE_POSITION, 80);

    expect(withinPanel().getByText("Weak GPS signal")).toBeOnTheScreen();
  });

  it("offers Unlock at a locked spot", async () => {
    const guide = await renderGuideMap();

    await guide.sendFix(GUIDE_AREA.spots[3]);

    expect(withinPanel().getByRole("button", { name: "Unlock" })).toBeOnTheScreen();
  });

  it("plays nothing once the auto-play switch is off", async () => {
    const guide = await renderGuideMap();
    await guide.user.press(screen.getByRole("switch", { name: "Auto-play" }));

    await guide.sendFix(GUIDE_AREA.spots[0]);

    expect(guide.getPlayedTitles()).toEqual([]);
  });

  it("leads to the spots that were passed during a manual play", async () => {
    const guide = await renderGuideMap();
    await guide.user.press(getPin("Spot 3"));
    await guide.user.press(withinPanel().getByRole("button", { name: "Play" }));
    await guide.user.press(withinPanel().getByRole("button", { name: "Close" }));
    await guide.sendFix(GUIDE_AREA.spots[0]);
    await guide.sendFix(LANE_POSITION);

    await guide.user.press(withinPanel().getByRole("button", { name: "Catch up" }));

    expect(screen.getByTestId("guide-list")).toHaveTextContent(/^Missed on the way\s*Spot 1/);
  });

  it("clears played spots after Start again is confirmed", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(GUIDE_AREA.spots[0]);
    await guide.advanceSeconds(2);
    await guide.sendFix(LANE_POSITION);
    await guide.user.press(screen.getByRole("button", { name: "Show the list" }));
    await guide.user.press(withinList().getByRole("button", { name: "Start again" }));

    const dialog = screen.getByLabelText("Start this visit again?");
    await guide.user.press(within(dialog).getByRole("button", { name: "Start again" }));

    expect(getPinLabels()[0]).toBe("Spot 1");
  });
});

describe("without location permission", () => {
  it("shows no map", async () => {
    await renderGuideMap({ permissions: { foreground: "denied" } });

    expect(screen.queryByTestId("map")).not.toBeOnTheScreen();
  });

  it("plays a spot from the list", async () => {
    const guide = await renderGuideMap({ permissions: { foreground: "denied" } });

    await guide.user.press(screen.getByRole("button", { name: "Play Spot 2" }));
    await guide.advanceSeconds(1);

    expect(guide.getPlayedTitles()).toEqual(["Spot 2"]);
  });

  it("says where each toilet is", async () => {
    const { user } = await renderGuideMap({ permissions: { foreground: "denied" } });

    await user.press(screen.getByRole("radio", { name: "Toilets" }));

    expect(screen.getByText("100 m north of “Spot 1”")).toBeOnTheScreen();
  });

  it("shows the map once permission is granted", async () => {
    const { user } = await renderGuideMap({ permissions: { foreground: "undetermined" } });

    await user.press(screen.getByRole("button", { name: "Enable location" }));

    expect(await screen.findByTestId("map")).toBeOnTheScreen();
  });
});

it.each([
  { permissions: { foreground: "blocked" as const }, action: "Open Settings", expectedPage: "app" },
  { permissions: { isPrecise: false }, action: "Open Settings", expectedPage: "app" },
  { permissions: { areServicesEnabled: false }, action: "Turn on", expectedPage: "location-services" },
])("opens the $expectedPage settings for $permissions", async ({ permissions, action, expectedPage }) => {
  const { adapters, user } = await renderGuideMap({ permissions });

  await user.press(screen.getByRole("button", { name: action }));

  expect(adapters.location.openedSettingsPages).toEqual([expectedPage]);
});

describe("background location", () => {
  it("shows the disclosure before any system prompt when auto-play starts", async () => {
    const guide = await renderGuideMap({ permissions: { background: "undetermined" } });

    await guide.sendFix(LANE_POSITION);

    expect(screen.getByRole("heading", { name: DISCLOSURE_TITLE })).toBeOnTheScreen();
    expect(guide.adapters.location.shownPrompts).toEqual([]);
  });

  it("shows the system prompt after Continue", async () => {
    const guide = await renderGuideMap({ permissions: { background: "undetermined" } });
    await guide.sendFix(LANE_POSITION);

    await guide.user.press(screen.getByRole("button", { name: "Continue" }));

    expect(guide.adapters.location.shownPrompts).toEqual(["background"]);
  });

  it("explains the foreground-only mode after the disclosure is declined", async () => {
    const guide = await renderGuideMap({ permissions: { background: "denied" } });
    await guide.sendFix(LANE_POSITION);

    await guide.user.press(screen.getByRole("button", { name: "Not now" }));

    expect(await screen.findByText(FOREGROUND_ONLY_MESSAGE)).toBeOnTheScreen();
  });
});

it("offers the spot that was playing when the process died", async () => {
  const guide = await renderGuideMap();
  await act(() =>
    guide.visits.saveVisit("le-rocher", { ...guide.visits.getVisit("le-rocher"), activeSpotId: "spot-2" }),
  );

  await guide.user.press(withinPanel().getByRole("button", { name: "Play" }));
  await guide.advanceSeconds(1);

  expect(guide.getPlayedTitles()).toEqual(["Spot 2"]);
});
