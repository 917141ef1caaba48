import { expect, test, type Page } from "@playwright/test";
import { failRequests, overrideResponse, stallRequests } from "../support/api-overrides";
import { fetchFromApi, LOCATION_GRANTED, openApp, updateSimulation } from "../support/app";
import { captureScreen, preloadChineseContent } from "../support/capture-screen";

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
  await preloadChineseContent(page);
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

test("exhibit list error", async ({ page }) => {
  await failRequests(page, "/areas/oceanographic-museum");
  await openApp(page, EXHIBIT_LIST_PATH);

  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "exhibit-list-error");
});

test("exhibit list on a route, with long names", async ({ page }) => {
  const { spots } = await fetchFromApi("/areas/oceanographic-museum");
  spots[0].name = "A reconstruction of a Mediterranean reef, with its gorgonians";
  spots[0].hallName = "The Prince Albert I Gallery of Oceanographic Exploration";
  const name = "The National Museum of Natural History and its Botanical Gardens";
  await overrideResponse(page, "/areas/oceanographic-museum", { name, spots });
  await openApp(page, `${EXHIBIT_LIST_PATH}?routeId=oceanographic-museum.museum-full-tour`);

  await expect(page.getByText(spots[0].name)).toBeVisible();
  await captureScreen(page, "exhibit-list-long-text");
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
