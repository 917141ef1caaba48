import { expect, test } from "@playwright/test";
import { samplePath } from "../../dev/simulation/journey/path-sampling";
import { replayTrace } from "../../scripts/trace-replay/replay";
import type { DriveStory } from "../../src/domain/drive/drive-story";
import { buildFix } from "../../src/test/builders/fix";
import { fetchFromApi } from "../support/app";

const EZE = "43.7298,7.3616";
const CAP_MARTIN = "43.7514,7.4873";
const SPEED_MPS = 11;
const EASTBOUND_STORY_IDS = [
  "eze-village",
  "three-corniches",
  "trophy-of-augustus",
  "barbajuan",
  "grand-prix",
  "land-from-the-sea",
  "roquebrune",
  "le-corbusier-cabin",
  "menton-lemons",
];

/** Runs the server's road and stories through the app's services on a fake clock, as a member. */
async function replaySampleDrive(from: string, to: string) {
  const { path } = await fetchFromApi(`/route?mode=drive&from=${from}&to=${to}`);
  const { stories }: { stories: DriveStory[] } = await fetchFromApi("/drive-stories?region=riviera");
  const fixes = samplePath(path)
    .filter((_, distanceM) => distanceM % SPEED_MPS === 0)
    .map((position, elapsedSec) => buildFix({ ...position, timestampMs: elapsedSec * 1000 }));
  const triggers = stories.map(({ id, anchor, radiusM, track }) => ({
    id,
    ...anchor,
    radiusM,
    durationSec: track.durationSec,
  }));

  const { starts } = await replayTrace("drive", fixes, triggers);
  return starts.map((start) => start.triggerId);
}

test("a member hears every sample story in road order, eastbound", async () => {
  const playedStoryIds = await replaySampleDrive(EZE, CAP_MARTIN);

  expect(playedStoryIds).toEqual(EASTBOUND_STORY_IDS);
});

test("a member hears every sample story in road order, westbound", async () => {
  const playedStoryIds = await replaySampleDrive(CAP_MARTIN, EZE);

  expect(playedStoryIds).toEqual(EASTBOUND_STORY_IDS.toReversed());
});
