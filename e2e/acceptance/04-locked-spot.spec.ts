import { expect, test } from "@playwright/test";
import { openApp } from "../support/app";
import { recordNarrationStarts } from "../support/playback";

test("Play on a locked spot opens Membership and plays no audio", async ({ page }) => {
  const getNarrationStartCount = await recordNarrationStarts(page);
  await openApp(page, "/areas/le-rocher");

  await page.getByRole("button", { name: "Play Fontvieille lookout, locked" }).click();

  await expect(page.getByRole("heading", { name: "Hear every story of Le Rocher" })).toBeVisible();
  await expect(page.getByRole("radio", { name: /Le Rocher only/ })).toBeChecked();
  expect(await getNarrationStartCount()).toBe(0);
});
