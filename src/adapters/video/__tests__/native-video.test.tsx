import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { mockAppState } from "@/test/native-modules/app-state";
import { getInitialStatus, videoViewCommands } from "@/test/native-modules/expo-video";
import { NativeVideo } from "../native-video";

jest.mock("expo-video", () => jest.requireActual("@/test/native-modules/expo-video"));

const URI = "https://api.waytale.test/media/video.mp4";

async function renderVideo(startPositionSec = 0) {
  const setAppState = mockAppState();
  const handlers = { onReady: jest.fn(), onPlayingChange: jest.fn(), onError: jest.fn() };
  await render(<NativeVideo uri={URI} startPositionSec={startPositionSec} {...handlers} />);
  const videoView = screen.getByTestId("VideoView");
  const { player } = videoView.props;
  const emitStatus = (status: string) => act(() => player.emit("statusChange", { status }));
  return { ...handlers, videoView, player, emitStatus, setAppState };
}

it("streams the URI without mixing with other audio", async () => {
  const { player } = await renderVideo();

  expect(player).toMatchObject({ source: URI, audioMixingMode: "doNotMix" });
});

it("offers full screen in landscape", async () => {
  const { videoView } = await renderVideo();

  expect(videoView.props.fullscreenOptions).toMatchObject({ enable: true, orientation: "landscape" });
});

it("starts playback only the first time that the player is ready", async () => {
  const { player, emitStatus } = await renderVideo();

  for (const status of ["readyToPlay", "loading", "readyToPlay"]) await emitStatus(status);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it("does not start a video that becomes ready in the background", async () => {
  const { player, emitStatus, setAppState } = await renderVideo();
  setAppState("background");

  await emitStatus("readyToPlay");

  expect(player.play).not.toHaveBeenCalled();
});

it.each([
  { isPlaying: true, status: "readyToPlay", expectedIsPlaying: true },
  { isPlaying: false, status: "loading", expectedIsPlaying: true },
  { isPlaying: false, status: "readyToPlay", expectedIsPlaying: false },
])("reports isPlaying $isPlaying with status $status as $expectedIsPlaying", async (testCase) => {
  const { player, onPlayingChange } = await renderVideo();
  player.status = testCase.status;

  player.emit("playingChange", { isPlaying: testCase.isPlaying });

  expect(onPlayingChange).toHaveBeenCalledWith(testCase.expectedIsPlaying);
});

it("seeks to the start position", async () => {
  const { player, emitStatus } = await renderVideo(12);

  await emitStatus("readyToPlay");

  expect(player.seekBy).toHaveBeenCalledWith(12);
});

it("reports that playback has started", async () => {
  const { emitStatus, onReady } = await renderVideo();

  await emitStatus("readyToPlay");

  expect(onReady).toHaveBeenCalledTimes(1);
});

it("reports an error with the last position before the player reset it", async () => {
  const { player, emitStatus, onError } = await renderVideo();
  player.emit("timeUpdate", { currentTime: 17 });
  player.emit("timeUpdate", { currentTime: 0 });

  await emitStatus("error");

  expect(onError).toHaveBeenCalledWith(17);
});

it("leaves full screen on an error", async () => {
  const { videoView, emitStatus } = await renderVideo();
  await fireEvent(videoView, "fullscreenEnter");

  await emitStatus("error");

  expect(videoViewCommands.exitFullscreen).toHaveBeenCalledTimes(1);
});

it("reports an error that occurred before it subscribed", async () => {
  getInitialStatus.mockReturnValueOnce("error");

  const { onError } = await renderVideo();

  expect(onError).toHaveBeenCalledWith(0);
});
