import { expect, test } from "@playwright/test";
import { openApp } from "../support/app";

test("Trips shows the empty state on a fresh install", async ({ page }) => {
  await openApp(page, "/");

  await page.getByRole("tab", { name: "Trips" }).click();

  await expect(page.getByRole("heading", { name: "Where to next?" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Create trip" })).toBeVisible();
});
