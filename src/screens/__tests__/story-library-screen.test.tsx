import { act, screen } from "@testing-library/react-native";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { serveAccounts } from "@/test/fake-api/serve-accounts";
import { createDriveHarness } from "@/test/guide/drive-harness";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const STORIES = [
  buildRoadStory("Castle", 1000),
  buildRoadStory("Grand Prix", 1500, { isFree: false }),
  { ...buildRoadStory("Lemons", 8000), category: "food" as const },
];

async function renderLibrary({ hasNearbyStories = true } = {}) {
  const harness = await createDriveHarness(STORIES);
  const { adapters } = harness;
  serveAccounts(adapters);
  adapters.network.addRoute("GET", "/drive-stories", ({ query }) => ({
    stories: query.lat && !hasNearbyStories ? [] : STORIES.filter(({ category }) => category === query.category),
    nextCursor: null,
  }));
  adapters.location.emitFix(getRoadPosition(0));
  return { ...harness, user: await renderApp(harness, "/drive/library/story") };
}

it("lists a story with its category, distance and duration", async () => {
  await renderLibrary();

  expect(await screen.findByText("Stories · 1 km · 1:00")).toBeOnTheScreen();
});

it("lists only the chosen category", async () => {
  const { user } = await renderLibrary();

  await user.press(screen.getByRole("radio", { name: "Food" }));

  expect(await screen.findByText("Lemons")).toBeOnTheScreen();
  expect(screen.queryByText("Castle")).not.toBeOnTheScreen();
});

it("offers every region when no story is nearby", async () => {
  const { user } = await renderLibrary({ hasNearbyStories: false });

  await user.press(await screen.findByRole("button", { name: "Browse all regions" }));

  expect(await screen.findByText("Castle")).toBeOnTheScreen();
});

it("returns from every region to the nearby stories", async () => {
  const { user } = await renderLibrary({ hasNearbyStories: false });
  await user.press(await screen.findByRole("button", { name: "All regions" }));

  await user.press(await screen.findByRole("button", { name: "Near me" }));

  expect(await screen.findByText("No stories around here")).toBeOnTheScreen();
});

it("lists every region when no position arrives", async () => {
  const harness = await createDriveHarness(STORIES);
  harness.adapters.location.getCurrentFix = () => new Promise(() => undefined);

  await renderApp(harness, "/drive/library/story");

  expect(await screen.findByText("Castle")).toBeOnTheScreen();
});

it("plays a story manually", async () => {
  const { getPlayedTitles, user } = await renderLibrary();

  await user.press(await screen.findByRole("button", { name: "Play Castle" }));

  expect(getPlayedTitles()).toEqual(["Castle"]);
});

it("resumes an unfinished story from its position", async () => {
  const { adapters, advanceSeconds, playback, user } = await renderLibrary();
  await user.press(await screen.findByRole("button", { name: "Play Castle" }));
  await act(() => advanceSeconds(20));
  await act(() => playback.stopPlayback());

  await user.press(await screen.findByRole("button", { name: "Resume Castle" }));

  expect(adapters.audio.getState().positionSec).toBe(20);
});

it("opens Membership instead of playing a locked story", async () => {
  const { getPlayedTitles, user } = await renderLibrary();

  await user.press(await screen.findByRole("button", { name: "Play Grand Prix, locked" }));

  expect(await screen.findByText("Hear every story, wherever you go")).toBeOnTheScreen();
  expect(getPlayedTitles()).toEqual([]);
});

it("plays a locked story once it has been bought", async () => {
  const { user } = await renderLibrary();
  await user.press(await screen.findByRole("button", { name: "Play Grand Prix, locked" }));

  await user.press(await screen.findByRole("button", { name: /^Get the / }));

  expect(await screen.findByText("Stories · 1.5 km · Playing")).toBeOnTheScreen();
});
