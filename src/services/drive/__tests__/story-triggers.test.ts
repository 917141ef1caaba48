import * as fc from "fast-check";
import { buildRoadStory } from "@/test/builders/drive-story";
import { startDriveHarness, UNKNOWN_MOTION } from "@/test/guide/drive-harness";

it("starts a story on the first fix inside its radius", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 2190)]);

  await harness.driveFor(20, 20);

  expect(harness.getStartTimesSec()).toEqual([10]);
});

it.each([
  [15, []],
  [16, ["A"]],
])("at %i km/h plays %j", async (speedKmh, expectedTitles) => {
  const harness = await startDriveHarness([buildRoadStory("A", 1000)]);

  await harness.driveFor(5, speedKmh / 3.6);

  expect(harness.getPlayedTitles()).toEqual(expectedTitles);
});

it.each([
  [101, []],
  [100, ["A"]],
  [null, ["A"]],
])("with accuracyM %s plays %j", async (accuracyM, expectedTitles) => {
  const harness = await startDriveHarness([buildRoadStory("A", 1000)]);

  await harness.driveFor(5, 20, { accuracyM });

  expect(harness.getPlayedTitles()).toEqual(expectedTitles);
});

it("starts no story on a stale fix", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 1000)]);
  await harness.driveFor(2, 0);
  await harness.advanceSeconds(60);

  await harness.driveFor(1, 20, { timestampMs: harness.adapters.clock.getNowMs() - 30_000 });

  expect(harness.getPlayedTitles()).toEqual([]);
});

it.each([
  ["reported", {}],
  ["derived", UNKNOWN_MOTION],
])("prefers a story ahead to a nearer one behind, with %s speed and heading", async (_, measurements) => {
  const harness = await startDriveHarness([buildRoadStory("behind", -200), buildRoadStory("ahead", 1500)]);

  await harness.driveFor(5, 20, measurements);

  expect(harness.getPlayedTitles()).toEqual(["ahead"]);
});

it("prefers the nearest of the stories ahead", async () => {
  const harness = await startDriveHarness([buildRoadStory("far", 1500), buildRoadStory("near", 800)]);

  await harness.driveFor(5);

  expect(harness.getPlayedTitles()).toEqual(["near"]);
});

it("starts the second of two anchors 1 km apart 90 s after a 240 s story ends", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 2160), buildRoadStory("B", 3160)]);
  harness.adapters.audio.setDuration("track-A.m4a", 240);

  await harness.driveFor(420);

  expect(harness.getStartTimesSec()).toEqual([10, 340]);
});

it("lists a pending story as missed once the car is over 5 km outside its radius", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 500), buildRoadStory("B", 600, { radiusM: 500 })]);
  harness.adapters.audio.setDuration("track-A.m4a", 240);

  await harness.driveFor(340, 30);

  expect(harness.getSummaryIds()).toEqual({ played: ["A"], missed: ["B"], locked: [] });
});

it("does not extend the cooldown when the clock is set back by an hour", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 1000), buildRoadStory("B", 1500)]);
  await harness.driveFor(70);

  await harness.advanceSeconds(-3600);
  await harness.driveFor(90);

  expect(harness.getPlayedTitles()).toEqual(["A", "B"]);
});

describe("a story reached in a traffic jam", () => {
  const stories = [buildRoadStory("A", 110, { radiusM: 100 })];

  it("is listed as missed once the car has left its radius", async () => {
    const harness = await startDriveHarness(stories);
    await harness.driveFor(75, 3);

    await harness.driveFor(5);

    expect(harness.getSummaryIds()).toEqual({ played: [], missed: ["A"], locked: [] });
  });

  it("plays when the car speeds up within its radius", async () => {
    const harness = await startDriveHarness(stories);
    await harness.driveFor(30, 3);

    await harness.driveFor(5);

    expect(harness.getSummaryIds()).toEqual({ played: ["A"], missed: [], locked: [] });
  });
});

describe("when the car stops at a light", () => {
  const stories = [buildRoadStory("A", 500), buildRoadStory("B", 1000)];

  it("continues the current story", async () => {
    const harness = await startDriveHarness(stories);
    await harness.driveFor(5);

    await harness.driveFor(30, 0);

    expect(harness.adapters.audio.getState().isPlaying).toBe(true);
  });

  it("holds a pending story until the first fix above 15 km/h", async () => {
    const harness = await startDriveHarness(stories);
    await harness.driveFor(5);
    await harness.driveFor(195, 0);

    await harness.driveFor(1);

    expect(harness.getStartTimesSec()).toEqual([2, 201]);
  });
});

it("lists a skipped story as locked", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 500, { isFree: false }), buildRoadStory("B", 1000)]);

  await harness.driveFor(5);

  expect(harness.getSummaryIds()).toEqual({ played: ["B"], missed: [], locked: ["A"] });
});

it("plays no cue for a locked story", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 500, { isFree: false }), buildRoadStory("B", 1000)]);

  await harness.driveFor(5);

  expect(harness.adapters.audio.playedCues).toEqual([]);
});

it("does not retry a story whose audio fails", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 1000)]);
  await harness.driveFor(2);

  harness.adapters.audio.failSource();
  await harness.driveFor(10);

  expect(harness.getPlayedTitles()).toEqual(["A"]);
});

it("lists a story whose audio fails as missed", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 1000)]);
  await harness.driveFor(2);

  harness.adapters.audio.failSource();
  await harness.driveFor(10);

  expect(harness.getSummaryIds().missed).toEqual(["A"]);
});

describe("on any road and at any speeds", () => {
  const PROPERTY_OPTIONS = { seed: 20270410, numRuns: 10 };
  const anchorsArbitrary = fc.array(fc.integer({ min: -2000, max: 6000 }), { minLength: 3, maxLength: 8 });
  const speedsArbitrary = fc.array(fc.integer({ min: 0, max: 35 }), { minLength: 8, maxLength: 12 });

  async function replayDrive(anchorDistancesM: number[], speedsMps: number[]) {
    const harness = await startDriveHarness(
      anchorDistancesM.map((distanceM, index) => buildRoadStory(`S${index}`, distanceM)),
    );
    for (const speedMps of speedsMps) await harness.driveFor(40, speedMps);
    return harness;
  }

  it("never repeats a story", async () => {
    const property = fc.asyncProperty(anchorsArbitrary, speedsArbitrary, async (anchorDistancesM, speedsMps) => {
      const titles = (await replayDrive(anchorDistancesM, speedsMps)).getPlayedTitles();

      expect(titles).toEqual([...new Set(titles)]);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("starts 60 s stories at least 150 s apart", async () => {
    const property = fc.asyncProperty(anchorsArbitrary, speedsArbitrary, async (anchorDistancesM, speedsMps) => {
      const startTimesSec = (await replayDrive(anchorDistancesM, speedsMps)).getStartTimesSec();

      const intervalsSec = startTimesSec.slice(1).map((startTimeSec, index) => startTimeSec - startTimesSec[index]);
      expect(Math.min(...intervalsSec)).toBeGreaterThanOrEqual(150);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
