import { buildArea } from "@/test/builders/catalog";
import { flushPromises } from "@/test/flush-promises";
import { createWalkHarness } from "@/test/guide/walk-harness";

describe("a track that fails", () => {
  it("plays the cue when it was triggered by proximity", async () => {
    const walk = await createWalkHarness();
    walk.adapters.network.setCondition("offline");

    await walk.walkToSpots(1);

    expect(walk.adapters.audio.playedCues).toEqual(["unavailable"]);
  });

  it("plays no cue when it was started manually", async () => {
    const walk = await createWalkHarness();
    walk.adapters.network.setCondition("offline");

    await walk.playSpot(1);

    expect(walk.adapters.audio.playedCues).toEqual([]);
  });
});

describe("a playlist", () => {
  /** The fourth spot is locked. */
  async function finishFirstTrack(orders: number[]) {
    const walk = await createWalkHarness({ area: buildArea({ type: "museum" }) });
    walk.playback.playInOrder(orders.map(walk.getSpotTrack));
    await flushPromises();
    walk.adapters.audio.finishSource();
    return walk.adapters.audio;
  }

  it("ends with the cue when it omitted a locked track", async () => {
    const audio = await finishFirstTrack([3, 4]);

    expect(audio.playedCues).toEqual(["unavailable"]);
  });

  it("plays no cue between its tracks", async () => {
    const audio = await finishFirstTrack([2, 3, 4]);

    expect(audio.playedCues).toEqual([]);
  });

  it("ends with no cue when it omitted nothing", async () => {
    const audio = await finishFirstTrack([3]);

    expect(audio.playedCues).toEqual([]);
  });
});
