import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { buildTrack } from "@/test/builders/catalog";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { startPlayerHarness } from "@/test/guide/player-harness";
import { createWalkHarness, INSIDE_POSITION } from "@/test/guide/walk-harness";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const CUES = [
  { startSec: 0, endSec: 20, text: "Look up at the towers." },
  { startSec: 20, endSec: 60, text: "The guard changes at noon." },
];

async function renderPlayer(...harnessArguments: Parameters<typeof startPlayerHarness>) {
  const harness = await startPlayerHarness(...harnessArguments);
  const user = await renderApp(harness, "/player");
  return { ...harness, audio: harness.adapters.audio, user };
}

describe("controls", () => {
  it("pauses the audio", async () => {
    const { audio, user } = await renderPlayer();

    await user.press(screen.getByRole("button", { name: "Pause Spot 1" }));

    expect(audio.getState().isPlaying).toBe(false);
  });

  it.each([
    ["Back 15 seconds", 5],
    ["Forward 15 seconds", 35],
  ])("%s seeks from 20 s to %d s", async (name, expectedPositionSec) => {
    const { advanceSeconds, audio, user } = await renderPlayer();
    await act(() => advanceSeconds(20));

    await user.press(screen.getByRole("button", { name }));

    expect(audio.getState().positionSec).toBe(expectedPositionSec);
  });

  it("lets a screen reader move the seek bar", async () => {
    await renderPlayer();

    await fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "0:15 of 1:00" });
  });

  it.each([0.75, 2])("changes the speed to %d", async (speed) => {
    const { audio, user } = await renderPlayer();
    await user.press(screen.getByRole("button", { name: "Speed: 1×" }));

    await user.press(screen.getByRole("radio", { name: `${speed}×` }));

    expect(audio.getState().speed).toBe(speed);
  });
});

describe("transcript", () => {
  async function renderTimedTranscript() {
    const view = await renderPlayer({ firstPlayback: { cues: CUES } });
    const secondCue = screen.getByRole("button", { name: "The guard changes at noon." });
    await fireEvent(secondCue, "layout", { nativeEvent: { layout: { y: 108 } } });
    return { ...view, secondCue };
  }

  it("marks the cue that is being spoken", async () => {
    const { advanceSeconds, secondCue } = await renderTimedTranscript();

    await act(() => advanceSeconds(21));

    expect(secondCue).toBeSelected();
  });

  it("scrolls to the cue that is being spoken", async () => {
    const { advanceSeconds } = await renderTimedTranscript();

    await act(() => advanceSeconds(21));

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 100, animated: true });
  });

  it("stops scrolling once the user drags it", async () => {
    const { advanceSeconds } = await renderTimedTranscript();
    await fireEvent(screen.getByTestId("transcript"), "scrollBeginDrag");

    await act(() => advanceSeconds(21));

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  it("returns to the spoken cue on Follow along", async () => {
    const { advanceSeconds, user } = await renderTimedTranscript();
    await fireEvent(screen.getByTestId("transcript"), "scrollBeginDrag");
    await act(() => advanceSeconds(21));

    await user.press(screen.getByRole("button", { name: "Follow along" }));

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 100, animated: true });
  });

  it("seeks to a cue that is pressed", async () => {
    const { audio, secondCue, user } = await renderTimedTranscript();

    await user.press(secondCue);

    expect(audio.getState().positionSec).toBe(20);
  });

  it("shows plain text when there are no cues", async () => {
    await renderPlayer();

    expect(screen.getByText("The story of Spot 1.")).toBeOnTheScreen();
  });
});

describe("queue", () => {
  it("starts the next track on Skip", async () => {
    const { getPlayedTitles, user } = await renderPlayer({ spotCount: 2 });

    await user.press(screen.getByRole("button", { name: "Skip" }));

    expect(getPlayedTitles()).toEqual(["Spot 1", "Spot 2"]);
  });

  it("removes a queued track", async () => {
    const { getQueuedTitles, user } = await renderPlayer({ spotCount: 3 });
    await user.press(screen.getByRole("tab", { name: "Up next · 2" }));

    await user.press(screen.getByRole("button", { name: "Remove Spot 2" }));

    expect(getQueuedTitles()).toEqual(["Spot 3"]);
  });

  it("counts the tracks beyond the twentieth", async () => {
    const { user } = await renderPlayer({ spotCount: 24, trigger: "playlist" });

    await user.press(screen.getByRole("tab", { name: "Up next · 23" }));

    expect(screen.getByText("And 3 more")).toBeOnTheScreen();
  });
});

describe("labels", () => {
  it("shows the credit", async () => {
    await renderPlayer({ firstPlayback: { track: buildTrack({ credit: "Told by Ana" }) } });

    expect(screen.getByText("Told by Ana")).toBeOnTheScreen();
  });

  it("labels a track in a fallback language", async () => {
    await renderPlayer({ firstPlayback: { track: buildTrack({ language: "zh" }) } });

    expect(screen.getByText("In Chinese only")).toBeOnTheScreen();
  });

  it("does not label a track in the chosen language", async () => {
    await renderPlayer();

    expect(screen.queryByText("In English only")).not.toBeOnTheScreen();
  });
});

describe("states", () => {
  it("explains a failure without a network", async () => {
    const adapters = createFakeAdapters();
    adapters.network.setCondition("offline");

    await renderPlayer({}, adapters);

    expect(screen.getByText(/^This story needs a connection/)).toBeOnTheScreen();
  });

  it("retries a failed track from its position", async () => {
    const { advanceSeconds, audio, user } = await renderPlayer();
    await act(() => advanceSeconds(20));
    await act(() => audio.failSource());

    await user.press(screen.getByRole("button", { name: "Try again" }));

    expect(audio.getState()).toMatchObject({ isPlaying: true, positionSec: 20 });
  });

  it("says so when nothing is playing", async () => {
    await renderApp(await createGuideHarness(), "/player");

    expect(screen.getByRole("heading", { name: "Nothing is playing" })).toBeOnTheScreen();
  });

  it("offers to replay the track that has just finished", async () => {
    const { advanceSeconds, getPlayedTitles, user } = await renderPlayer();
    await act(() => advanceSeconds(60));

    await user.press(screen.getByRole("button", { name: "Play Spot 1" }));

    expect(getPlayedTitles()).toEqual(["Spot 1", "Spot 1"]);
  });
});

describe("during a visit", () => {
  it("offers no map without location permission", async () => {
    const adapters = createFakeAdapters();
    adapters.location.setPermissions({ foreground: "denied" });

    await renderPlayer({}, adapters);

    expect(screen.queryByRole("button", { name: "Show on the map" })).not.toBeOnTheScreen();
  });

  it("omits the catalog order on a route", async () => {
    const { store } = await renderPlayer();

    await act(() => store.set(resumableVisitAtom, { areaId: "le-rocher", routeId: "route-1" }));

    expect(screen.queryByText("Le Rocher · 1 of 1")).not.toBeOnTheScreen();
  });

  it("says between tracks that auto-play continues", async () => {
    const walk = await createWalkHarness();
    await walk.sendFix(INSIDE_POSITION);

    await renderApp(walk, "/player");

    expect(screen.getByRole("heading", { name: "Between stories" })).toBeOnTheScreen();
  });
});
