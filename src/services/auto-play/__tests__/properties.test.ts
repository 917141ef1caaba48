import * as fc from "fast-check";
import { AREA_CENTER, buildArea, buildSpot, offsetPosition } from "@/test/builders/catalog";
import { createWalkHarness } from "@/test/guide/walk-harness";

const PROPERTY_OPTIONS = { seed: 20270410, numRuns: 25 };

/** Eight spots 20 m apart, so their radii overlap. The last two are locked. */
const spots = Array.from({ length: 8 }, (_, index) =>
  buildSpot({ order: index + 1, ...offsetPosition(AREA_CENTER, index * 20) }),
);
const area = buildArea({ spots, freeSpotCount: 6 });

const stepsArbitrary = fc.array(
  fc.record({
    distanceM: fc.integer({ min: -60, max: 200 }),
    accuracyM: fc.constantFrom(5, 5, 40, 80, null),
    waitSec: fc.constantFrom(0, 0, 5, 70),
    action: fc.constantFrom("none", "none", "none", "skip", "fail", "pause", "resume"),
  }),
  { minLength: 10, maxLength: 40 },
);

async function replaySteps(steps) {
  const walk = await createWalkHarness({ area });
  const actions = {
    skip: walk.playback.skipTrack,
    fail: walk.adapters.audio.failSource,
    pause: walk.adapters.audio.pauseSource,
    resume: walk.adapters.audio.resumeSource,
  };
  const startedTitles: string[] = [];
  const queueLengths: number[] = [];
  walk.playback.subscribe((event) => event.type === "started" && startedTitles.push(event.item.title));

  for (const { distanceM, accuracyM, waitSec, action } of steps) {
    await walk.sendFix(offsetPosition(AREA_CENTER, distanceM), { accuracyM });
    queueLengths.push(walk.getQueuedTitles().length);
    actions[action]?.();
    await walk.advanceSeconds(waitSec);
  }
  return { startedTitles, queueLengths, loadedTitles: walk.getPlayedTitles() };
}

it("never plays a spot twice in a visit", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { startedTitles } = await replaySteps(steps);

    expect(startedTitles).toEqual([...new Set(startedTitles)]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it("never queues more than 3 spots", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { queueLengths } = await replaySteps(steps);

    expect(Math.max(...queueLengths)).toBeLessThanOrEqual(3);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it("never loads a locked spot", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { loadedTitles } = await replaySteps(steps);

    expect(loadedTitles.filter((title) => title === "Spot 7" || title === "Spot 8")).toEqual([]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
