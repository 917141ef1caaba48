import { expect, test, type Page } from "@playwright/test";
import { offsetPosition } from "../../src/test/builders/catalog";
import { fetchFromApi, LOCATION_GRANTED, openApp, updateSimulation } from "../support/app";
import {
  DRIVING_PAST_EZE,
  expectStoryPlaying,
  EZE_ANCHOR,
  EZE_TITLE,
  finishStory,
  setDestination,
  SPEED_60_KMH_MPS,
  startDrive,
} from "../support/drive";

const SECOND_TITLE = "Three roads on one cliff";

/** No two sample anchors are one minute apart, so this keeps two of the server's stories and moves the second. */
async function placeStoriesOneKilometerApart(page: Page) {
  const { stories }: { stories: { title: string }[] } = await fetchFromApi("/drive-stories");
  const firstStory = stories.find(({ title }) => title === EZE_TITLE);
  const secondStory = {
    ...stories.find(({ title }) => title === SECOND_TITLE),
    anchor: offsetPosition(EZE_ANCHOR, 1000),
  };
  const json = { stories: [firstStory, secondStory], nextCursor: null };
  await page.route("**/drive-stories?*", (route) => route.fulfill({ json }));
}

/** The position changes first, because the app ignores fixes until the fixed clock has advanced. */
async function driveFor(page: Page, durationSec: number, headingDeg = 90) {
  const { position, nowMs } = await page.evaluate(() => ({
    ...window.waytale.simulation.getState(),
    nowMs: Date.now(),
  }));
  const distanceM = durationSec * SPEED_60_KMH_MPS;
  await updateSimulation(page, { position: offsetPosition(position ?? EZE_ANCHOR, distanceM, headingDeg), headingDeg });
  await page.clock.setFixedTime(nowMs + durationSec * 1000);
}

test.beforeEach(async ({ page }) => {
  await placeStoriesOneKilometerApart(page);
  await page.clock.setFixedTime(Date.now());
  await openApp(page, "/drive", { ...LOCATION_GRANTED, ...DRIVING_PAST_EZE });
  await startDrive(page);
  await expect(async () => {
    await driveFor(page, 0.1);
    await expect(page.getByRole("heading", { name: EZE_TITLE })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await finishStory(page, EZE_TITLE);
});

test("at 60 km/h, the second story waits until 90 s after the first ends", async ({ page }) => {
  await driveFor(page, 60);
  await expect(page.getByText("The next story can start in 0:30.")).toBeVisible();
  await driveFor(page, 29);
  await expect(page.getByText("The next story can start in 0:01.")).toBeVisible();

  await driveFor(page, 1);

  await expectStoryPlaying(page, SECOND_TITLE);
});

test("neither story repeats when the car returns within both radii", async ({ page }) => {
  await driveFor(page, 90);
  await finishStory(page, SECOND_TITLE);
  // The distance to a destination shows when the last fix has been handled.
  await setDestination(page, { name: "Èze", ...EZE_ANCHOR });

  await driveFor(page, 30);
  await driveFor(page, 90, 270);

  await expect(page.getByRole("button", { name: "500 m to Èze" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "No stories ahead" })).toBeVisible();
});
