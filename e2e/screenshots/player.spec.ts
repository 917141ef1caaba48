import { expect, test, type Page } from "@playwright/test";
import type { Area } from "../../src/api/types";
import { toSpotTrack } from "../../src/services/playback/playable-tracks";
import { fetchFromApi, openApp } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { LE_ROCHER, openGuideMap } from "../support/guide-map";

const PLAYBACK_URL = "**/tracks/*/playback*";
const PALACE_INDEX = 1;
const LOCKED_SPOT_INDEX = 3;
const FIRST_CUE = /^Look along the front of the palace/;

/** Triggers spots of Le Rocher as a walk does. */
async function triggerSpots(page: Page, spotCount = 1, firstIndex = PALACE_INDEX) {
  const area: Area = await fetchFromApi("/areas/le-rocher");
  const playables = area.spots.slice(firstIndex, firstIndex + spotCount).map((spot) => toSpotTrack(area, spot));
  await page.evaluate(async (items) => {
    const { playback } = await window.waytale.servicesPromise;
    for (const item of items) playback.enqueueItem({ ...item, trigger: "proximity" });
  }, playables);
}

test("player", async ({ page }) => {
  await openApp(page, "/");
  await triggerSpots(page, 2);
  await expect(page.getByText(/left · Le Rocher/)).toBeVisible();
  await captureScreen(page, "player-mini");

  await page.getByRole("button", { name: /^Open the player/ }).click();
  await page.getByRole("button", { name: /^You are seeing a fortress/ }).click();
  await captureScreen(page, "player");
});

test("player panels", async ({ page }) => {
  await openApp(page, "/player");
  await triggerSpots(page, 2);
  await expect(page.getByText(FIRST_CUE)).toBeVisible();
  await page.getByRole("button", { name: /^Pause/ }).click();

  await page.getByRole("button", { name: "Hide the picture" }).click();
  await captureScreen(page, "player-expanded");

  await page.getByRole("button", { name: "Show the picture" }).click();
  await page.getByRole("tab", { name: /^Up next/ }).click();
  await captureScreen(page, "player-queue");

  await page.getByRole("button", { name: /^Remove/ }).click();
  await captureScreen(page, "player-queue-empty");

  await page.getByRole("button", { name: /^Speed/ }).click();
  await captureScreen(page, "player-speed");
});

test("player loading", async ({ page }) => {
  // A paused clock keeps the request and the stall deadline from timing out.
  await page.clock.install();
  await page.route(PLAYBACK_URL, () => undefined);
  await openApp(page, "/player");
  await expect(page.getByRole("heading", { name: "Nothing is playing" })).toBeVisible();
  // `pauseAt` throws for a time that has passed by the time the page receives it.
  await page.clock.pauseAt(Date.now() + 60_000);
  await triggerSpots(page);

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "player-loading");
});

test("player offline", async ({ page }) => {
  await openApp(page, "/player", { network: "offline" });
  await triggerSpots(page);

  await expect(page.getByText(/^This story needs a connection/)).toBeVisible();
  await captureScreen(page, "player-offline");
});

test("player failed", async ({ page }) => {
  await page.route(PLAYBACK_URL, (route) => route.fulfill({ status: 404, json: { code: "not_found", message: "" } }));
  await openApp(page, "/player");
  await triggerSpots(page);
  await expect(page.getByText("We couldn’t play this story.")).toBeVisible();
  await captureScreen(page, "player-failed");

  await page.getByRole("button", { name: "Hide the player" }).click();
  await captureScreen(page, "player-mini-failed");
});

test("player locked", async ({ page }) => {
  await openApp(page, "/player");
  await triggerSpots(page, 1, LOCKED_SPOT_INDEX);

  await expect(page.getByText(/^This story is locked/)).toBeVisible();
  await captureScreen(page, "player-locked");
});

test("player long text", async ({ page }) => {
  await page.route(PLAYBACK_URL, async (route) => {
    const playback = await (await route.fetch()).json();
    const title = "The State Apartments and the Gallery of Hercules in the Prince’s Palace";
    const credit = "Written with the Department of Cultural Heritage and the Friends of the Old Town of Monaco";
    await route.fulfill({ json: { ...playback, cues: [], track: { ...playback.track, title, credit } } });
  });
  await openApp(page, "/player");
  await triggerSpots(page);

  await expect(page.getByRole("button", { name: /^Pause The State/ })).toHaveAttribute("aria-busy", "false");
  await captureScreen(page, "player-long-text");
});

test("player idle", async ({ page }) => {
  await openApp(page, "/player");
  await triggerSpots(page);
  await page.getByRole("button", { name: "Skip" }).click();

  await expect(page.getByRole("heading", { name: "Nothing is playing" })).toBeVisible();
  await captureScreen(page, "player-idle");
});

test("player between stories", async ({ page }) => {
  await openGuideMap(page, { position: LE_ROCHER.palace });
  await page.getByRole("button", { name: /^Open the player/ }).click();
  await page.getByRole("button", { name: "Skip" }).click();

  await expect(page.getByRole("heading", { name: "Between stories" })).toBeVisible();
  await captureScreen(page, "player-waiting");
});
