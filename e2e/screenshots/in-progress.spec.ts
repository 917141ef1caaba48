import { expect, test } from "@playwright/test";
import dayjs from "dayjs";
import { buyPlan } from "../support/account";
import { LOCATION_GRANTED, openApp } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { downloadArea } from "../support/downloads";
import { LE_ROCHER, openGuideMap, waitForStory } from "../support/guide-map";
import { createTrip, EZE, fetchAreaStop } from "../support/trips";

test("a trip day's drive at a planned area", async ({ page }) => {
  await openApp(page, "/", { ...LOCATION_GRANTED, position: LE_ROCHER.palaceSquare });
  await createTrip(page, [EZE, await fetchAreaStop("le-rocher")], { startDate: dayjs().format("YYYY-MM-DD") });
  await page.getByRole("button", { name: "Spring drive" }).click();
  await page.getByRole("button", { name: "Drive this day" }).click();
  await expect(page.getByRole("button", { name: "Start visit" })).toBeVisible();
  await captureScreen(page, "drive-arrival");
});

test("a guide map after a restart, with a partial download", async ({ page }) => {
  await openGuideMap(page, { position: LE_ROCHER.palace });
  await waitForStory(page, "The Prince’s Palace");
  await downloadArea(page, "le-rocher");
  await buyPlan(page, "area-unlock", "le-rocher");
  await page.reload();

  await expect(page.getByText("You were listening to")).toBeVisible();
  await captureScreen(page, "guide-map-interrupted");
});

test("a museum route with location refused", async ({ page }) => {
  const path = "/areas/oceanographic-museum/exhibits?routeId=oceanographic-museum.museum-animal-tour";
  await openApp(page, path, { foregroundPermission: "blocked" });
  await expect(page.getByText("0 of 7 heard")).toBeVisible();
  await captureScreen(page, "exhibit-list-route");

  await page.getByRole("button", { name: "Open guide map" }).click();
  await page.getByRole("radio", { name: "Toilets" }).click();
  await captureScreen(page, "guide-facilities-no-location");
});
