import * as fc from "fast-check";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { startDriveHarness } from "@/test/guide/drive-harness";

const UNKNOWN_MOTION = { speedMps: null, headingDeg: null };

it("starts a story on the first fix inside its radius", async () => {
  const car = await startDriveHarness([buildRoadStory("A", 2190)]);

  await car.driveFor(20, 20);

  expect(car.getStartTimesSec()).toEqual([10]);
});

it.each([
  [15, []],
  [16, ["A"]],
])("at %i km/h plays %j", async (speedKmh, expectedTitles) => {
  const car = await startDriveHarness([buildRoadStory("A", 1000)]);

  await car.driveFor(5, speedKmh / 3.6);

  expect(car.getPlayedTitles()).toEqual(expectedTitles);
});

it.each([
  [101, []],
  [100, ["A"]],
  [null, ["A"]],
])("with accuracyM %s plays %j", async (accuracyM, expectedTitles) => {
  const car = await startDriveHarness([buildRoadStory("A", 1000)]);

  await car.driveFor(5, 20, { accuracyM });

  expect(car.getPlayedTitles()).toEqual(expectedTitles);
});

it("starts no story on a stale fix", async () => {
  const car = await startDriveHarness([buildRoadStory("A", 1000)]);
  await car.driveFor(2, 0);
  await car.advanceSeconds(60);

  await car.driveFor(1, 20, { timestampMs: car.adapters.clock.getNowMs() - 30_000 });

  expect(car.getPlayedTitles()).toEqual([]);
});

it.each([
  ["reported", {}],
  ["derived", UNKNOWN_MOTION],
])("prefers a story ahead to a nearer one behind, with %s speed and heading", async (_, measurements) => {
  const car = await startDriveHarness([buildRoadStory("behind", -200), buildRoadStory("ahead", 1500)]);

  await car.driveFor(5, 20, measurements);

  expect(car.getPlayedTitles()).toEqual(["ahead"]);
});

it("prefers the nearest of the stories ahead", async () => {
  const car = await startDriveHarness([buildRoadStory("far", 1500), buildRoadStory("near", 800)]);

  await car.driveFor(5);

  expect(car.getPlayedTitles()).toEqual(["near"]);
});

it("starts the second of two anchors 1 km apart 90 s after a 240 s story ends", async () => {
  const car = await startDriveHarness([buildRoadStory("A", 2160), buildRoadStory("B", 3160)]);
  car.adapters.audio.setDuration("track-A.m4a", 240);

  await car.driveFor(420);

  expect(car.getStartTimesSec()).toEqual([10, 340]);
});

it("lists a pending story as missed once the car is over 5 km outside its radius", async () => {
  const car = await startDriveHarness([buildRoadStory("A", 500), buildRoadStory("B", 600, { radiusM: 500 })]);
  car.adapters.audio.setDuration("track-A.m4a", 240);

  await car.driveFor(340, 30);

  expect(car.getSummaryIds()).toEqual({ played: ["A"], missed: ["B"], locked: [] });
});

describe("when the car stops at a light", () => {
  const stories = [buildRoadStory("A", 500), buildRoadStory("B", 1000)];

  it("continues the current story", async () => {
    const car = await startDriveHarness(stories);
    await car.driveFor(5);

    await car.driveFor(30, 0);

    expect(car.adapters.audio.getState().isPlaying).toBe(true);
  });

  it("holds a pending story until the first fix above 15 km/h", async () => {
    const car = await startDriveHarness(stories);
    await car.driveFor(5);
    await car.driveFor(195, 0);

    await car.driveFor(1);

    expect(car.getStartTimesSec()).toEqual([2, 201]);
  });
});

describe("when one fix jumps 1.7 km while the car is parked", () => {
  it.each([null, 0, 30])("and reports speedMps %s, plays no story, then or later", async (speedMps) => {
    const car = await startDriveHarness([buildRoadStory("A", -3000)]);
    await car.driveFor(5, 0, UNKNOWN_MOTION);

    await car.sendFix(getRoadPosition(-1700), { speedMps });
    await car.driveFor(5, 0, UNKNOWN_MOTION);
    await car.driveFor(5);

    expect(car.getPlayedTitles()).toEqual([]);
  });

  it("after a gap that makes the jump look like driving, plays no story", async () => {
    const car = await startDriveHarness([buildRoadStory("A", 500)]);
    await car.driveFor(5, 0, UNKNOWN_MOTION);

    for (const distanceM of [1700, 0, 0]) {
      await car.advanceSeconds(60);
      await car.sendFix(getRoadPosition(distanceM));
    }

    expect(car.getPlayedTitles()).toEqual([]);
  });
});

it("skips a locked story in silence, and counts it", async () => {
  const car = await startDriveHarness([buildRoadStory("A", 500, { isFree: false }), buildRoadStory("B", 1000)]);

  await car.driveFor(5);

  expect(car.getSummaryIds()).toEqual({ played: ["B"], missed: [], locked: ["A"] });
  expect(car.adapters.audio.playedCues).toEqual([]);
});

it("lists a story whose audio fails as missed, without a retry", async () => {
  const car = await startDriveHarness([buildRoadStory("A", 1000)]);
  await car.driveFor(2);

  car.adapters.audio.failSource();
  await car.driveFor(10);

  expect(car.getPlayedTitles()).toEqual(["A"]);
  expect(car.getSummaryIds().missed).toEqual(["A"]);
});

describe("on any road and at any speeds", () => {
  const PROPERTY_OPTIONS = { seed: 20270410, numRuns: 10 };
  const anchorsArbitrary = fc.array(fc.integer({ min: -2000, max: 6000 }), { minLength: 3, maxLength: 8 });
  const speedsArbitrary = fc.array(fc.integer({ min: 0, max: 35 }), { minLength: 8, maxLength: 12 });

  async function replayDrive(anchorDistancesM: number[], speedsMps: number[]) {
    const car = await startDriveHarness(
      anchorDistancesM.map((distanceM, index) => buildRoadStory(`S${index}`, distanceM)),
    );
    for (const speedMps of speedsMps) await car.driveFor(40, speedMps);
    return car;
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
