import { expect, test, type Page } from "@playwright/test";
import { failRequests, stallRequests } from "../support/api-overrides";
import { pressSheetButton, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { CAP_MARTIN, EZE, fetchAreaStop, openNewTrip } from "../support/trips";

async function openDownloadSheet(page: Page) {
  await openNewTrip(page, [EZE, await fetchAreaStop("le-rocher"), await fetchAreaStop("monte-carlo"), CAP_MARTIN]);
  await page.getByRole("button", { name: "Download for this trip" }).click();
}

test("trip download", async ({ page }) => {
  await openDownloadSheet(page);
  await captureScreen(page, "trip-download");

  await updateSimulation(page, { network: "offline" });
  await pressSheetButton(page, "Download everything");
  await captureScreen(page, "trip-download-offline");

  await updateSimulation(page, { network: "online" });
  await expect(page.getByRole("dialog")).toContainText("This trip is on your phone");
  await captureScreen(page, "trip-download-ready");
});

test("trip download in progress", async ({ page }) => {
  await stallRequests(page, "/drive-stories");
  await openDownloadSheet(page);
  await pressSheetButton(page, "Download everything");

  await expect(page.getByRole("progressbar", { name: "Drives and road stories" })).toHaveAttribute(
    "aria-valuenow",
    "60",
  );
  await captureScreen(page, "trip-download-progress");
});

test("trip download error", async ({ page }) => {
  await failRequests(page, "/drive-stories");
  await failRequests(page, "/areas/monte-carlo/package/manifest");
  await openDownloadSheet(page);
  await pressSheetButton(page, "Download everything");

  await expect(page.getByText("Couldn’t finish")).toBeVisible();
  await captureScreen(page, "trip-download-error");
});
