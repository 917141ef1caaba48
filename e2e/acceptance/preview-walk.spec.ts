import { expect, test, type Page } from "@playwright/test";
import { finishNarration, getPlayedTitles, openPreview } from "../support/preview";

const FREE_SPOT_NAMES = ["The Rampe Majeure gates", "The Prince’s Palace", "The cannon terrace"];

const getApp = (page: Page) => page.getByTitle("Waytale", { exact: true }).contentFrame();

test("one click on Walk plays the free spots of Le Rocher in order, once each", async ({ page }) => {
  await openPreview(page);

  await page.getByRole("button", { name: "Walk" }).click();

  for (const name of FREE_SPOT_NAMES) {
    await test.step(`the visitor hears ${name}`, async () => {
      await expect(getApp(page).getByTestId("mini-player").filter({ visible: true })).toContainText(name);
      await finishNarration(page, name);
    });
  }
  await expect(page.getByRole("status")).toContainText("The Palace of Justice");
  await expect(getPlayedTitles(page)).toHaveText(FREE_SPOT_NAMES);
});
