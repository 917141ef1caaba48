import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { createDriveHarness, startDriveHarness } from "@/test/guide/drive-harness";
import { createRestartedAdapters } from "@/test/guide/guide-harness";

const STORIES = [buildRoadStory("A", 3000), buildRoadStory("B", 7000)];
const TRIP_PATHS = [[getRoadPosition(0), getRoadPosition(9000)]];

it("plays the stories ahead after the signal is lost", async () => {
  const car = await startDriveHarness(STORIES);
  await car.driveFor(10);
  car.adapters.network.setCondition("offline");

  await car.driveFor(320);

  expect(car.getPlayedTitles()).toEqual(["A", "B"]);
});

it("plays a stored trip's stories with no network from a cold start", async () => {
  const firstProcess = await createDriveHarness(STORIES);
  await firstProcess.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);
  const adapters = await createRestartedAdapters(firstProcess.adapters);
  adapters.network.setCondition("offline");
  const car = await startDriveHarness(STORIES, adapters);

  await car.driveFor(330);

  expect(car.getPlayedTitles()).toEqual(["A", "B"]);
});

it("does not request the audio of a locked story for a trip", async () => {
  const car = await createDriveHarness([buildRoadStory("A", 3000, { isFree: false })]);

  await car.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);

  expect(car.adapters.network.requestLog).toEqual(["GET /drive-stories"]);
});

it("lists the stored stories, nearest first, when there is no network", async () => {
  const car = await createDriveHarness(STORIES);
  await car.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);
  car.adapters.network.setCondition("offline");

  const { stories } = await car.driveStories.listStories({ position: getRoadPosition(9000) });

  expect(stories.map((story) => story.id)).toEqual(["B", "A"]);
});

it("keeps a trip's stories when a drive ends", async () => {
  const car = await startDriveHarness(STORIES);
  await car.driveStories.storeStoriesAlongPaths("trip:1", TRIP_PATHS);
  await car.driveFor(10);
  car.drive.stopDrive();
  car.adapters.network.setCondition("offline");

  await car.drive.startDrive(null);
  await car.driveFor(60);

  expect(car.getPlayedTitles()).toEqual(["A"]);
});

it.each([
  ["once for every 10 km", "online", 400, 2],
  ["every 30 s while there is no network", "offline", 70, 3],
] as const)("requests the nearby stories %s", async (_, condition, durationSec, expectedRequestCount) => {
  const car = await startDriveHarness([]);
  car.adapters.network.setCondition(condition);

  await car.driveFor(durationSec, 30);

  expect(car.adapters.network.requestLog).toHaveLength(expectedRequestCount);
});
