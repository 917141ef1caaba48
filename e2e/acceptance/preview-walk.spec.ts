import { expect, test } from "@playwright/test";
import { finishNarration, getPlayedTitles, openPreview } from "../support/preview";

const FREE_SPOT_NAMES = ["The Rampe Majeure gates", "The Prince’s Palace", "The cannon terrace"];

test("one click on Walk plays the free spots of Le Rocher in order, once each", async ({ page }) => {
  await openPreview(page);
  const phoneFrame = page.getByTitle("Waytale", { exact: true });
  const miniPlayer = phoneFrame.contentFrame().getByTestId("mini-player").filter({ visible: true });
  await expect(phoneFrame).toHaveJSProperty("clientWidth", 390);

  await page.getByRole("button", { name: "Walk" }).click();
  // The higher speed only shortens the test.
  await page.getByRole("slider").fill("20");

  for (const name of FREE_SPOT_NAMES) {
    await test.step(`the visitor hears ${name}`, async () => {
      await expect(miniPlayer).toContainText(name);
      await finishNarration(page, name);
    });
  }
  // The walk does not wait at a locked spot, so any later spot can be the one shown.
  for (const name of FREE_SPOT_NAMES) await expect(page.getByRole("status")).not.toContainText(name);
  await expect(getPlayedTitles(page)).toHaveText(FREE_SPOT_NAMES);
});
