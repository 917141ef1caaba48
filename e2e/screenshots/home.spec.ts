import { expect, test } from "@playwright/test";
import dayjs from "dayjs";
import { failRequests, overrideResponse, stallRequests } from "../support/api-overrides";
import { fetchFromApi, LOCATION_GRANTED, openApp, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { downloadArea } from "../support/downloads";
import { startDrive } from "../support/drive";
import { waitForStory } from "../support/guide-map";
import { scrollToElement } from "../support/scroll";
import { createTrip, fetchAreaStop } from "../support/trips";

const AT_THE_PALACE = { ...LOCATION_GRANTED, position: { lat: 43.731169, lng: 7.420622 } };

test("home inside an area", async ({ page }) => {
  await openApp(page, "/", AT_THE_PALACE);

  await expect(page.getByRole("button", { name: "Start Le Rocher" })).toBeVisible();
  await captureScreen(page, "home");

  await scrollToElement(page.getByRole("heading", { name: "City guides" }));
  await captureScreen(page, "home-cities");
});

test("home without location", async ({ page }) => {
  await openApp(page, "/");

  await expect(page.getByRole("button", { name: /^Le Rocher/ })).toBeVisible();
  await captureScreen(page, "home-no-location");
});

test("home with a visit in progress", async ({ page }) => {
  await openApp(page, "/", AT_THE_PALACE);
  await page.getByRole("button", { name: "Start Le Rocher" }).click();
  await waitForStory(page, "The Prince’s Palace");
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(page.getByText("Visit in progress")).toBeVisible();
  await captureScreen(page, "home-visit");
});

test("home during a trip and a drive", async ({ page }) => {
  await openApp(page, "/drive", LOCATION_GRANTED);
  await createTrip(page, [await fetchAreaStop("monte-carlo")], { startDate: dayjs().format("YYYY-MM-DD") });
  await startDrive(page);
  await page.getByRole("tab", { name: "Home" }).click();

  await expect(page.getByText("Drive in progress")).toBeVisible();
  await captureScreen(page, "home-drive");
});

test("home with an empty catalog", async ({ page }) => {
  await overrideResponse(page, "/areas", { areas: [] });
  await overrideResponse(page, "/cities", { cities: [] });
  await openApp(page, "/", LOCATION_GRANTED);

  await expect(page.getByRole("heading", { name: "No places here yet" })).toBeVisible();
  await captureScreen(page, "home-empty");
});

test("home loading", async ({ page }) => {
  await stallRequests(page, "/areas");
  await stallRequests(page, "/cities");
  await openApp(page, "/", LOCATION_GRANTED);

  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(2);
  await captureScreen(page, "home-loading");
});

test("home after an error, with location blocked", async ({ page }) => {
  await failRequests(page, "/areas");
  await openApp(page, "/", { foregroundPermission: "blocked" });

  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "home-error");
});

test("home offline", async ({ page }) => {
  await openApp(page, "/", { network: "offline" });

  await expect(page.getByRole("heading", { name: "You’re offline" })).toBeVisible();
  await captureScreen(page, "home-offline");
});

test("home and search offline with downloads", async ({ page }) => {
  await openApp(page, "/", LOCATION_GRANTED);
  await downloadArea(page, "le-rocher");
  await downloadArea(page, "oceanographic-museum");
  await updateSimulation(page, { network: "offline" });

  await expect(page.getByText("Your downloads still work")).toBeVisible();
  await captureScreen(page, "home-downloads");

  await page.getByRole("button", { name: /^Search/ }).click();
  await page.getByRole("searchbox").fill("ocean");
  await expect(page.getByRole("heading", { name: "Places and museums" })).toBeVisible();
  await captureScreen(page, "search-offline");
});

test("home with long names", async ({ page }) => {
  const { areas } = await fetchFromApi("/areas");
  const longNames = {
    name: "The National Museum of Natural History and its Botanical Gardens",
    cityName: "San Cristóbal de las Casas",
    center: AT_THE_PALACE.position,
    bounds: { swLat: 0, swLng: 0, neLat: 0, neLng: 0 },
  };
  await overrideResponse(page, "/areas", { areas: areas.map((area: object) => ({ ...area, ...longNames })) });
  await openApp(page, "/", LOCATION_GRANTED);

  await expect(page.getByRole("button", { name: /^The National Museum/ })).toHaveCount(3);
  await captureScreen(page, "home-long-text");
});
