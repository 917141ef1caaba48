import { activeCueIndexAtom, playbackFailureAtom, playbackStatusAtom, positionSecAtom } from "@/atoms/playback-atoms";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { buildArea, buildTrack, buildTrackPlayback } from "@/test/builders/catalog";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { createWalkHarness } from "@/test/guide/walk-harness";

it("shows the title, the area and the artwork on the lock screen", async () => {
  const walk = await createWalkHarness();

  await walk.playSpot(1);

  expect(walk.adapters.audio.getState().lockScreen).toEqual({
    title: "Spot 1",
    artist: "Le Rocher",
    artworkUrl: "https://api.waytale.test/media/spot-1.jpg",
  });
});

it("keeps the lock screen's media session between the tracks of a guide", async () => {
  const walk = await createWalkHarness();
  await walk.walkToSpots(1);

  await walk.advanceSeconds(60);

  expect(walk.adapters.audio.getState().lockScreen).toEqual({ title: "Le Rocher" });
});

it("refuses a locked track", async () => {
  const walk = await createWalkHarness({ area: buildArea() });
  await walk.playSpot(1);

  const access = walk.playback.playTrack(walk.getSpotTrack(4));

  expect(access).toBe("locked");
});

it("continues the current track when a locked one is refused", async () => {
  const walk = await createWalkHarness({ area: buildArea() });
  await walk.playSpot(1);

  walk.playback.playTrack(walk.getSpotTrack(4));

  expect(walk.adapters.audio.getState().isPlaying).toBe(true);
});

it("plays only the last of two tracks that are tapped in quick succession", async () => {
  const walk = await createWalkHarness();

  await Promise.all([walk.playSpot(1), walk.playSpot(2)]);

  expect(walk.getPlayedTitles()).toEqual(["Spot 2"]);
});

it("stays silent when it is paused while loading", async () => {
  const walk = await createWalkHarness();
  walk.playback.playTrack(walk.getSpotTrack(1));

  walk.playback.pausePlayback();
  await walk.advanceSeconds(60);

  expect(walk.getPlayedTitles()).toEqual([]);
  expect(walk.store.get(playbackStatusAtom)).toBe("paused");
});

it.each([
  ["ends", (walk) => walk.adapters.audio.finishSource()],
  ["is skipped", (walk) => walk.playback.skipTrack()],
  ["fails", (walk) => walk.adapters.audio.failSource()],
])("unloads the source, which releases audio focus, when a track %s", async (_, endTrack) => {
  const walk = await createWalkHarness();
  await walk.playSpot(1);

  endTrack(walk);

  expect(walk.adapters.audio.getState()).toMatchObject({ uri: null, lockScreen: null });
});

it.each([
  [15, 25],
  [-15, 0],
  [500, 60],
])("seeks by %i s from 10 s to %i s", async (offsetSec, expectedPositionSec) => {
  const walk = await createWalkHarness();
  await walk.playSpot(1);
  await walk.advanceSeconds(10);

  walk.playback.seekBy(offsetSec);

  expect(walk.adapters.audio.getState().positionSec).toBe(expectedPositionSec);
});

it("keeps the speed across a restart", async () => {
  const { adapters, playback } = await createGuideHarness();
  playback.setSpeed(1.5);

  const restarted = await createGuideHarness(await createRestartedAdapters(adapters));

  expect(restarted.adapters.audio.getState().speed).toBe(1.5);
});

it("follows the position in the transcript", async () => {
  const walk = await createWalkHarness();
  const cues = [0, 10, 20].map((startSec) => ({ startSec, endSec: startSec + 8, text: "Look up." }));
  walk.adapters.network.addRoute("GET", "/tracks/track-1/playback", () => buildTrackPlayback(buildTrack(), { cues }));
  await walk.playSpot(1);

  await walk.advanceSeconds(19);

  expect(walk.store.get(activeCueIndexAtom)).toBe(1);
});

describe("a failure", () => {
  it.each([
    ["offline", () => Promise.reject(new TypeError("Network request failed"))],
    ["locked", () => buildErrorResponse(403, "content_locked")],
    ["audio", () => buildErrorResponse(404, "not_found")],
  ])("is reported as %s", async (expectedFailure, handleRequest) => {
    const walk = await createWalkHarness();
    walk.adapters.network.addRoute("GET", "/tracks/track-1/playback", handleRequest);

    await walk.playSpot(1);

    expect(walk.store.get(playbackFailureAtom)).toBe(expectedFailure);
  });

  it("is retried from the same position", async () => {
    const walk = await createWalkHarness();
    await walk.playSpot(1);
    await walk.advanceSeconds(20);
    walk.adapters.audio.failSource();

    walk.playback.resumePlayback();
    await walk.advanceSeconds(1);

    expect(walk.store.get(positionSecAtom)).toBe(21);
  });
});

describe("playInOrder", () => {
  it("is not limited by the queue's cap", async () => {
    const walk = await createWalkHarness();

    walk.playback.playInOrder([1, 2, 3, 4, 5, 6].map(walk.getSpotTrack));

    expect(walk.getQueuedTitles()).toEqual(["Spot 2", "Spot 3", "Spot 4", "Spot 5", "Spot 6"]);
  });

  it("omits locked tracks", async () => {
    const walk = await createWalkHarness({ area: buildArea() });

    walk.playback.playInOrder([2, 3, 4].map(walk.getSpotTrack));

    expect(walk.getQueuedTitles()).toEqual(["Spot 3"]);
  });

  it("answers locked when every track is locked", async () => {
    const walk = await createWalkHarness({ area: buildArea() });

    expect(walk.playback.playInOrder([walk.getSpotTrack(4)])).toBe("locked");
  });

  it("keeps the playlist for a retry when there is no network", async () => {
    const walk = await createWalkHarness();
    walk.adapters.network.setCondition("offline");

    walk.playback.playInOrder([1, 2, 3].map(walk.getSpotTrack));
    await flushPromises();

    expect(walk.getQueuedTitles()).toEqual(["Spot 2", "Spot 3"]);
  });
});
