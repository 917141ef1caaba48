import { expect, test, type Page } from "@playwright/test";
import dayjs from "dayjs";
import { failRequests, stallRequests } from "../support/api-overrides";
import { LOCATION_GRANTED, openApp, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import {
  DRIVING_PAST_EZE,
  expectStoryPlaying,
  EZE_ANCHOR,
  EZE_TITLE,
  finishStory,
  setDestination,
  startDrive,
} from "../support/drive";
import { createTrip, fetchAreaStop } from "../support/trips";

const PARKED_AT_EZE = { ...LOCATION_GRANTED, position: EZE_ANCHOR };
const CORNICHES_ANCHOR = { lat: 43.7314, lng: 7.3785 };
const LOCKED_STORY_ANCHOR = { lat: 43.7398, lng: 7.4253 };
const DUBLIN = { lat: 53.35, lng: -6.26 };

async function captureAtText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test("drive setup", async ({ page }) => {
  await openApp(page, "/drive", LOCATION_GRANTED);
  await captureAtText(page, "9 stories nearby", "drive-setup");

  await page.getByRole("button", { name: /^Add a destination/ }).click();
  await captureAtText(page, "Choose on the map", "drive-destination");

  await page.getByRole("searchbox").fill("Monte");
  await expect(page.getByRole("button", { name: "Le Rocher" })).toBeHidden();
  await captureAtText(page, /^Monte.Carlo/, "drive-destination-results");

  await page.getByRole("searchbox").clear();
  await page.getByRole("button", { name: "Choose on the map" }).click();
  await page.getByTestId("map").click({ position: { x: 240, y: 120 } });
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
  await captureAtText(page, "Tap again to move the pin", "drive-destination-map");
});

test("drive from start to summary", async ({ page }) => {
  await openApp(page, "/drive", PARKED_AT_EZE);
  await page.getByRole("button", { name: /^Add a destination/ }).click();
  await page.getByRole("searchbox").fill("Monte");
  await page.getByRole("button", { name: /^Monte.Carlo/ }).click();
  await captureAtText(page, /stories on the way/, "drive-setup-destination");

  await startDrive(page);
  await captureAtText(page, "Ready when you are", "drive-parked");

  await expect(page.getByText(EZE_TITLE)).toBeVisible();
  await updateSimulation(page, DRIVING_PAST_EZE);
  await expectStoryPlaying(page, EZE_TITLE);
  await captureScreen(page, "drive-playing");

  await page.getByRole("button", { name: `Pause ${EZE_TITLE}` }).click();
  await captureAtText(page, /^Paused · /, "drive-paused");

  await page.getByRole("button", { name: EZE_TITLE }).click();
  await finishStory(page, EZE_TITLE);
  await updateSimulation(page, { position: { ...CORNICHES_ANCHOR, lng: CORNICHES_ANCHOR.lng - 0.005 } });
  await captureAtText(page, "Next · 400 m ahead", "drive-cooldown");

  await updateSimulation(page, { position: LOCKED_STORY_ANCHOR });
  await captureAtText(page, /^1 locked story skipped/, "drive-locked");

  await page.getByRole("button", { name: "Stop", exact: true }).click();
  await captureAtText(page, "You heard 1 story", "drive-summary");
});

test("drive in the foreground only, to a long name", async ({ page }) => {
  await openApp(page, "/drive", { ...DRIVING_PAST_EZE, backgroundPermission: "will-deny" });
  await startDrive(page);
  await page.getByRole("button", { name: "Continue" }).click();
  await setDestination(page, { name: "The Oceanographic Museum and Aquarium of Monaco", ...LOCKED_STORY_ANCHOR });

  await expectStoryPlaying(page, EZE_TITLE);
  await captureScreen(page, "drive-foreground-only");
});

test("drive with location refused", async ({ page }) => {
  await openApp(page, "/drive", { foregroundPermission: "blocked" });
  await captureAtText(page, "Open Settings", "drive-setup-location-refused");

  await startDrive(page);
  await captureAtText(page, "Location isn’t allowed", "drive-location-refused");

  await page.getByRole("button", { name: "Stop", exact: true }).click();
  await captureAtText(page, "A quiet drive", "drive-summary-empty");
});

test("drive offline", async ({ page }) => {
  await openApp(page, "/drive", { ...PARKED_AT_EZE, network: "offline" });
  await captureAtText(page, "We couldn’t check for stories", "drive-setup-offline");

  await startDrive(page);
  await captureAtText(page, "No connection", "drive-offline");
});

test("drive with poor GPS", async ({ page }) => {
  await openApp(page, "/drive", { ...LOCATION_GRANTED, position: null });
  await startDrive(page);
  await captureAtText(page, "Finding your location", "drive-no-fix");

  await updateSimulation(page, { position: EZE_ANCHOR, accuracyM: 300 });
  await captureAtText(page, "Weak GPS signal", "drive-weak-gps");
});

test("drive with a failed story", async ({ page }) => {
  await page.route("**/media/**/*.m4a*", (route) => route.fulfill({ status: 404 }));
  await openApp(page, "/drive", { ...LOCATION_GRANTED, ...DRIVING_PAST_EZE });
  await startDrive(page);

  await captureAtText(page, /^We couldn’t play/, "drive-story-failed");
});

test("drive library error", async ({ page }) => {
  await failRequests(page, "/drive-stories");
  await openApp(page, "/drive/library/story", LOCATION_GRANTED);

  await captureAtText(page, "Something went wrong", "drive-library-error");
});

test("drive loading", async ({ page }) => {
  await stallRequests(page, "/drive-stories");
  await openApp(page, "/drive", PARKED_AT_EZE);

  await captureAtText(page, "Looking for stories…", "drive-setup-loading");
});

test("drive before its stories have loaded", async ({ page }) => {
  await failRequests(page, "/drive-stories");
  await openApp(page, "/drive", PARKED_AT_EZE);
  await startDrive(page);

  await captureAtText(page, /^Looking for stories$/, "drive-loading");
});

test("drive with only locked stories ahead", async ({ page }) => {
  await openApp(page, "/drive", { ...LOCATION_GRANTED, ...DRIVING_PAST_EZE, position: LOCKED_STORY_ANCHOR });
  await startDrive(page);

  await captureAtText(page, "No free stories ahead", "drive-no-free-stories");
});

test("drive toward its first story", async ({ page }) => {
  const position = { ...EZE_ANCHOR, lng: EZE_ANCHOR.lng - 0.06 };
  await openApp(page, "/drive", { ...LOCATION_GRANTED, ...DRIVING_PAST_EZE, position });
  await startDrive(page);

  await captureAtText(page, "Enjoy the road", "drive-approaching");
});

test("drive during a trip, far from any story", async ({ page }) => {
  await openApp(page, "/drive", { ...LOCATION_GRANTED, ...DRIVING_PAST_EZE, position: DUBLIN });
  await createTrip(page, [await fetchAreaStop("le-rocher")], { startDate: dayjs().format("YYYY-MM-DD") });
  await captureAtText(page, "No stories here yet", "drive-setup-no-stories");

  await startDrive(page);
  await captureAtText(page, "No stories ahead", "drive-no-stories");
});

test("drive library offline", async ({ page }) => {
  await openApp(page, "/drive/library/geography", { network: "offline" });

  await captureAtText(page, "Needs connection", "drive-library-offline");
});

test("drive library", async ({ page }) => {
  await openApp(page, "/drive/library/story", LOCATION_GRANTED);
  await page.getByRole("button", { name: `Play ${EZE_TITLE}` }).click();

  await expect(page.getByRole("button", { name: / · Playing$/ })).toBeVisible();
  await captureScreen(page, "drive-library");
});

test("drive library far from any story", async ({ page }) => {
  await openApp(page, "/drive/library/food", { ...LOCATION_GRANTED, position: DUBLIN });

  await expect(page.getByRole("button", { name: "Browse all regions" })).toBeVisible();
  await captureScreen(page, "drive-library-empty");
});
