import { driveStatusAtom, driveSummaryAtom } from "@/atoms/drive-atoms";
import type { DriveStory } from "@/domain/drive/drive-story";
import type { LocationFix } from "@/domain/location/fix";
import { getRoadPosition } from "../builders/drive-story";
import { createFakeAdapters } from "../create-fake-adapters";
import { serveStories } from "../fake-api/serve-stories";
import { createGuideHarness } from "./guide-harness";

export const SPEED_60_KMH_MPS = 60 / 3.6;
export const UNKNOWN_MOTION = { speedMps: null, headingDeg: null };

/** A car at the start of a road with `stories`. The drive has not been started. */
export async function createDriveHarness(stories: DriveStory[], adapters = createFakeAdapters()) {
  serveStories(adapters.network, stories);
  const harness = await createGuideHarness(adapters);
  const startedAtMs = adapters.clock.getNowMs();
  let distanceM = 0;

  return {
    ...harness,
    /** Drives east with one fix a second. `measurements` replaces what the fixes report. */
    async driveFor(durationSec: number, speedMps = SPEED_60_KMH_MPS, measurements: Partial<LocationFix> = {}) {
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
        distanceM += speedMps;
        await harness.sendFix(getRoadPosition(distanceM), { speedMps, headingDeg: 90, ...measurements });
      }
    },
    getStartTimesSec: () => adapters.audio.playedSources.map((source) => (source.startedAtMs - startedAtMs) / 1000),
    getStatus: () => harness.store.get(driveStatusAtom),
    getSummaryIds() {
      const { playedStories, missedStories, lockedStories } = harness.store.get(driveSummaryAtom);
      const getIds = (summaryStories: DriveStory[]) => summaryStories.map((story) => story.id);
      return { played: getIds(playedStories), missed: getIds(missedStories), locked: getIds(lockedStories) };
    },
  };
}

export async function startDriveHarness(stories: DriveStory[], adapters = createFakeAdapters()) {
  const harness = await createDriveHarness(stories, adapters);
  await harness.drive.startDrive(null);
  return harness;
}
