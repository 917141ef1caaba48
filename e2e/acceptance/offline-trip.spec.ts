import { expect, test } from "@playwright/test";
import { buyPlan } from "../support/account";
import { fetchFromApi, LOCATION_GRANTED, pressSheetButton, updateSimulation } from "../support/app";
import { enableAirplaneMode } from "../support/downloads";
import { DRIVING_PAST_EZE, finishStory } from "../support/drive";
import { CAP_MARTIN, EZE, openNewTrip } from "../support/trips";

const ANCHOR_INTERVAL_MS = 150_000;

test("a downloaded trip shows its legs and plays all its stories after a cold start in airplane mode", async ({
  page,
}) => {
  // Nearest to Èze first, which is the road order.
  const { stories } = await fetchFromApi(`/drive-stories?lat=${EZE.lat}&lng=${EZE.lng}`);
  await openNewTrip(page, [EZE, CAP_MARTIN]);
  await buyPlan(page, "pass-7-day");
  await page.getByRole("button", { name: "Download for this trip" }).click();
  await pressSheetButton(page, "Download everything");
  await expect(page.getByText("1 drive · 9 stories")).toBeVisible();
  await enableAirplaneMode(page);
  await updateSimulation(page, { ...LOCATION_GRANTED, ...DRIVING_PAST_EZE });

  await page.reload();

  await expect(page.getByTestId("leg")).toContainText(/14 km · \d+ min/);
  await expect(page.getByRole("button", { name: /^Ready for offline use/ })).toBeVisible();
  await page.getByRole("button", { name: "Drive this day" }).click();
  for (const [storyIndex, { anchor, title }] of stories.entries()) {
    await updateSimulation(page, { position: anchor, clockOffsetMs: storyIndex * ANCHOR_INTERVAL_MS });
    await finishStory(page, title);
  }
  await page.getByRole("button", { name: "Stop", exact: true }).click();
  await expect(page.getByRole("heading", { name: "You heard 9 stories" })).toBeVisible();
});
