import { currentStoryAtom, nextStoryAtom } from "@/atoms/drive-atoms";
import { toStoryTrack } from "@/services/playback/playable-tracks";
import { buildRoadStory } from "@/test/builders/drive-story";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { createDriveHarness, startDriveHarness } from "@/test/guide/drive-harness";

describe("the status", () => {
  it.each([
    ["no-fix", 0, 20, {}],
    ["weak-gps", 3, 20, { accuracyM: 400 }],
    ["too-slow", 3, 2, {}],
    ["approaching", 3, 20, {}],
  ])("is %s after %i s at %i m/s with %j", async (expectedKind, durationSec, speedMps, measurements) => {
    const harness = await startDriveHarness([buildRoadStory("A", 8000)]);

    await harness.driveFor(durationSec, speedMps, measurements);

    expect(harness.getStatus()).toEqual({ kind: expectedKind });
  });

  it.each([
    ["no-stories", "online"],
    ["offline", "offline"],
  ] as const)("is %s when no story is known and the network is %s", async (expectedKind, condition) => {
    const harness = await startDriveHarness([]);
    harness.adapters.network.setCondition(condition);

    await harness.driveFor(3);

    expect(harness.getStatus()).toEqual({ kind: expectedKind });
  });

  it("is loading while the API fails", async () => {
    const harness = await startDriveHarness([]);
    harness.adapters.network.addRoute("GET", "/drive-stories", () => buildErrorResponse(429, "rate_limited"));

    await harness.driveFor(3);

    expect(harness.getStatus()).toEqual({ kind: "loading" });
  });

  it.each([
    ["locked", 8000],
    ["no-stories", -1000],
  ])("is %s when the only story is locked and %i m along the road", async (expectedKind, distanceM) => {
    const harness = await startDriveHarness([buildRoadStory("A", distanceM, { isFree: false })]);

    await harness.driveFor(3);

    expect(harness.getStatus()).toEqual({ kind: expectedKind });
  });

  it("counts down the cooldown", async () => {
    const harness = await startDriveHarness([buildRoadStory("A", 1000), buildRoadStory("B", 1500)]);

    await harness.driveFor(72);

    expect(harness.getStatus()).toEqual({ kind: "cooldown", remainingSec: 80 });
  });
});

it("gives the next story ahead with its distance", async () => {
  const harness = await startDriveHarness([buildRoadStory("behind", -3000), buildRoadStory("ahead", 8000)]);

  await harness.driveFor(5, 20);

  expect(harness.store.get(nextStoryAtom)).toMatchObject({ story: { id: "ahead" }, distanceM: expect.closeTo(7900) });
});

it("names the next story in the notification", async () => {
  const harness = await startDriveHarness([buildRoadStory("behind", -3000), buildRoadStory("ahead", 8000)]);

  await harness.driveFor(5, 20);

  expect(harness.adapters.notification.getNotification()?.body).toBe("Next: ahead");
});

it("keeps the next story ahead while a hairpin points the car away from it", async () => {
  const harness = await startDriveHarness([buildRoadStory("A", 8000)]);
  await harness.driveFor(70);

  await harness.driveFor(5, 5, { headingDeg: 270 });

  expect(harness.store.get(nextStoryAtom)).toMatchObject({ story: { id: "A" }, isAhead: true });
});

it("does not name as next a story that was playing at Start", async () => {
  const stories = [buildRoadStory("A", 1000), buildRoadStory("B", 8000)];
  const harness = await createDriveHarness(stories);
  harness.playback.playTrack(toStoryTrack(stories[0]));
  await harness.advanceSeconds(2);

  await harness.drive.startDrive(null);
  await harness.driveFor(5);

  expect(harness.store.get(nextStoryAtom)?.story.id).toBe("B");
});

it.each([
  [30, "A"],
  [31, undefined],
])("%i s after a story fails, shows the story %s", async (durationSec, expectedStoryId) => {
  const harness = await startDriveHarness([buildRoadStory("A", 1000)]);
  await harness.driveFor(2);
  harness.adapters.audio.failSource();

  await harness.driveFor(durationSec);

  expect(harness.store.get(currentStoryAtom)?.id).toBe(expectedStoryId);
});
