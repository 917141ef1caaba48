import { expect, test } from "@playwright/test";
import { fetchFromApi, LOCATION_GRANTED, openApp } from "../support/app";

test.beforeEach(async ({ page }) => {
  const { lat, lng } = (await fetchFromApi("/areas/le-rocher")).spots[1];
  await openApp(page, "/areas/le-rocher/map", { ...LOCATION_GRANTED, position: { lat, lng } });
  await page.getByRole("button", { name: "Open the player: The Prince’s Palace" }).click();
  await expect(page.getByText(/^Look along the front of the palace/)).toBeVisible();
});

test("dragging the seek bar moves the audio, and the transcript follows", async ({ page }) => {
  const seekBar = page.getByRole("slider", { name: "Position" });
  await page.getByRole("button", { name: /^Pause/ }).click();
  await page.evaluate(async () => (await window.waytale.servicesPromise).playback.seekTo(0));

  await seekBar.dragTo(seekBar, { sourcePosition: { x: 10, y: 24 }, targetPosition: { x: 265, y: 24 } });

  await expect(seekBar).toHaveAttribute("aria-valuetext", /^0:3[6-9] of/);
  await expect(page.getByText(/^In recent years, restorers/)).toBeInViewport();
});

test("Show on the map returns to the open Guide Map with the spot selected", async ({ page }) => {
  await page.getByRole("button", { name: "Show on the map" }).click();

  await expect(page.getByTestId("guide-panel").getByRole("button", { name: "Navigate" })).toBeVisible();
  await expect(page.getByTestId("map")).toHaveCount(1);
});
