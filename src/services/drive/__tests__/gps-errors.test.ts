import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { startDriveHarness, UNKNOWN_MOTION } from "@/test/guide/drive-harness";

describe("when one fix jumps 1.7 km while the car is parked", () => {
  it.each([null, 0, 30])("and reports speedMps %s, plays no story, then or later", async (speedMps) => {
    const harness = await startDriveHarness([buildRoadStory("A", -3000)]);
    await harness.driveFor(5, 0, UNKNOWN_MOTION);

    await harness.sendFix(getRoadPosition(-1700), { speedMps });
    await harness.driveFor(5, 0, UNKNOWN_MOTION);
    await harness.driveFor(5);

    expect(harness.getPlayedTitles()).toEqual([]);
  });

  it("after a gap that makes the jump look like driving, plays no story", async () => {
    const harness = await startDriveHarness([buildRoadStory("A", 500)]);
    await harness.driveFor(5, 0, UNKNOWN_MOTION);

    for (const distanceM of [1700, 0, 0]) {
      await harness.advanceSeconds(60);
      await harness.sendFix(getRoadPosition(distanceM));
    }

    expect(harness.getPlayedTitles()).toEqual([]);
  });
});

describe("without a reported speed", () => {
  it("plays no story when the position of a parked car drifts by 60 m at accuracyM 30", async () => {
    const harness = await startDriveHarness([buildRoadStory("A", 500)]);
    await harness.driveFor(30, 0, { ...UNKNOWN_MOTION, accuracyM: 30 });

    await harness.driveFor(10, 6, { ...UNKNOWN_MOTION, accuracyM: 30 });

    expect(harness.getPlayedTitles()).toEqual([]);
  });

  it.each([
    { speedKmh: 60, accuracyM: 5, expectedStartSec: 3 },
    { speedKmh: 16, accuracyM: 5, expectedStartSec: 8 },
    { speedKmh: 17, accuracyM: 100, expectedStartSec: 86 },
  ])("at $speedKmh km/h and accuracyM $accuracyM, starts a story after $expectedStartSec s", async (testCase) => {
    const { speedKmh, accuracyM, expectedStartSec } = testCase;
    const harness = await startDriveHarness([buildRoadStory("A", 500)]);

    await harness.driveFor(90, speedKmh / 3.6, { ...UNKNOWN_MOTION, accuracyM });

    expect(harness.getStartTimesSec()).toEqual([expectedStartSec]);
  });
});
