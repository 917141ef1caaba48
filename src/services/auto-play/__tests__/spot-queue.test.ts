import { playbackStatusAtom } from "@/atoms/playback-atoms";
import { flushPromises } from "@/test/flush-promises";
import { createWalkHarness, INSIDE_POSITION } from "@/test/guide/walk-harness";

it("plays a queued spot after the current one ends", async () => {
  const walk = await createWalkHarness();
  await walk.walkToSpots(1, 2);

  await walk.advanceSeconds(59);

  expect(walk.getPlayedTitles()).toEqual(["Spot 1", "Spot 2"]);
});

it("drops the oldest of four queued spots", async () => {
  const walk = await createWalkHarness();

  await walk.walkToSpots(1, 2, 3, 4, 5);

  expect(walk.getQueuedTitles()).toEqual(["Spot 3", "Spot 4", "Spot 5"]);
});

it("lists a dropped spot as missed", async () => {
  const walk = await createWalkHarness();

  await walk.walkToSpots(1, 2, 3, 4, 5);

  expect(walk.getSpotStates()["spot-2"]).toBe("missed");
});

it("triggers a dropped spot again when the user returns", async () => {
  const walk = await createWalkHarness();
  await walk.walkToSpots(1, 2, 3, 4, 5);

  await walk.walkToSpots(4, 3, 2);

  expect(walk.getQueuedTitles()).toEqual(["Spot 4", "Spot 5", "Spot 2"]);
});

it("does not trigger a spot that the user removed from the queue", async () => {
  const walk = await createWalkHarness();
  await walk.walkToSpots(1, 2);
  walk.playback.removeFromQueue("track-2");

  await walk.walkToSpots(1, 2);

  expect(walk.getQueuedTitles()).toEqual([]);
});

it("does not trigger a spot that the user skipped before it started", async () => {
  const walk = await createWalkHarness();
  await walk.walkToSpots(1);
  walk.playback.skipTrack();
  await walk.sendFix(INSIDE_POSITION);

  await walk.walkToSpots(1);

  expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
});

describe("when audio does not start", () => {
  describe.each([
    ["a load error", (walk) => walk.adapters.audio.failSource()],
    ["a stall of 15 s", (walk) => walk.advanceSeconds(14)],
  ])("after %s", (_, causeFailure) => {
    async function failFirstOfTwoSpots() {
      const walk = await createWalkHarness();
      walk.adapters.audio.setStalled(true);
      await walk.walkToSpots(1, 2);
      await causeFailure(walk);
      await flushPromises();
      return walk;
    }

    it("lists the spot as missed", async () => {
      const walk = await failFirstOfTwoSpots();

      expect(walk.getSpotStates()).toEqual({ "spot-1": "missed" });
    });

    it("plays the next spot", async () => {
      const walk = await failFirstOfTwoSpots();

      expect(walk.getPlayedTitles()).toEqual(["Spot 1", "Spot 2"]);
    });
  });

  it("does not retry while the user stays in range", async () => {
    const walk = await createWalkHarness();
    walk.adapters.network.setCondition("offline");

    await walk.walkToSpots(1, 1, 1, 1);

    expect(walk.adapters.network.requestLog).toEqual(["GET /tracks/track-1/playback"]);
  });

  it("tries again after the user leaves and returns", async () => {
    const walk = await createWalkHarness();
    walk.adapters.network.setCondition("offline");
    await walk.walkToSpots(1);
    walk.adapters.network.setCondition("online");
    await walk.sendFix(INSIDE_POSITION);

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });
});

describe("when the system pauses a spot", () => {
  it("continues it after a call, before a spot entered meanwhile", async () => {
    const walk = await createWalkHarness();
    await walk.walkToSpots(1, 1);
    walk.adapters.audio.pauseSource();
    await walk.walkToSpots(2);
    await walk.advanceSeconds(300);

    walk.adapters.audio.resumeSource();
    await walk.advanceSeconds(1);

    expect(walk.store.get(playbackStatusAtom)).toBe("playing");
    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
    expect(walk.getQueuedTitles()).toEqual(["Spot 2"]);
  });

  it("stays paused at the next spot after headphones disconnect", async () => {
    const walk = await createWalkHarness();
    await walk.walkToSpots(1, 1);
    walk.adapters.audio.pauseSource();
    await walk.advanceSeconds(300);

    await walk.walkToSpots(2);

    expect(walk.adapters.audio.getState().isPlaying).toBe(false);
    expect(walk.getStatus()).toEqual({ kind: "paused" });
  });
});

describe("during a video", () => {
  it("only queues a spot", async () => {
    const walk = await createWalkHarness();
    walk.playback.suspendPlayback();

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual([]);
    expect(walk.getQueuedTitles()).toEqual(["Spot 1"]);
  });

  it("restores the audio mode afterwards", async () => {
    const walk = await createWalkHarness();
    const endSuspension = walk.playback.suspendPlayback();
    await walk.walkToSpots(1);

    endSuspension();
    await flushPromises();

    expect(walk.adapters.audio.getState().modeRestoreCount).toBe(1);
  });

  it("plays the queued spot afterwards", async () => {
    const walk = await createWalkHarness();
    const endSuspension = walk.playback.suspendPlayback();
    await walk.walkToSpots(1);

    endSuspension();
    await flushPromises();

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });
});
