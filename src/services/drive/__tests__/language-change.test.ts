import { driveSummaryAtom, nextStoryAtom } from "@/atoms/drive-atoms";
import { currentTrackAtom } from "@/atoms/playback-atoms";
import type { DriveStory } from "@/domain/drive/drive-story";
import { buildTrackPlayback } from "@/test/builders/catalog";
import { buildRoadStory } from "@/test/builders/drive-story";
import { startDriveHarness } from "@/test/guide/drive-harness";

const PLAYING_STORY = buildRoadStory("A", 1000);
const PENDING_STORY = buildRoadStory("B", 1500);
const PLAYBACK_PATH = "/tracks/track-A/playback";

/** The audio stays English. */
function translateTitle(story: DriveStory, language: string) {
  const title = `${story.id} (${language})`;
  return { ...story, title, track: { ...story.track, title } };
}

/** The audio is prefetched while the car is parked. */
async function playStoredStory() {
  const harness = await startDriveHarness([PLAYING_STORY, PENDING_STORY]);
  const { network } = harness.adapters;
  network.addRoute("GET", "/drive-stories", ({ query }) => ({
    stories: [PLAYING_STORY, PENDING_STORY].map((story) => translateTitle(story, query.language)),
    nextCursor: null,
  }));
  network.addRoute("GET", PLAYBACK_PATH, ({ query }) =>
    buildTrackPlayback(translateTitle(PLAYING_STORY, query.language).track),
  );
  await harness.driveFor(5, 0);
  await harness.driveFor(5);
  return harness;
}

it.each([
  { languages: ["zh"], title: "A (zh)", subtitle: "自驾伴游" },
  { languages: ["zh", "en"], title: "A (en)", subtitle: "Drive Companion" },
])("labels the current story $title after changes to $languages", async ({ languages, ...expectedLabels }) => {
  const harness = await playStoredStory();

  for (const language of languages) {
    await harness.settings.updateSettings({ language });
    await harness.driveFor(2);
  }

  expect(harness.store.get(currentTrackAtom)).toMatchObject(expectedLabels);
});

it("translates the title of a pending story", async () => {
  const harness = await playStoredStory();

  await harness.settings.updateSettings({ language: "zh" });
  await harness.driveFor(2);

  expect(harness.store.get(nextStoryAtom)?.story.title).toBe("B (zh)");
});

it("ignores a translation that arrives after the language was changed back", async () => {
  const harness = await playStoredStory();
  const translationResponse = Promise.withResolvers();
  harness.adapters.network.addRoute("GET", PLAYBACK_PATH, () => translationResponse.promise);
  await harness.settings.updateSettings({ language: "zh" });
  await harness.settings.updateSettings({ language: "en" });

  translationResponse.resolve(buildTrackPlayback({ ...PLAYING_STORY.track, language: "zh" }));
  await harness.advanceSeconds(1);

  expect(harness.getPlayedTitles()).toEqual(["A (en)"]);
});

it("translates the stories in the summary of an ended drive", async () => {
  const harness = await playStoredStory();
  harness.drive.stopDrive();

  await harness.settings.updateSettings({ language: "zh" });
  await harness.advanceSeconds(1);

  expect(harness.store.get(driveSummaryAtom)).toMatchObject({
    playedStories: [{ title: "A (zh)" }],
    missedStories: [{ title: "B (zh)" }],
  });
});

it("translates the summary once online after a language change made offline", async () => {
  const harness = await playStoredStory();
  harness.drive.stopDrive();
  harness.adapters.network.setCondition("offline");
  await harness.settings.updateSettings({ language: "zh" });
  await harness.advanceSeconds(1);

  harness.adapters.network.setCondition("online");
  await harness.advanceSeconds(1);

  expect(harness.store.get(driveSummaryAtom).playedStories).toMatchObject([{ title: "A (zh)" }]);
});
