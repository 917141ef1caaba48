import { expect, test, type Page } from "@playwright/test";
import { stallRequests } from "../support/api-overrides";
import { LOCATION_GRANTED, openApp, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";

const EXHIBIT_LIST_PATH = "/areas/oceanographic-museum/exhibits";
const MOON_JELLIES = { lat: 43.730528, lng: 7.425139 };

async function pressKeys(page: Page, digits: string) {
  for (const digit of digits) await page.getByRole("button", { name: digit, exact: true }).click();
}

test("exhibit list", async ({ page }) => {
  await openApp(page, EXHIBIT_LIST_PATH, { ...LOCATION_GRANTED, position: MOON_JELLIES });

  await expect(page.getByText("1 of 10 heard")).toBeVisible();
  await captureScreen(page, "exhibit-list");
});

test("exhibit list with location refused", async ({ page }) => {
  await openApp(page, EXHIBIT_LIST_PATH, { foregroundPermission: "blocked" });
  for (const index of [0, 1, 2]) await page.getByRole("checkbox").nth(index).click();

  await expect(page.getByRole("button", { name: "Unlock the rest" })).toBeVisible();
  await captureScreen(page, "exhibit-list-locked");
});

test("exhibit list complete and offline", async ({ page }) => {
  await openApp(page, EXHIBIT_LIST_PATH);
  for (let index = 0; index < 10; index += 1) await page.getByRole("checkbox").nth(index).click();
  await updateSimulation(page, { network: "offline" });

  await page.getByText("Connect to listen here").scrollIntoViewIfNeeded();
  await captureScreen(page, "exhibit-list-complete");
});

test("exhibit list loading", async ({ page }) => {
  await stallRequests(page, "/areas/oceanographic-museum");
  await openApp(page, EXHIBIT_LIST_PATH);

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "exhibit-list-loading");
});

test("keypad", async ({ page }) => {
  await openApp(page, EXHIBIT_LIST_PATH);
  await page.getByRole("button", { name: "Enter an exhibit number" }).click();
  await captureScreen(page, "keypad");

  await pressKeys(page, "102");
  await captureScreen(page, "keypad-match");

  await pressKeys(page, "9");
  await expect(page.getByText("No exhibit here has the number 1029.")).toBeVisible();
  await captureScreen(page, "keypad-no-match");
});
