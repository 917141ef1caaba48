import { expect, test } from "@playwright/test";
import { buyPlan } from "../support/account";
import { failRequests, overrideResponse, stallRequests } from "../support/api-overrides";
import { openApp, updateSimulation } from "../support/app";
import { captureScreen, preloadChineseContent } from "../support/capture-screen";

const SENIOR_ROUTE_PATH = "/areas/le-rocher/routes/le-rocher.rock-level-way";

test("area detail", async ({ page }) => {
  await openApp(page, "/areas/le-rocher");
  await expect(page.getByRole("heading", { name: "Le Rocher" })).toBeVisible();
  await captureScreen(page, "area-detail");

  await page.getByRole("button", { name: "Play The Prince’s Palace" }).click();
  await expect(page.getByText("Spot 2 · Playing")).toBeVisible();
  await captureScreen(page, "area-detail-spots");
});

test("area detail with a spot video", async ({ page }) => {
  await openApp(page, "/areas/monte-carlo");

  await page.getByRole("button", { name: /^More in Monaco/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "area-detail-video");
});

test("unlocked museum offline", async ({ page }) => {
  await openApp(page, "/areas/oceanographic-museum");
  await buyPlan(page, "area-unlock", "oceanographic-museum");
  await expect(page.getByRole("button", { name: "See exhibits" })).toBeVisible();
  await preloadChineseContent(page);
  await updateSimulation(page, { network: "offline" });

  await captureScreen(page, "area-detail-museum-offline");
});

test("locked area with a long name", async ({ page }) => {
  const name = "The Historic Centre of the Old Town, its Ramparts and the Gardens of Saint Martin";
  await overrideResponse(page, "/areas/le-rocher", { name, freeSpotCount: 0, routes: [] });
  await openApp(page, "/areas/le-rocher");

  await expect(page.getByRole("heading", { name })).toBeVisible();
  await captureScreen(page, "area-detail-long-text");
});

test("area detail loading", async ({ page }) => {
  await stallRequests(page, "/areas/le-rocher");
  await openApp(page, "/areas/le-rocher");

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "area-detail-loading");
});

test("area detail error", async ({ page }) => {
  await failRequests(page, "/areas/le-rocher");
  await openApp(page, "/areas/le-rocher");

  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "area-detail-error");
});

test("route", async ({ page }) => {
  await openApp(page, SENIOR_ROUTE_PATH);

  await expect(page.getByText("No mapped steps")).toBeVisible();
  await captureScreen(page, "route");
});

for (const areaId of ["forbidden-city", "central-park", "oceanographic-museum"]) {
  test(`route in ${areaId}`, async ({ page }) => {
    await openApp(page, `/areas/${areaId}`);
    await page.getByRole("button", { name: /Everyone/ }).click();

    await expect(page.getByTestId("map")).toBeVisible();
    await captureScreen(page, `route-${areaId}`);
  });
}

test("route loading", async ({ page }) => {
  await stallRequests(page, "/areas/le-rocher");
  await openApp(page, SENIOR_ROUTE_PATH);

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "route-loading");
});

test("route offline", async ({ page }) => {
  await openApp(page, SENIOR_ROUTE_PATH);
  await expect(page.getByText("No mapped steps")).toBeVisible();
  await preloadChineseContent(page);
  await updateSimulation(page, { network: "offline" });

  await captureScreen(page, "route-offline");
});
