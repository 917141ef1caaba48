import {
  measureDistanceM,
  offsetPoint,
  readRecording,
  runReplayCommand,
  type RecordedFix,
  type TestTrigger,
} from "./recordings";

const RECORDINGS_WITH_ACCURACY = [
  "walk_bristol_center",
  "walk_glasgow_center",
  "walk_glasgow_noisy_ios",
  "walk_tree_cover",
];

const NARRATION_SEC = 10;
const FIXES_BETWEEN_SPOTS = 15;
/** On the recording, beside it, near the edge of each radius, and out of range. */
const OFFSETS_M = [0, 14, 29, 31, 49, 70, 200];
const RADII_M = [30, 15, 50];

function createSpots(fixes: RecordedFix[]): TestTrigger[] {
  const spacedFixes = fixes.filter((_, index) => index % FIXES_BETWEEN_SPOTS === 0);
  const spacedSpots = spacedFixes.map((fix, index) => ({
    id: `spot-${index}`,
    ...offsetPoint(fix, OFFSETS_M[index % OFFSETS_M.length], index * 67),
    radiusM: RADII_M[index % RADII_M.length],
    durationSec: NARRATION_SEC,
  }));
  const spotsAtInaccurateFixes = fixes
    .filter(({ accuracyM }) => accuracyM > 50)
    .map(({ lat, lng }, index) => ({ id: `inaccurate-${index}`, lat, lng, radiusM: 5, durationSec: NARRATION_SEC }));
  return [...spotsAtInaccurateFixes, ...spacedSpots];
}

/** The oracle: the time of the first fix that is within the radius and has an accuracy of at most 50 m. */
function findFirstQualifyingTimeSec(fixes: RecordedFix[], spot: TestTrigger) {
  const isQualifying = (fix: RecordedFix) =>
    fix.accuracyM > 0 && fix.accuracyM <= 50 && measureDistanceM(fix, spot) <= spot.radiusM;
  return fixes.find(isQualifying)?.timeSec;
}

/** Keeps every spot that never qualifies, and those of the others whose narrations do not overlap. */
function createScenario(fixes: RecordedFix[]) {
  const spots: TestTrigger[] = [];
  const expectedStarts: { id: string; timeSec: number }[] = [];
  for (const spot of createSpots(fixes)) {
    const timeSec = findFirstQualifyingTimeSec(fixes, spot);
    if (timeSec !== undefined) {
      if (expectedStarts.some((start) => Math.abs(start.timeSec - timeSec) <= NARRATION_SEC)) continue;
      expectedStarts.push({ id: spot.id, timeSec });
    }
    spots.push(spot);
  }
  return { spots, expectedStarts: expectedStarts.sort((first, second) => first.timeSec - second.timeSec) };
}

describe.each(RECORDINGS_WITH_ACCURACY)("%s", (name) => {
  const { spots, expectedStarts } = createScenario(readRecording(name));

  it("has spots that qualify and spots that do not", () => {
    expect(expectedStarts.length).toBeGreaterThanOrEqual(20);
    expect(spots.length - expectedStarts.length).toBeGreaterThanOrEqual(5);
  });

  it("starts each qualifying spot once, on its first qualifying fix, and no other", async () => {
    const { starts } = await runReplayCommand("walk", name, spots);

    expect(starts).toEqual(expectedStarts);
  });
});

it("plays nothing on a recording without accuracy values, and gives weak GPS as the cause", async () => {
  const name = "walk_cincinnati_park";

  const { starts, summary } = await runReplayCommand("walk", name, createSpots(readRecording(name)));

  expect(starts).toEqual([]);
  expect(summary).toContain("Fixes by status: weak-gps 3156.");
});
