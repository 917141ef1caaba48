import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { DAY_MS } from "@/constants/units";
import { createHistoryRepository } from "@/db/history-repository";
import { toHistoryTrack } from "@/services/playback/playable-tracks";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { createWalkHarness, INSIDE_POSITION, OUTSIDE_POSITION } from "@/test/guide/walk-harness";

async function createVisitWithPlayedSpot() {
  const walk = await createWalkHarness({ routeId: "route-1" });
  await walk.walkToSpots(1);
  await walk.advanceSeconds(60);
  return walk;
}

it("does not count a spot as played before its position advances", async () => {
  const walk = await createWalkHarness();

  await walk.walkToSpots(1);

  expect(walk.getSpotStates()).toEqual({});
});

it("counts a spot played manually", async () => {
  const walk = await createWalkHarness();
  await walk.playSpot(2);

  await walk.advanceSeconds(1);

  expect(walk.getSpotStates()).toEqual({ "spot-2": "played" });
});

it("counts a spot replayed from history", async () => {
  const walk = await createVisitWithPlayedSpot();
  walk.visits.clearVisit("le-rocher");
  const [entry] = await createHistoryRepository(walk.database).listLatestEntries("guest", { limit: 10, offset: 0 });

  walk.playback.playTrack(toHistoryTrack(entry));
  await walk.advanceSeconds(1);

  expect(walk.getSpotStates()).toEqual({ "spot-1": "played" });
});

it("does not trigger a spot that is marked as played", async () => {
  const walk = await createWalkHarness();
  walk.visits.setSpotPlayed("le-rocher", "spot-1", true);

  await walk.walkToSpots(1);

  expect(walk.getPlayedTitles()).toEqual([]);
});

it("removes a spot from the queue when it is marked as played", async () => {
  const walk = await createWalkHarness();
  walk.playback.playInOrder([1, 2, 3].map(walk.getSpotTrack));

  walk.visits.setSpotPlayed("le-rocher", "spot-2", true);

  expect(walk.getQueuedTitles()).toEqual(["Spot 3"]);
});

it.each([
  ["outside the area", OUTSIDE_POSITION, ["Spot 1", "Spot 1"]],
  ["inside the area", INSIDE_POSITION, ["Spot 1"]],
])("applies the visit's end to a spot played manually %s with no guide open", async (_, position, expectedTitles) => {
  const walk = await createWalkHarness();
  walk.closeArea();
  await walk.sendFix(position);
  await walk.playSpot(1);
  await walk.advanceSeconds(60);
  await walk.advanceSeconds(30 * 60);

  walk.autoPlay.openArea(walk.area, null);
  await walk.walkToSpots(1);

  expect(walk.getPlayedTitles()).toEqual(expectedTitles);
});

it("unmarks a spot without triggering it where the user stands", async () => {
  const walk = await createVisitWithPlayedSpot();

  walk.visits.setSpotPlayed("le-rocher", "spot-1", false);
  await walk.walkToSpots(1, 1);

  expect(walk.getSpotStates()).toEqual({});
});

it("triggers a played spot again after the visit is cleared", async () => {
  const walk = await createVisitWithPlayedSpot();
  walk.visits.clearVisit("le-rocher");

  await walk.walkToSpots(1);

  expect(walk.getPlayedTitles()).toEqual(["Spot 1", "Spot 1"]);
});

describe("leaving the area", () => {
  it.each([
    [29, ["Spot 1"]],
    [30, ["Spot 1", "Spot 1"]],
  ])("for %i minutes and returning plays %j", async (durationMin, expectedTitles) => {
    const walk = await createVisitWithPlayedSpot();
    await walk.sendFix(OUTSIDE_POSITION);
    await walk.advanceSeconds(durationMin * 60);

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(expectedTitles);
  });

  it("twice for 20 minutes keeps the visit", async () => {
    const walk = await createVisitWithPlayedSpot();

    for (const position of [OUTSIDE_POSITION, INSIDE_POSITION, OUTSIDE_POSITION]) {
      await walk.sendFix(position);
      await walk.advanceSeconds(20 * 60);
    }

    expect(walk.getSpotStates()).toEqual({ "spot-1": "played" });
  });

  it("is not inferred from a fix whose error reaches into the area", async () => {
    const walk = await createVisitWithPlayedSpot();

    await walk.sendFix(OUTSIDE_POSITION, { accuracyM: 3000 });
    await walk.advanceSeconds(31 * 60);

    expect(walk.getSpotStates()).toEqual({ "spot-1": "played" });
  });

  it("is inferred from a fix 2 km outside with an accuracy of 100 m", async () => {
    const walk = await createVisitWithPlayedSpot();

    await walk.sendFix(OUTSIDE_POSITION, { accuracyM: 100 });
    await walk.advanceSeconds(31 * 60);

    expect(walk.getSpotStates()).toEqual({});
  });

  it("for 30 minutes stops location updates", async () => {
    const walk = await createVisitWithPlayedSpot();
    walk.closeArea();
    await walk.sendFix(OUTSIDE_POSITION);

    await walk.advanceSeconds(30 * 60);

    expect(walk.adapters.location.getBackgroundMode()).toBeNull();
    expect(walk.adapters.location.getWatchCount()).toBe(0);
  });
});

describe("after the process dies", () => {
  it("does not replay a played spot", async () => {
    const { adapters } = await createVisitWithPlayedSpot();
    const walk = await createWalkHarness({ adapters: await createRestartedAdapters(adapters) });

    await walk.walkToSpots(1, 2);

    expect(walk.getPlayedTitles()).toEqual(["Spot 2"]);
  });

  it("offers the visit and its route to resume", async () => {
    const { adapters } = await createVisitWithPlayedSpot();

    const { store } = await createGuideHarness(await createRestartedAdapters(adapters));

    expect(store.get(resumableVisitAtom)).toMatchObject({ areaId: "le-rocher", routeId: "route-1" });
  });

  it("has ended the visit by the next day", async () => {
    const walk = await createVisitWithPlayedSpot();
    const adapters = await createRestartedAdapters(walk.adapters);
    adapters.clock.advanceTime(DAY_MS);

    const { store, visits } = await createGuideHarness(adapters);

    expect(visits.hasVisit("le-rocher")).toBe(false);
    expect(store.get(resumableVisitAtom)).toBeNull();
  });
});
