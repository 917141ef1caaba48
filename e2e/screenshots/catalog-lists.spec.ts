import { expect, test } from "@playwright/test";
import { failRequests, overrideResponse, stallRequests } from "../support/api-overrides";
import { fetchFromApi, LOCATION_GRANTED, openApp } from "../support/app";
import { captureScreen } from "../support/capture-screen";

test("search", async ({ page }) => {
  await openApp(page, "/search");
  await expect(page.getByRole("button", { name: /^Le Rocher/ })).toBeVisible();
  await captureScreen(page, "search");

  await page.getByRole("searchbox").fill("monaco");
  await expect(page.getByRole("heading", { name: "Places and museums" })).toBeVisible();
  await captureScreen(page, "search-results");

  await page.getByRole("searchbox").fill("Atlantis");
  await expect(page.getByRole("heading", { name: /^Nothing found/ })).toBeVisible();
  await captureScreen(page, "search-empty");
});

test("search loading and error", async ({ page }) => {
  await stallRequests(page, "/search");
  await openApp(page, "/search");
  await page.getByRole("searchbox").fill("mon");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "search-loading");

  await failRequests(page, "/search");
  await page.getByRole("searchbox").fill("monaco");
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "search-error");
});

const LISTS = [
  { name: "area-list", path: "/areas", itemName: /^Le Rocher/, emptyPage: { areas: [] } },
  { name: "city-list", path: "/cities", itemName: /^Beijing/, emptyPage: { cities: [] } },
];

for (const { name, path, itemName, emptyPage } of LISTS) {
  test(`${name} loaded`, async ({ page }) => {
    await openApp(page, path, LOCATION_GRANTED);

    await expect(page.getByRole("button", { name: itemName })).toBeVisible();
    await captureScreen(page, name);
  });

  test(`${name} loading`, async ({ page }) => {
    await stallRequests(page, path);
    await openApp(page, path);

    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} empty`, async ({ page }) => {
    await overrideResponse(page, path, emptyPage);
    await openApp(page, path);

    await expect(page.getByRole("heading", { name: /^No .* yet$/ })).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });

  test(`${name} error`, async ({ page }) => {
    await failRequests(page, path);
    await openApp(page, path);

    await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name} offline`, async ({ page }) => {
    await openApp(page, path, { network: "offline" });

    await expect(page.getByRole("heading", { name: "Needs connection" })).toBeVisible();
    await captureScreen(page, `${name}-offline`);
  });
}

test("area list with a filter that matches nothing", async ({ page }) => {
  await overrideResponse(page, "/areas", { areas: [] });
  await openApp(page, "/areas");
  await page.getByRole("radio", { name: "Museums" }).click();

  await expect(page.getByRole("button", { name: "Show all places" })).toBeVisible();
  await captureScreen(page, "area-list-filter-empty");
});

test("city list with a long name", async ({ page }) => {
  const { cities } = await fetchFromApi("/cities");
  cities[1].name = "San Cristóbal de las Casas and the Highlands of Chiapas";
  await overrideResponse(page, "/cities", { cities });
  await openApp(page, "/cities");

  await expect(page.getByRole("button", { name: /^San Cristóbal/ })).toBeVisible();
  await captureScreen(page, "city-list-long-text");
});
