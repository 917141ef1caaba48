import { expect, test } from "@playwright/test";
import { openApp } from "../support/app";
import { downloadArea, enableAirplaneMode } from "../support/downloads";

test("a visitor with no location and no network plays an exhibit by its number", async ({ page }) => {
  await openApp(page, "/", { foregroundPermission: "blocked" });
  await downloadArea(page, "oceanographic-museum");
  await enableAirplaneMode(page);
  await page.reload();

  await page.getByRole("button", { name: /^Oceanographic Museum/ }).click();
  for (const name of ["See exhibits", "Enter an exhibit number", "1", "0", "2", "Play"]) {
    await page.getByRole("button", { name, exact: true }).click();
  }

  await expect(page.getByRole("checkbox", { name: "Heard Moon jellies" })).toBeChecked();
  await expect(page.getByText("1 of 10 heard")).toBeVisible();
});
