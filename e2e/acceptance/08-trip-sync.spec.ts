import { expect, test, type Browser, type Page } from "@playwright/test";
import { createEmailAddress, signIn } from "../support/account";
import { getVisibleText, openApp, pressSheetButton, updateSimulation } from "../support/app";
import { EZE, getStopNames, openNewTrip, renameTrip, runStopAction, startDrag } from "../support/trips";

test.use({ timezoneId: "America/Bogota" });

async function openFreshInstall(browser: Browser, email: string, timezoneId?: string) {
  const page = await browser.newPage({ timezoneId });
  await openApp(page, "/trips");
  await signIn(page, email);
  return page;
}

async function addCatalogStop(page: Page, name: string) {
  await page.getByRole("button", { name: "Add stop" }).click();
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function pickValue(page: Page, label: string, value: string) {
  await page.getByRole("button", { name: label }).click();
  await page.getByLabel(label, { exact: true }).fill(value);
  await pressSheetButton(page, "OK");
}

async function waitUntilSaved(page: Page) {
  await expect(getVisibleText(page, "Saved to your account")).toBeVisible();
}

test("a trip keeps its stops and their order after a reinstall", async ({ page, browser }) => {
  const email = createEmailAddress();
  await openApp(page, "/trips");
  await signIn(page, email);
  await page.getByRole("button", { name: "Create trip" }).click();
  await page.getByLabel("Trip name").fill("Spring drive");
  await pressSheetButton(page, "One day fewer");
  await pressSheetButton(page, "Create trip");
  for (const name of ["Le Rocher", "Oceanographic Museum", "Monte Carlo"]) await addCatalogStop(page, name);
  await startDrag(page, 2, 0);
  await page.mouse.up();
  await expect(getStopNames(page)).toHaveText(["Monte Carlo", "Le Rocher", "Oceanographic Museum"]);
  await runStopAction(page, "Le Rocher", "Delete stop");
  await expect(getStopNames(page)).toHaveCount(2);
  await waitUntilSaved(page);

  await using reinstalledPage = await openFreshInstall(browser, email);
  await reinstalledPage.getByRole("button", { name: /Spring drive.*2\sdays/ }).click();

  await expect(getStopNames(reinstalledPage)).toHaveText(["Monte Carlo", "Oceanographic Museum"]);
});

test("a trip planned in UTC-5 has the same dates and times in UTC+7", async ({ page, browser }) => {
  const email = createEmailAddress();
  await openNewTrip(page, [EZE]);
  await page.getByRole("button", { name: "Edit name and dates" }).click();
  await pickValue(page, "Start date", "2032-05-01");
  await pressSheetButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Saturday, 1 May" })).toBeVisible();
  await page.getByRole("button", { name: "Set a time" }).click();
  await pickValue(page, "Planned time", "23:30");
  await pressSheetButton(page, "Done");
  await signIn(page, email);
  await waitUntilSaved(page);

  await using otherPage = await openFreshInstall(browser, email, "Asia/Bangkok");
  await otherPage.getByRole("button", { name: "1 May – 2 May 2032" }).click();

  await expect(otherPage.getByRole("heading", { name: "Saturday, 1 May" })).toBeVisible();
  await expect(otherPage.getByText("23:30")).toBeVisible();
});

test("an offline edit that loses to a later one can be kept as a copy", async ({ page, browser }) => {
  const email = createEmailAddress();
  const tripId = await openNewTrip(page, [EZE]);
  await signIn(page, email);
  await waitUntilSaved(page);
  await updateSimulation(page, { network: "offline" });
  await renameTrip(page, tripId, "Earlier name");
  await using otherPage = await openFreshInstall(browser, email);
  await waitUntilSaved(otherPage);
  await renameTrip(otherPage, tripId, "Later name");
  await expect(otherPage.getByRole("button", { name: /Later name.*Saved to your account/ })).toBeVisible();

  await updateSimulation(page, { network: "online" });
  await page.getByRole("button", { name: "Keep mine as a copy" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Saved to your account" })).toHaveText([
    /Later name/,
    /Earlier name \(copy\)/,
  ]);
});
