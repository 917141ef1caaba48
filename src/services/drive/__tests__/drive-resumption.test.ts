import { driveSessionAtom } from "@/atoms/drive-atoms";
import { HOUR_MS } from "@/constants/units";
import { createRestartedAdapters, enterForeground } from "@/test/app-lifecycle";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { serveRoutes } from "@/test/fake-api/serve-routes";
import { createDriveHarness, startDriveHarness } from "@/test/guide/drive-harness";

const DESTINATION = { name: "Cap Martin", ...getRoadPosition(20_000) };

/** The drive lasted 5 s and played story A. It ended an hour ago. */
async function createEndedDrive() {
  const harness = await createDriveHarness([buildRoadStory("A", 1000), buildRoadStory("B", 1500)]);
  serveRoutes(harness.adapters.network);
  await harness.drive.startDrive(DESTINATION);
  await harness.driveFor(5);
  harness.drive.stopDrive();
  await harness.advanceSeconds(3600);
  return harness;
}

describe("resumeDrive", () => {
  it("repeats no story", async () => {
    const harness = await createEndedDrive();

    harness.drive.resumeDrive();
    await harness.driveFor(5);

    expect(harness.getPlayedTitles()).toEqual(["A", "B"]);
  });

  it("excludes the time since the end from the duration", async () => {
    const { adapters, drive, store } = await createEndedDrive();

    drive.resumeDrive();

    expect(adapters.clock.getNowMs() - store.get(driveSessionAtom).startedAtMs).toBe(5000);
  });
});

describe("startDrive", () => {
  it("keeps the played stories for the same destination", async () => {
    const harness = await createEndedDrive();

    await harness.drive.startDrive(DESTINATION);

    expect(harness.getSummaryIds().played).toEqual(["A"]);
  });

  it("clears the played stories for another destination", async () => {
    const harness = await createEndedDrive();

    await harness.drive.startDrive({ name: "Menton", ...getRoadPosition(25_000) });

    expect(harness.getSummaryIds().played).toEqual([]);
  });

  it("clears the played stories after the summary is dismissed", async () => {
    const harness = await createEndedDrive();
    harness.drive.dismissSummary();

    await harness.drive.startDrive(DESTINATION);

    expect(harness.getSummaryIds().played).toEqual([]);
  });
});

describe("an undismissed summary", () => {
  async function resumeAppAfter(durationMs: number) {
    const { adapters, store } = await createEndedDrive();
    adapters.appState.setActive(false);
    adapters.clock.advanceTime(durationMs);
    await enterForeground(adapters);
    return store;
  }

  it("remains 5 hours after the drive", async () => {
    const store = await resumeAppAfter(4 * HOUR_MS);

    expect(store.get(driveSessionAtom)).toMatchObject({ destination: { name: "Cap Martin" } });
  });

  it("is discarded 6 hours after the drive", async () => {
    const store = await resumeAppAfter(5 * HOUR_MS);

    expect(store.get(driveSessionAtom)).toBeNull();
  });

  it.each([
    ["was stopped", createEndedDrive],
    ["was running when the process died", () => startDriveHarness([])],
  ])("is discarded by a cold start the next morning, for a drive that %s", async (_, createDrive) => {
    const adapters = await createRestartedAdapters((await createDrive()).adapters);
    adapters.clock.advanceTime(10 * HOUR_MS);

    const { store } = await createDriveHarness([], adapters);

    expect(store.get(driveSessionAtom)).toBeNull();
  });
});
