import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { playbackStatusAtom } from "@/atoms/playback-atoms";
import { toIntroTrack } from "@/services/playback/playable-tracks";
import { buildArea } from "@/test/builders/catalog";
import { buildVideo, buildVideoPlayback } from "@/test/builders/city";
import { buildRoadStory } from "@/test/builders/drive-story";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { startDriveHarness } from "@/test/guide/drive-harness";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const VIDEO_PATH = "/videos/video-1";
const PLAYBACK_PATH = "/videos/video-1/playback";
const video = buildVideo();
const area = buildArea({ videos: [video] });

async function createFixture() {
  const adapters = createCatalogAdapters({ areas: [area] });
  return { adapters, services: await createServices(adapters) };
}

async function failStream(positionSec: number) {
  await fireEvent(await screen.findByTestId("video"), "error", positionSec);
}

it("shows a loading indicator until the video is ready", async () => {
  const { services } = await createFixture();
  await renderApp(services, VIDEO_PATH);
  const videoView = await screen.findByTestId("video");
  const loadingIndicator = screen.getByRole("progressbar", { name: "Loading" });

  await fireEvent(videoView, "ready");

  expect(loadingIndicator).not.toBeOnTheScreen();
});

it("pauses narration", async () => {
  const { services } = await createFixture();
  services.playback.playTrack(toIntroTrack(area));
  await waitFor(() => expect(services.store.get(playbackStatusAtom)).toBe("playing"));

  await renderApp(services, VIDEO_PATH);
  await screen.findByTestId("video");

  expect(services.store.get(playbackStatusAtom)).toBe("paused");
});

it("restores the audio mode when it closes", async () => {
  const { adapters, services } = await createFixture();
  const user = await renderApp(services, VIDEO_PATH);
  await screen.findByTestId("video");

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(adapters.audio.getState().modeRestoreCount).toBe(1);
});

describe("during a drive", () => {
  async function renderPlayingVideo() {
    const harness = await startDriveHarness([buildRoadStory("A", 1000)], createCatalogAdapters({ areas: [area] }));
    await renderApp(harness, VIDEO_PATH);
    const videoView = await screen.findByTestId("video");
    const setVideoPlaying = (isPlaying: boolean) => fireEvent(videoView, "playingChange", isPlaying);
    await setVideoPlaying(true);
    return { ...harness, setVideoPlaying };
  }

  it.each([
    { isAppActive: true, isVideoPlaying: true, expectedTitles: [] },
    { isAppActive: true, isVideoPlaying: false, expectedTitles: [] },
    { isAppActive: false, isVideoPlaying: true, expectedTitles: [] },
    { isAppActive: false, isVideoPlaying: false, expectedTitles: ["A"] },
  ])("with isAppActive $isAppActive and isVideoPlaying $isVideoPlaying, plays $expectedTitles", async (testCase) => {
    const { driveFor, getPlayedTitles, setAppActive, setVideoPlaying } = await renderPlayingVideo();
    await act(() => setAppActive(testCase.isAppActive));
    await setVideoPlaying(testCase.isVideoPlaying);

    await act(() => driveFor(3));

    expect(getPlayedTitles()).toEqual(testCase.expectedTitles);
  });

  it("plays a story when the phone is locked after the video has ended", async () => {
    const { driveFor, getPlayedTitles, setAppActive, setVideoPlaying } = await renderPlayingVideo();
    await setVideoPlaying(false);
    await act(() => setAppActive(false));

    await act(() => driveFor(3));

    expect(getPlayedTitles()).toEqual(["A"]);
  });
});

it("asks for a connection when offline", async () => {
  const { adapters, services } = await createFixture();
  adapters.network.setCondition("offline");

  await renderApp(services, VIDEO_PATH);

  expect(await screen.findByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
});

it("continues from the position of a stream error on Try again", async () => {
  const { services } = await createFixture();
  const user = await renderApp(services, VIDEO_PATH);
  await failStream(12);

  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByTestId("video")).toHaveProp("startPositionSec", 12);
});

it("plays a locked video once a membership plan is bought", async () => {
  const { adapters, services } = await createFixture();
  adapters.network.addRoute("GET", PLAYBACK_PATH, () => buildErrorResponse(403, "content_locked"));
  const user = await renderApp(services, VIDEO_PATH);
  await user.press(await screen.findByRole("button", { name: "Unlock" }));
  await screen.findByText("Hear every story, wherever you go");
  adapters.network.addRoute("GET", PLAYBACK_PATH, () => buildVideoPlayback(video));

  await act(() => services.purchases.purchasePlan("pass-7-day"));

  expect(await screen.findByTestId("video")).toBeOnTheScreen();
});

describe("with an expired media URL", () => {
  async function renderExpiredVideo() {
    const { adapters, services } = await createFixture();
    let requestCount = 0;
    adapters.network.addRoute("GET", PLAYBACK_PATH, () => {
      requestCount += 1;
      return buildVideoPlayback(video, { mediaUrl: `/media/${requestCount}.mp4`, expiresAt: "2020-01-01T00:00:00Z" });
    });
    await renderApp(services, VIDEO_PATH);
  }

  it("requests a new URL without showing an error", async () => {
    await renderExpiredVideo();

    await failStream(12);

    expect(await screen.findByTestId("video")).toHaveProp("uri", "https://api.waytale.test/media/2.mp4");
  });

  it("shows the error when the new URL fails at the same position", async () => {
    await renderExpiredVideo();

    await failStream(12);
    await failStream(12);

    expect(await screen.findByRole("heading", { name: "This video won’t play" })).toBeOnTheScreen();
  });
});
