import { expect, test, type Locator, type Page } from "@playwright/test";
import { buyPlan } from "../support/account";
import { LOCATION_GRANTED, openApp, updateSimulation } from "../support/app";
import { downloadArea, enableAirplaneMode } from "../support/downloads";
import { getGuidePanel, getMapPins, getMiniPlayer, LE_ROCHER, openGuideMap, waitForStory } from "../support/guide-map";

async function openAreaDetail(page: Page) {
  await openApp(page, "/areas/le-rocher", { ...LOCATION_GRANTED, position: LE_ROCHER.palaceSquare });
}

async function playSelectedSpot(page: Page) {
  await getGuidePanel(page).getByRole("button", { name: /^Play/ }).click();
}

async function expectLoadedImages(container: Locator) {
  const images = container.locator("img");
  await expect(images.first()).toBeAttached();
  await expect
    .poll(() => images.evaluateAll((elements) => elements.filter((image) => !image.naturalWidth).map(({ src }) => src)))
    .toEqual([]);
}

test("a downloaded area works after a cold start in airplane mode", async ({ page }) => {
  await openAreaDetail(page);
  await page.getByRole("button", { name: "Download for offline" }).click();
  await expect(page.getByRole("button", { name: "Offline guide: Downloaded" })).toBeVisible();
  await enableAirplaneMode(page);
  await page.goto("/");

  await test.step("Home lists the download", async () => {
    await expect(page.getByRole("heading", { name: "Your downloads" })).toBeVisible();
    await page.getByRole("button", { name: /^Le Rocher/ }).click();
  });

  await test.step("the map shows its overlay and pins", async () => {
    await page.getByRole("button", { name: "Open guide map" }).click();
    await expect(getMapPins(page, "The Prince’s Palace")).toBeVisible();
    await expect(page.locator(".leaflet-image-layer")).toBeVisible();
    await expectLoadedImages(page.getByTestId("map"));
  });

  await test.step("a tapped spot plays", async () => {
    await getMapPins(page, "The Prince’s Palace").click();
    await expectLoadedImages(getGuidePanel(page));
    await playSelectedSpot(page);
    await waitForStory(page, "The Prince’s Palace");
  });

  await test.step("Navigate follows the paths", async () => {
    await getGuidePanel(page).getByRole("button", { name: "Navigate" }).click();
    await expect(page.locator(".map-line-directions")).toBeVisible();
  });

  await test.step("Nearby needs a connection", async () => {
    await page.getByRole("button", { name: "Back", exact: true }).click();
    await page.getByRole("button", { name: "Add to trip" }).click();
    await page.getByRole("button", { name: "Create trip" }).click();
    await page.getByRole("button", { name: "View", exact: true }).click();
    await page.getByRole("button", { name: "Food nearby" }).click();
    await expect(page.getByRole("heading", { name: "Needs connection" })).toBeVisible();
  });
});

test("a purchase offers the rest of a download, which then plays in airplane mode", async ({ page }) => {
  await openAreaDetail(page);
  await downloadArea(page, "le-rocher");
  await buyPlan(page, "area-unlock", "le-rocher");

  await page.getByRole("button", { name: "More stories to download" }).click();
  await page.getByRole("button", { name: "Download the rest" }).click();
  await expect(page.getByText("every story work with no signal")).toBeVisible();
  await enableAirplaneMode(page);
  await page.goto("/areas/le-rocher/map?spotId=le-rocher.fontvieille-lookout");
  await playSelectedSpot(page);

  await expect(getMapPins(page, "· Heard")).toHaveAccessibleName(/Fontvieille/);
});

test("a story that is not downloaded does not play in airplane mode", async ({ page }) => {
  await openGuideMap(page);
  await getMapPins(page, "The Prince’s Palace").click();
  await updateSimulation(page, { network: "offline" });

  await playSelectedSpot(page);

  await expect(getMiniPlayer(page)).toContainText("Needs connection");
});
