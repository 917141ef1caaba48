import { expect, test } from "@playwright/test";
import { getGuidePanel, getMapPins, openGuideMap } from "../support/guide-map";

test("the toilet filter leaves only toilet pins, and Navigate shows a path and its distance", async ({ page }) => {
  await openGuideMap(page);
  await expect(getMapPins(page, "The Prince’s Palace")).toBeVisible();

  await test.step("only toilet pins remain", async () => {
    await page.getByRole("radio", { name: "Toilets" }).click();
    await expect(getMapPins(page)).toHaveCount(4);
    await expect(getMapPins(page, "toilets")).toHaveCount(4);
  });

  await test.step("Navigate draws a path and gives its distance", async () => {
    await getMapPins(page, "Saint-Martin Gardens toilets").click();
    await getGuidePanel(page).getByRole("button", { name: "Navigate" }).click();
    await expect(page.locator(".map-line-directions")).toBeVisible();
    await expect(getGuidePanel(page).getByText("to Saint-Martin Gardens toilets")).toBeVisible();
    await expect(getGuidePanel(page).getByText(/^\d{3} m$/)).toBeVisible();
  });
});
