import { driveSessionAtom } from "@/atoms/drive-atoms";
import { guideModeAtom, isForegroundOnlyAtom } from "@/atoms/location-atoms";
import { HOUR_MS } from "@/constants/units";
import { toStoryTrack } from "@/services/playback/playable-tracks";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { buildRoadStory } from "@/test/builders/drive-story";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { flushPromises } from "@/test/flush-promises";
import { createDriveHarness, startDriveHarness } from "@/test/guide/drive-harness";

const STORIES = [buildRoadStory("A", 1000), buildRoadStory("B", 1500)];

describe("after the process restarts", () => {
  it("continues the drive and repeats no story", async () => {
    const firstProcess = await startDriveHarness(STORIES);
    await firstProcess.driveFor(5);
    const harness = await createDriveHarness(STORIES, await createRestartedAdapters(firstProcess.adapters));

    await harness.driveFor(300, 5);

    expect(harness.getPlayedTitles()).toEqual(["B"]);
  });

  it("shows the summary of a drive that was last active 2 hours ago", async () => {
    const firstProcess = await startDriveHarness(STORIES);
    await firstProcess.driveFor(5);
    const adapters = await createRestartedAdapters(firstProcess.adapters);
    adapters.clock.advanceTime(2 * HOUR_MS);

    const harness = await createDriveHarness(STORIES, adapters);

    expect(harness.store.get(guideModeAtom)).toBeNull();
    expect(harness.getSummaryIds().played).toEqual(["A"]);
  });
});

describe("stopDrive", () => {
  it("ends the story", async () => {
    const harness = await startDriveHarness(STORIES);
    await harness.driveFor(5);

    harness.drive.stopDrive();
    await flushPromises();

    expect(harness.adapters.audio.getState().uri).toBeNull();
  });

  it("stops location updates", async () => {
    const harness = await startDriveHarness(STORIES);
    await harness.driveFor(5);

    harness.drive.stopDrive();
    await flushPromises();

    expect(harness.adapters.location.getBackgroundMode()).toBeNull();
    expect(harness.adapters.location.getWatchCount()).toBe(0);
  });

  it("lists a pending story as missed", async () => {
    const harness = await startDriveHarness(STORIES);
    await harness.driveFor(5);

    harness.drive.stopDrive();

    expect(harness.getSummaryIds()).toEqual({ played: ["A"], missed: ["B"], locked: [] });
  });

  it("lets the next drive play the same story", async () => {
    const harness = await startDriveHarness(STORIES);
    await harness.driveFor(5);
    harness.drive.stopDrive();

    await harness.drive.startDrive(null);
    await harness.driveFor(5);

    expect(harness.getPlayedTitles()).toEqual(["A", "A"]);
  });

  it("leaves no session once the summary is dismissed", async () => {
    const harness = await startDriveHarness(STORIES);
    harness.drive.stopDrive();

    harness.drive.dismissSummary();

    expect(harness.store.get(driveSessionAtom)).toBeNull();
  });
});

describe("the drive's duration", () => {
  function getDurationSec({ store }) {
    const { startedAtMs, endedAtMs } = store.get(driveSessionAtom);
    return (endedAtMs - startedAtMs) / 1000;
  }

  it("runs until Stop while the car is driving", async () => {
    const harness = await startDriveHarness([]);
    await harness.driveFor(150);

    harness.drive.stopDrive();

    expect(getDurationSec(harness)).toBe(150);
  });

  it("excludes the 2 hours at rest that end the drive", async () => {
    const harness = await startDriveHarness([]);
    await harness.driveFor(150);

    await harness.advanceSeconds(2 * 3600);

    expect(getDurationSec(harness)).toBe(180);
  });
});

it("replays the last story", async () => {
  const harness = await startDriveHarness(STORIES);
  await harness.driveFor(70);

  harness.drive.replayLastStory();
  await flushPromises();

  expect(harness.getPlayedTitles()).toEqual(["A", "A"]);
});

it("is not silenced by a track that was paused before the drive", async () => {
  const harness = await createDriveHarness(STORIES);
  harness.playback.playTrack(toStoryTrack(STORIES[1]));
  harness.playback.pausePlayback();

  await harness.drive.startDrive(null);
  await harness.driveFor(5);

  expect(harness.getPlayedTitles()).toEqual(["A"]);
});

it("reports the foreground-only mode when background location is refused", async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermissions({ background: "denied" });
  const harness = await startDriveHarness(STORIES, adapters);

  await harness.driveFor(5);

  expect(harness.store.get(isForegroundOnlyAtom)).toBe(true);
});

it("plays in the foreground when background location is refused", async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermissions({ background: "denied" });
  const harness = await startDriveHarness(STORIES, adapters);

  await harness.driveFor(5);

  expect(harness.getPlayedTitles()).toEqual(["A"]);
});
