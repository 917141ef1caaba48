import { expect, test } from "@playwright/test";
import { updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { downloadArea, enableAirplaneMode } from "../support/downloads";
import { getGuidePanel, getMapPins, openGuideMap, walkTo } from "../support/guide-map";

const CATHEDRAL_PATH = "/areas/le-rocher/map?spotId=le-rocher.monaco-cathedral";
const CATHEDRAL_STEPS = { lat: 43.72992, lng: 7.42262 };
const PORT_HERCULE = { lat: 43.7345, lng: 7.4216 };

test("facility filter", async ({ page }) => {
  await openGuideMap(page);
  await page.getByRole("radio", { name: "Toilets" }).click();
  await expect(getMapPins(page)).toHaveCount(4);
  await captureScreen(page, "navigation-filter");

  await page.getByRole("button", { name: "Show the list" }).click();
  await captureScreen(page, "navigation-facility-list");

  await page.getByRole("button", { name: /^Saint-Martin Gardens toilets.+away/ }).click();
  await captureScreen(page, "navigation-facility");
});

test("directions offline, then arrival", async ({ page }) => {
  await openGuideMap(page, {}, CATHEDRAL_PATH);
  await downloadArea(page, "le-rocher");
  await enableAirplaneMode(page);
  await getGuidePanel(page).getByRole("button", { name: "Navigate" }).click();
  await expect(getGuidePanel(page)).toContainText("to Monaco Cathedral");
  await captureScreen(page, "navigation-offline");

  await walkTo(page, CATHEDRAL_STEPS);
  await expect(getGuidePanel(page)).toContainText("You’ve arrived");
  await captureScreen(page, "navigation-arrived");
});

test("nearest exit", async ({ page }) => {
  await openGuideMap(page);
  await page.getByRole("button", { name: "Nearest exit" }).click();
  await page.getByRole("switch", { name: "Avoid steps" }).click();
  await expect(page.getByRole("switch", { name: "Avoid steps" })).toBeChecked();
  await expect(getGuidePanel(page)).toContainText("to Monaco-Ville bus stop");
  await captureScreen(page, "navigation-nearest-exit");
});

test("weak signal", async ({ page }) => {
  await openGuideMap(page);
  await page.getByRole("button", { name: "Nearest exit" }).click();
  await updateSimulation(page, { accuracyM: 80 });
  await expect(getGuidePanel(page)).toContainText("Weak GPS signal");
  await captureScreen(page, "navigation-weak-signal");
});

test("waiting for a fix", async ({ page }) => {
  await openGuideMap(page, { position: null });
  await page.getByRole("button", { name: "Nearest toilet" }).click();
  await expect(page.getByRole("button", { name: "End" })).toBeVisible();
  await captureScreen(page, "navigation-locating");
});

test("straight line", async ({ page }) => {
  await openGuideMap(page, { position: PORT_HERCULE }, CATHEDRAL_PATH);
  await downloadArea(page, "le-rocher");
  await enableAirplaneMode(page);
  await getGuidePanel(page).getByRole("button", { name: "Navigate" }).click();
  await expect(getGuidePanel(page)).toContainText("Needs connection");
  await captureScreen(page, "navigation-straight-line");
});
