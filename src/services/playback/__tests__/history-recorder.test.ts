import { resumePositionsAtom } from "@/atoms/playback-atoms";
import { createHistoryRepository } from "@/db/history-repository";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { createWalkHarness } from "@/test/guide/walk-harness";

function listGuestHistory({ database }) {
  return createHistoryRepository(database).listLatestEntries("guest", { limit: 10, offset: 0 });
}

it("records a finished spot with its visit", async () => {
  const walk = await createWalkHarness();
  await walk.walkToSpots(1, 1);

  await walk.advanceSeconds(60);

  expect(await listGuestHistory(walk)).toMatchObject([
    { trackId: "track-1", areaId: "le-rocher", positionSec: 60, heardInVisitId: walk.visits.getVisit("le-rocher").id },
  ]);
});

it("records nothing for a track that never started", async () => {
  const walk = await createWalkHarness();
  await walk.playSpot(1);

  walk.adapters.audio.failSource();

  expect(await listGuestHistory(walk)).toEqual([]);
});

it("offers to resume a track that another one replaced", async () => {
  const walk = await createWalkHarness();
  await walk.playSpot(1);
  await walk.advanceSeconds(22);

  await walk.playSpot(2);

  expect(walk.store.get(resumePositionsAtom)).toEqual({ "track-1": 22 });
});

it("does not offer to resume a track that was then finished", async () => {
  const walk = await createWalkHarness();
  await walk.playSpot(1);
  await walk.advanceSeconds(22);

  walk.playback.playTrack(walk.getSpotTrack(1), 22);
  await walk.advanceSeconds(38);

  expect(walk.store.get(resumePositionsAtom)).toEqual({});
});

it("offers to resume a track during which the process died", async () => {
  const walk = await createWalkHarness();
  await walk.playSpot(1);
  await walk.advanceSeconds(1);
  await walk.advanceSeconds(30);

  const { store } = await createGuideHarness(await createRestartedAdapters(walk.adapters));

  expect(store.get(resumePositionsAtom)).toEqual({ "track-1": 31 });
});
