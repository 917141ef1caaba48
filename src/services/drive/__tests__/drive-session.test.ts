import { driveSessionAtom, nextStoryAtom } from "@/atoms/drive-atoms";
import { guideModeAtom, isForegroundOnlyAtom } from "@/atoms/location-atoms";
import { toStoryTrack } from "@/services/playback/playable-tracks";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { createDriveHarness, startDriveHarness } from "@/test/guide/drive-harness";
import { createRestartedAdapters, flushPromises } from "@/test/guide/guide-harness";

const STORIES = [buildRoadStory("A", 1000), buildRoadStory("B", 1500)];
const DESTINATION = { name: "Menton", ...getRoadPosition(9000) };

describe("with a destination", () => {
  it.each([
    ["the route", () => ({ path: [getRoadPosition(0), DESTINATION] })],
    ["the straight line outside routing coverage", () => buildErrorResponse(422, "route_not_covered")],
  ])("prefers a story along %s", async (_, handleRouteRequest) => {
    const car = await createDriveHarness(STORIES);
    car.adapters.network.addRoute("GET", "/route", handleRouteRequest);
    car.adapters.network.addRoute("GET", "/drive-stories", ({ query }) => ({
      stories: query.route ? [STORIES[1]] : STORIES,
      nextCursor: null,
    }));
    await car.drive.startDrive(DESTINATION);

    await car.driveFor(5);

    expect(car.getPlayedTitles()).toEqual(["B"]);
  });

  it("repeats no story when the destination changes", async () => {
    const car = await startDriveHarness([STORIES[0]]);
    await car.driveFor(5);

    await car.drive.startDrive({ ...DESTINATION, path: [getRoadPosition(0), DESTINATION] });
    await car.driveFor(160, 5);

    expect(car.getPlayedTitles()).toEqual(["A"]);
  });
});

describe("after the process restarts", () => {
  it("continues the drive and repeats no story", async () => {
    const firstProcess = await startDriveHarness(STORIES);
    await firstProcess.driveFor(5);
    const car = await createDriveHarness(STORIES, await createRestartedAdapters(firstProcess.adapters));

    await car.driveFor(300, 5);

    expect(car.getPlayedTitles()).toEqual(["B"]);
  });

  it("shows the summary of a drive that was last active 2 hours ago", async () => {
    const firstProcess = await startDriveHarness(STORIES);
    await firstProcess.driveFor(5);
    const adapters = await createRestartedAdapters(firstProcess.adapters);
    adapters.clock.advanceTime(2 * 3_600_000);

    const car = await createDriveHarness(STORIES, adapters);

    expect(car.store.get(guideModeAtom)).toBeNull();
    expect(car.getSummaryIds().played).toEqual(["A"]);
  });
});

describe("stopDrive", () => {
  it("ends the story and location updates", async () => {
    const car = await startDriveHarness(STORIES);
    await car.driveFor(5);

    car.drive.stopDrive();
    await flushPromises();

    expect(car.adapters.audio.getState().uri).toBeNull();
    expect(car.adapters.location.getBackgroundMode()).toBeNull();
    expect(car.adapters.location.getWatchCount()).toBe(0);
  });

  it("lists a pending story as missed", async () => {
    const car = await startDriveHarness(STORIES);
    await car.driveFor(5);

    car.drive.stopDrive();

    expect(car.getSummaryIds()).toEqual({ played: ["A"], missed: ["B"], locked: [] });
  });

  it("lets the next drive play the same story", async () => {
    const car = await startDriveHarness(STORIES);
    await car.driveFor(5);
    car.drive.stopDrive();

    await car.drive.startDrive(null);
    await car.driveFor(5);

    expect(car.getPlayedTitles()).toEqual(["A", "A"]);
  });

  it("leaves no session once the summary is dismissed", async () => {
    const car = await startDriveHarness(STORIES);
    car.drive.stopDrive();

    car.drive.dismissSummary();

    expect(car.store.get(driveSessionAtom)).toBeNull();
  });
});

describe("the status", () => {
  it.each([
    ["no-fix", 0, 20, {}],
    ["weak-gps", 3, 20, { accuracyM: 400 }],
    ["too-slow", 3, 2, {}],
    ["approaching", 3, 20, {}],
  ])("is %s after %i s at %i m/s with %j", async (expectedKind, durationSec, speedMps, measurements) => {
    const car = await startDriveHarness([buildRoadStory("A", 8000)]);

    await car.driveFor(durationSec, speedMps, measurements);

    expect(car.getStatus()).toEqual({ kind: expectedKind });
  });

  it.each([
    ["no-stories", "online"],
    ["offline", "offline"],
  ] as const)("is %s when no story is known and the network is %s", async (expectedKind, condition) => {
    const car = await startDriveHarness([]);
    car.adapters.network.setCondition(condition);

    await car.driveFor(3);

    expect(car.getStatus()).toEqual({ kind: expectedKind });
  });

  it("counts down the cooldown", async () => {
    const car = await startDriveHarness(STORIES);

    await car.driveFor(72);

    expect(car.getStatus()).toEqual({ kind: "cooldown", remainingSec: 80 });
  });
});

it("names the next story ahead, on screen and in the notification", async () => {
  const car = await startDriveHarness([buildRoadStory("behind", -3000), buildRoadStory("ahead", 8000)]);

  await car.driveFor(5, 20);

  expect(car.store.get(nextStoryAtom)).toMatchObject({ story: { id: "ahead" }, distanceM: expect.closeTo(7900) });
  expect(car.adapters.notification.getNotification()?.body).toBe("Next: ahead");
});

it("replays the last story", async () => {
  const car = await startDriveHarness(STORIES);
  await car.driveFor(70);

  car.drive.replayLastStory();
  await flushPromises();

  expect(car.getPlayedTitles()).toEqual(["A", "A"]);
});

it("is not silenced by a track that was paused before the drive", async () => {
  const car = await createDriveHarness(STORIES);
  car.playback.playTrack(toStoryTrack(STORIES[1]));
  car.playback.pausePlayback();

  await car.drive.startDrive(null);
  await car.driveFor(5);

  expect(car.getPlayedTitles()).toEqual(["A"]);
});

it("plays in the foreground when background location is refused", async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermissions({ background: "denied" });
  const car = await startDriveHarness(STORIES, adapters);

  await car.driveFor(5);

  expect(car.store.get(isForegroundOnlyAtom)).toBe(true);
  expect(car.getPlayedTitles()).toEqual(["A"]);
});
