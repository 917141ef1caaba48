import { expect, test } from "@playwright/test";
import { fetchFromApi } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { getGuidePanel, getMiniPlayer, LE_ROCHER, openGuideMap, waitForStory, walkTo } from "../support/guide-map";

const AREA_REQUEST = `${API_URL}/areas/le-rocher?*`;
const ROUTE_PATH = "/areas/le-rocher/map?routeId=le-rocher.rock-highlights";
const NICE = { lat: 43.6961, lng: 7.2718 };

test("walking a route", async ({ page }) => {
  await openGuideMap(page, { position: LE_ROCHER.gates }, ROUTE_PATH);
  await waitForStory(page, "The Rampe Majeure gates");
  await page.evaluate(async () => (await window.waytale.servicesPromise).playback.skipTrack());
  await walkTo(page, LE_ROCHER.palace);
  await waitForStory(page, "The Prince’s Palace");
  await walkTo(page, LE_ROCHER.palaceSquare);
  await captureScreen(page, "guide-map");

  await page.getByRole("button", { name: "Show the list" }).click();
  await captureScreen(page, "guide-map-list");

  await page.getByRole("button", { name: "Start again" }).click();
  await captureScreen(page, "guide-map-restart");
});

test("route choice", async ({ page }) => {
  await openGuideMap(page, {}, ROUTE_PATH);
  await page.getByRole("button", { name: "Show the list" }).click();
  await page.getByRole("radio", { name: /^Lanes and lookouts/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "guide-map-routes");
});

test("missed spot", async ({ page }) => {
  await openGuideMap(page, {}, "/areas/le-rocher/map?spotId=le-rocher.cannon-terrace");
  await getGuidePanel(page).getByRole("button", { name: "Play" }).click();
  await waitForStory(page, "The cannon terrace");
  await getGuidePanel(page).getByRole("button", { name: "Close" }).click();
  await walkTo(page, LE_ROCHER.palace);
  await walkTo(page, LE_ROCHER.cannonTerrace);
  await getMiniPlayer(page).getByRole("button", { name: "Pause" }).click();
  await expect(page.getByRole("button", { name: "Catch up" })).toBeVisible();
  await captureScreen(page, "guide-map-paused-missed");

  await page.getByRole("button", { name: "Catch up" }).click();
  await captureScreen(page, "guide-map-missed-list");
});

for (const [name, path, title] of [
  ["spot", `${ROUTE_PATH}&spotId=le-rocher.cannon-terrace`, "The cannon terrace"],
  ["spot-locked-video", "/areas/monte-carlo/map?spotId=monte-carlo.fairmont-hairpin", "hairpin"],
]) {
  test(`pin sheet: ${name}`, async ({ page }) => {
    await openGuideMap(page, {}, path);
    await expect(getGuidePanel(page).getByRole("heading", { name: title })).toBeVisible();
    await captureScreen(page, `guide-map-${name}`);
  });
}

for (const { name, state, text } of [
  { name: "outside", state: { position: NICE }, text: "Stories start when you arrive" },
  { name: "locked", state: { position: LE_ROCHER.nearLockedLookout }, text: "This story is locked." },
  { name: "weak-gps", state: { accuracyM: 70 }, text: "Weak GPS signal" },
  { name: "no-fix", state: { position: null }, text: "Finding your location…" },
]) {
  test(`status: ${name}`, async ({ page }) => {
    await openGuideMap(page, state);
    await expect(getGuidePanel(page)).toContainText(text);
    await captureScreen(page, `guide-map-${name}`);
  });
}

test("whole area with auto-play off", async ({ page }) => {
  await openGuideMap(page);
  await page.getByRole("switch", { name: "Auto-play" }).click();
  await page.getByRole("button", { name: "Show the whole map" }).click();
  await expect(getGuidePanel(page)).toContainText("Auto-play is off");
  await captureScreen(page, "guide-map-clusters");
});

test("museum map", async ({ page }) => {
  await openGuideMap(page, {}, "/areas/oceanographic-museum/map");
  await expect(getGuidePanel(page)).toContainText("Stories start when you arrive");
  await captureScreen(page, "guide-map-museum");
});

test("all heard", async ({ page }) => {
  const area = await fetchFromApi("/areas/forbidden-city");
  await openGuideMap(page, { position: area.center }, "/areas/forbidden-city/map");
  await page.evaluate(async ({ id, spots }) => {
    const { playback, visits } = await window.waytale.servicesPromise;
    playback.stopPlayback();
    for (const spot of spots) visits.setSpotPlayed(id, spot.id, true);
  }, area);
  await expect(getGuidePanel(page)).toContainText("You’ve reached every story");
  await captureScreen(page, "guide-map-all-heard");
});

test("long text", async ({ page }) => {
  const area = await fetchFromApi("/areas/le-rocher");
  area.name = "The Rock of Monaco, its Old Town, Ramparts and Clifftop Gardens";
  area.spots[1].name = "The Prince’s Palace, its Court of Honour and the State Apartments of the Grimaldi Family";
  await page.route(AREA_REQUEST, (route) => route.fulfill({ json: area }));
  await openGuideMap(page, {}, "/areas/le-rocher/map?spotId=le-rocher.princes-palace");
  await expect(getGuidePanel(page)).toContainText("Court of Honour");
  await captureScreen(page, "guide-map-long-text");
});

test("loading", async ({ page }) => {
  await openGuideMap(page, { network: "unresponsive" });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "guide-map-loading");
});

test("error", async ({ page }) => {
  await openGuideMap(page, { network: "offline" });
  await expect(page.getByRole("heading", { name: "Needs connection" })).toBeVisible();
  await captureScreen(page, "guide-map-error");
});
