import { expect, test } from "@playwright/test";
import { finishNarration, getPlayedTitles, openPreview } from "../support/preview";

test("the preview during a walk", async ({ page }) => {
  await openPreview(page);
  await page.getByRole("button", { name: "Walk" }).click();
  await finishNarration(page, "The Rampe Majeure gates");
  await expect(getPlayedTitles(page)).toHaveCount(2);

  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(500);
    await page.screenshot({ path: `screenshots/preview.${colorScheme}.png` });
  }
});
