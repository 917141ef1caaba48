import { expect, test, type Page } from "@playwright/test";
import { failRequests, overrideResponse, stallRequests } from "../support/api-overrides";
import { fetchFromApi, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { fetchAreaStop, openNewTrip } from "../support/trips";

async function openNearby(page: Page) {
  await openNewTrip(page, [await fetchAreaStop("le-rocher")]);
  await page.getByRole("button", { name: "Food nearby" }).click();
}

test("nearby food and hotels", async ({ page }) => {
  await openNearby(page);
  await expect(page.getByText("Castelroc")).toBeVisible();
  await captureScreen(page, "nearby-food");

  await updateSimulation(page, { network: "offline" });
  await page.getByRole("radio", { name: "Hotels" }).click();
  await captureScreen(page, "nearby-offline");

  await updateSimulation(page, { network: "online" });
  await expect(page.getByText("stars").first()).toBeVisible();
  await captureScreen(page, "nearby-hotels");

  await page.getByRole("button", { name: "Add to day" }).first().click();
  await page.getByRole("button", { name: "Hotels nearby" }).click();
  await expect(page.getByRole("button", { name: "Add again" })).toBeVisible();
  await captureScreen(page, "nearby-added");
});

test("nearby with long text from OpenStreetMap", async ({ page }) => {
  const { places } = await fetchFromApi("/nearby?kind=food&lat=43.731&lng=7.423");
  const osmPlace = {
    ...places[1],
    name: "Brasserie du Vieux Port et de la Promenade des Pêcheurs",
    source: "osm",
    isRecommended: false,
    cuisine: "seafood;steak_house;mediterranean",
    openingHours: "Mo-Fr 12:00-14:30,19:00-22:30; Sa 19:00-23:00; Su,PH off",
    note: null,
    credit: "© OpenStreetMap contributors",
  };
  await overrideResponse(page, "/nearby", { places: [places[0], osmPlace] });
  await openNearby(page);

  await expect(page.getByText(osmPlace.name)).toBeVisible();
  await captureScreen(page, "nearby-long-text");
});

test("nearby loading", async ({ page }) => {
  await stallRequests(page, "/nearby");
  await openNearby(page);

  await captureScreen(page, "nearby-loading");
});

test("nearby error, then empty", async ({ page }) => {
  await failRequests(page, "/nearby");
  await openNearby(page);
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "nearby-error");

  await overrideResponse(page, "/nearby", { places: [] });
  await page.getByRole("radio", { name: "Hotels" }).click();
  await expect(page.getByRole("heading", { name: "No hotels nearby" })).toBeVisible();
  await captureScreen(page, "nearby-empty");
});
