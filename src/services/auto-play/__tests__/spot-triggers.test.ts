import { buildArea, buildSpot, offsetPosition, AREA_CENTER } from "@/test/builders/catalog";
import { downloadArea } from "@/test/download-area";
import { servePackages } from "@/test/fake-api/serve-packages";
import { createWalkHarness, INSIDE_POSITION } from "@/test/guide/walk-harness";

describe("proximity", () => {
  it.each([
    { distanceM: 40, radiusScale: 1, expectedTitles: [] },
    { distanceM: 20, radiusScale: 1, expectedTitles: ["Spot 1"] },
    { distanceM: 20, radiusScale: 0.5, expectedTitles: [] },
    { distanceM: 55, radiusScale: 2, expectedTitles: ["Spot 1"] },
  ])("plays $expectedTitles at $distanceM m with radiusScale $radiusScale", async (testCase) => {
    const walk = await createWalkHarness();
    await walk.settings.updateSettings({ radiusScale: testCase.radiusScale });

    await walk.sendFix(offsetPosition(AREA_CENTER, testCase.distanceM, 0));

    expect(walk.getPlayedTitles()).toEqual(testCase.expectedTitles);
  });

  it("vibrates for a triggered spot", async () => {
    const walk = await createWalkHarness();

    await walk.walkToSpots(1);

    expect(walk.adapters.haptics.getSignalCount()).toBe(1);
  });

  it("precedes a triggered spot with a chime", async () => {
    const walk = await createWalkHarness();

    await walk.walkToSpots(1);

    expect(walk.adapters.audio.playedSources[0].hasChime).toBe(true);
  });

  it("starts a downloaded spot with no request", async () => {
    const walk = await createWalkHarness();
    servePackages(walk.adapters.network, walk.area);
    await downloadArea(walk, walk.area);
    walk.adapters.network.requestLog.length = 0;

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
    expect(walk.adapters.network.requestLog).toEqual([]);
  });

  it("does not replay a spot on re-entry", async () => {
    const walk = await createWalkHarness();
    await walk.walkToSpots(1);
    await walk.advanceSeconds(60);
    await walk.sendFix(INSIDE_POSITION);

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });

  it("plays once when twenty fixes alternate between 28 m and 32 m", async () => {
    const walk = await createWalkHarness();

    for (let index = 0; index < 20; index += 1) await walk.sendFix(offsetPosition(AREA_CENTER, index % 2 ? 32 : 28));

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
    expect(walk.getQueuedTitles()).toEqual([]);
  });

  it("plays the nearest of several spots in range first", async () => {
    const spots = [buildSpot(), buildSpot({ order: 2, ...offsetPosition(AREA_CENTER, 30) })];
    const walk = await createWalkHarness({ area: buildArea({ spots }) });

    await walk.sendFix(offsetPosition(AREA_CENTER, 20));

    expect(walk.getPlayedTitles()).toEqual(["Spot 2"]);
    expect(walk.getQueuedTitles()).toEqual(["Spot 1"]);
  });
});

describe("fix quality", () => {
  it.each([-1, 0, null, 51])("does not trigger with accuracyM %s", async (accuracyM) => {
    const walk = await createWalkHarness();

    await walk.sendFix(AREA_CENTER, { accuracyM });

    expect(walk.getPlayedTitles()).toEqual([]);
  });

  it("triggers with accuracyM 50", async () => {
    const walk = await createWalkHarness();

    await walk.sendFix(AREA_CENTER, { accuracyM: 50 });

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });

  it("does not trigger on a fix over 30 s old", async () => {
    const walk = await createWalkHarness();
    await walk.sendFix(INSIDE_POSITION);
    await walk.advanceSeconds(60);

    await walk.sendFix(AREA_CENTER, { timestampMs: walk.adapters.clock.getNowMs() - 30_000 });

    expect(walk.getPlayedTitles()).toEqual([]);
  });

  it("does not trigger on a fix that is not newer than the last", async () => {
    const walk = await createWalkHarness();
    await walk.sendFix(INSIDE_POSITION);

    await walk.sendFix(AREA_CENTER, { timestampMs: walk.adapters.clock.getNowMs() });

    expect(walk.getPlayedTitles()).toEqual([]);
  });

  it("triggers after the clock is set back", async () => {
    const walk = await createWalkHarness();
    await walk.sendFix(INSIDE_POSITION);
    await walk.advanceSeconds(-3600);

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });
});

describe("after a manual play", () => {
  it("triggers nothing for 60 s", async () => {
    const walk = await createWalkHarness();
    await walk.playSpot(6);
    await walk.advanceSeconds(58);

    await walk.walkToSpots(1);

    expect(walk.getQueuedTitles()).toEqual([]);
  });

  it("triggers a spot that is still in range after 60 s", async () => {
    const walk = await createWalkHarness();
    await walk.playSpot(6);
    await walk.walkToSpots(1);
    await walk.advanceSeconds(58);

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 6", "Spot 1"]);
  });

  it("does not extend the 60 s when the clock is set back by an hour", async () => {
    const walk = await createWalkHarness();
    await walk.playSpot(6);
    walk.adapters.audio.finishSource();
    await walk.advanceSeconds(-3600);
    await walk.advanceSeconds(60);

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 6", "Spot 1"]);
  });

  it("lists a spot passed meanwhile as missed", async () => {
    const walk = await createWalkHarness();
    await walk.playSpot(6);
    await walk.walkToSpots(1);

    await walk.sendFix(INSIDE_POSITION);

    expect(walk.getSpotStates()).toEqual({ "spot-1": "missed", "spot-6": "played" });
  });
});

describe("a locked spot", () => {
  const area = buildArea({ freeSpotCount: 0 });

  it("does not play", async () => {
    const walk = await createWalkHarness({ area });

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual([]);
  });

  it("plays a cue only for the first one of a visit", async () => {
    const walk = await createWalkHarness({ area });

    await walk.walkToSpots(1, 1, 2, 3);

    expect(walk.adapters.audio.playedCues).toEqual(["unavailable"]);
  });

  it("plays once it is unlocked", async () => {
    const walk = await createWalkHarness({ area });
    await walk.walkToSpots(1);
    walk.grantMembership();

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });
});

describe("a museum", () => {
  const spots = [1, 2, 3].map((order) => buildSpot({ order, ...offsetPosition(AREA_CENTER, order * 5) }));
  const area = buildArea({ type: "museum", spots });

  it("triggers only the nearest exhibit", async () => {
    const walk = await createWalkHarness({ area });
    await walk.walkToSpots(2);
    await walk.advanceSeconds(60);

    await walk.walkToSpots(2);

    expect(walk.getPlayedTitles()).toEqual(["Spot 2"]);
  });

  it("queues nothing while an exhibit plays", async () => {
    const walk = await createWalkHarness({ area });

    await walk.walkToSpots(1, 2, 3);

    expect(walk.getQueuedTitles()).toEqual([]);
  });

  it("triggers the exhibit that is nearest after the last one ends", async () => {
    const walk = await createWalkHarness({ area });
    await walk.walkToSpots(1, 2);
    await walk.advanceSeconds(60);

    await walk.walkToSpots(3);

    expect(walk.getPlayedTitles()).toEqual(["Spot 1", "Spot 3"]);
  });
});
