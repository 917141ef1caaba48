import { createRestartedAdapters } from "@/test/app-lifecycle";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { createDriveHarness, startDriveHarness } from "@/test/guide/drive-harness";

const STORIES = [buildRoadStory("A", 3000), buildRoadStory("B", 7000)];
const TRIP_PATHS = [[getRoadPosition(0), getRoadPosition(9000)]];

it("plays the stories ahead after the signal is lost", async () => {
  const harness = await startDriveHarness(STORIES);
  await harness.driveFor(10);
  harness.adapters.network.setCondition("offline");

  await harness.driveFor(320);

  expect(harness.getPlayedTitles()).toEqual(["A", "B"]);
});

it("plays a stored trip's stories with no network from a cold start", async () => {
  const firstProcess = await createDriveHarness(STORIES);
  await firstProcess.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);
  const adapters = await createRestartedAdapters(firstProcess.adapters);
  adapters.network.setCondition("offline");
  const harness = await startDriveHarness(STORIES, adapters);

  await harness.driveFor(330);

  expect(harness.getPlayedTitles()).toEqual(["A", "B"]);
});

it("does not request the audio of a locked story for a trip", async () => {
  const harness = await createDriveHarness([buildRoadStory("A", 3000, { isFree: false })]);

  await harness.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);

  expect(harness.adapters.network.requestLog).toEqual(["GET /drive-stories"]);
});

it("lists the stored stories, nearest first, when there is no network", async () => {
  const harness = await createDriveHarness(STORIES);
  await harness.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);
  harness.adapters.network.setCondition("offline");

  const { stories } = await harness.driveStories.listStories({ position: getRoadPosition(9000) });

  expect(stories.map((story) => story.id)).toEqual(["B", "A"]);
});

it("keeps a trip's stories when a drive ends", async () => {
  const harness = await startDriveHarness(STORIES);
  await harness.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);
  await harness.driveFor(10);
  harness.drive.stopDrive();
  harness.adapters.network.setCondition("offline");

  await harness.drive.startDrive(null);
  await harness.driveFor(60);

  expect(harness.getPlayedTitles()).toEqual(["A"]);
});

it.each([
  ["once for every 10 km", "online", 400, 2],
  ["every 30 s while there is no network", "offline", 70, 3],
] as const)("requests the nearby stories %s", async (_, condition, durationSec, expectedRequestCount) => {
  const harness = await startDriveHarness([]);
  harness.adapters.network.setCondition(condition);

  await harness.driveFor(durationSec, 30);

  expect(harness.adapters.network.requestLog).toHaveLength(expectedRequestCount);
});

it("retries a failed request when the clock is set back by an hour", async () => {
  const harness = await startDriveHarness(STORIES);
  harness.adapters.network.setCondition("offline");
  await harness.driveFor(5);
  await harness.advanceSeconds(-3600);

  harness.adapters.network.setCondition("online");
  await harness.driveFor(60);

  expect(harness.getPlayedTitles()).toEqual(["A"]);
});
