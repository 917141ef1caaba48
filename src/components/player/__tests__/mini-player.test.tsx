import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { startPlayerHarness } from "@/test/guide/player-harness";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

it("shows the time left and the area", async () => {
  const harness = await startPlayerHarness();
  await renderApp(harness);

  await act(() => harness.advanceSeconds(12));

  expect(screen.getByText("0:48 left · Le Rocher")).toBeOnTheScreen();
});

it("names the connection as the cause of an offline failure", async () => {
  const adapters = createFakeAdapters();
  adapters.network.setCondition("offline");

  await renderApp(await startPlayerHarness({}, adapters));

  expect(screen.getByTestId("mini-player")).toHaveTextContent(/Needs connection/);
});

it("opens the Player", async () => {
  const user = await renderApp(await startPlayerHarness());

  await user.press(screen.getByRole("button", { name: "Open the player: Spot 1" }));

  expect(await screen.findByRole("tab", { name: "Transcript" })).toBeOnTheScreen();
});

it("resumes a paused track", async () => {
  const harness = await startPlayerHarness();
  harness.playback.pausePlayback();
  const user = await renderApp(harness);

  await user.press(screen.getByRole("button", { name: "Resume Spot 1" }));

  expect(harness.adapters.audio.getState().isPlaying).toBe(true);
});

it("closes on Stop listening, even with queued tracks", async () => {
  const harness = await startPlayerHarness({ spotCount: 2 });
  harness.playback.pausePlayback();
  const user = await renderApp(harness);

  await user.press(screen.getByRole("button", { name: "Stop listening" }));

  expect(screen.queryByTestId("mini-player")).not.toBeOnTheScreen();
});

describe("with the keyboard open", () => {
  const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

  afterEach(() => act(() => DeviceEventEmitter.emit("keyboardDidHide", keyboardEvent)));

  it("leaves its space to the form", async () => {
    await renderApp(await startPlayerHarness());

    await act(() => DeviceEventEmitter.emit("keyboardDidShow", keyboardEvent));

    expect(screen.queryByTestId("mini-player")).not.toBeOnTheScreen();
  });
});
