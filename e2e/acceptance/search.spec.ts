import { expect, test } from "@playwright/test";
import { openApp } from "../support/app";

test("a misspelled search leads from Home to the area's introduction", async ({ page }) => {
  await openApp(page, "/");

  await page.getByRole("button", { name: /^Search places/ }).click();
  await page.getByRole("searchbox").pressSequentially("forbiden city");
  await page.getByRole("button", { name: /^(The )?Forbidden City/ }).click();
  await page.getByRole("button", { name: /Free intro/ }).click();

  await expect(page.getByText("Free intro · Playing")).toBeVisible();
});

test("a search in Chinese leads to the city and its video", async ({ page }) => {
  await openApp(page, "/search");

  await page.getByRole("searchbox").fill("摩纳哥");
  await page.getByRole("button", { name: /^Monaco/ }).click();
  await page.getByRole("button", { name: /^Watch/ }).click();

  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
