import { expect, test } from "@playwright/test";
import { openApp } from "../support/app";
import { captureScreen } from "../support/capture-screen";

test("not found", async ({ page }) => {
  await openApp(page, "/unknown/path");

  await expect(page.getByRole("heading", { name: "We can’t find that page" })).toBeVisible();
  await captureScreen(page, "not-found");
});
