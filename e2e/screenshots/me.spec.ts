import { expect, test } from "@playwright/test";
import { buyPlan, createEmailAddress, expireSession, signIn } from "../support/account";
import { fetchFromApi, openApp, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { downloadArea } from "../support/downloads";
import { API_URL } from "../support/environment";
import { scrollToElement } from "../support/scroll";
import { createTrip } from "../support/trips";

const HOUR_MS = 3_600_000;

test("guest", async ({ page }) => {
  await openApp(page, "/me");

  await expect(page.getByText("Keep your trips safe")).toBeVisible();
  await captureScreen(page, "me-guest");
});

test("signed-in member with a download", async ({ page }) => {
  await openApp(page, "/me");
  await signIn(page);
  await buyPlan(page, "pass-7-day");
  await downloadArea(page, "le-rocher");

  await expect(page.getByText("Signed in")).toBeVisible();
  await captureScreen(page, "me-signed-in");
});

test("long address", async ({ page }) => {
  await openApp(page, "/me");
  await signIn(page, `maximiliana.fernandez.de.cordoba.${createEmailAddress()}`);

  await expect(page.getByText("Signed in")).toBeVisible();
  await captureScreen(page, "me-long-text");
});

test("expired session", async ({ page }) => {
  await openApp(page, "/me");
  await signIn(page);
  await expireSession(page);

  await expect(page.getByText("Please sign in again")).toBeVisible();
  await captureScreen(page, "me-session-expired");
});

test("settings", async ({ page }) => {
  await openApp(page, "/me");
  await signIn(page);
  await scrollToElement(page.getByRole("button", { name: "Narration language" }));

  await captureScreen(page, "me-settings");
});

for (const [rowTitle, captureName] of [
  ["Auto-play distance", "me-radius"],
  ["Narration language", "me-language"],
  ["Sign out", "me-sign-out"],
  ["Delete account", "me-delete-account"],
]) {
  test(`sheet: ${rowTitle}`, async ({ page }) => {
    await openApp(page, "/me");
    await signIn(page);
    await page.getByRole("button", { name: rowTitle }).click();

    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, captureName);
  });
}

test("sign-out with unsynced changes", async ({ page }) => {
  await openApp(page, "/me");
  await signIn(page);
  await updateSimulation(page, { network: "offline" });
  await createTrip(page, []);
  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("button", { name: "Sign out anyway" })).toBeVisible();
  await captureScreen(page, "me-sign-out-unsynced");
});

test("account deletion offline", async ({ page }) => {
  await openApp(page, "/me");
  await signIn(page);
  await updateSimulation(page, { network: "offline" });
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "me-delete-account-offline");
});

test("history", async ({ page }) => {
  const area = await fetchFromApi("/areas/le-rocher");
  const entries = area.spots.slice(0, 6).map((spot, index) => {
    const { durationSec, isFree, language } = area.tracks.find((track) => track.id === spot.audioId);
    const playedAt = new Date(Date.now() - Math.floor(index / 2) * 24 * HOUR_MS - index * 1000).toISOString();
    const track = { trackId: spot.audioId, title: spot.name, durationSec, isFree, language };
    const images = { imageUrl: spot.imageUrl, thumbnailUrl: spot.thumbnailUrl };
    const play = { id: spot.id, positionSec: index === 0 ? 20 : durationSec, playedAt, updatedAt: playedAt };
    return { ...track, ...images, ...play, areaId: area.id, subtitle: area.name, heardInVisitId: null };
  });
  await page.route(`${API_URL}/history`, (route) =>
    route.fulfill({ json: { entries, nextCursor: "1", hasMore: false } }),
  );
  await openApp(page, "/history");
  await signIn(page);

  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await captureScreen(page, "history");
});

test("empty history", async ({ page }) => {
  await openApp(page, "/history");

  await expect(page.getByRole("heading", { name: "No stories yet" })).toBeVisible();
  await captureScreen(page, "history-empty");
});

// History is read from SQLite, so no API response can select the next two states.
test("history loading", async ({ page }) => {
  await openApp(page, "/me");
  await page.evaluate(async () => {
    const { history } = await window.waytale.servicesPromise;
    history.listEntries = () => new Promise(() => undefined);
  });
  await page.getByRole("button", { name: "Listening history" }).click();

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "history-loading");
});

test("history error", async ({ page }) => {
  await openApp(page, "/me");
  await page.evaluate(async () => {
    const { history } = await window.waytale.servicesPromise;
    history.listEntries = () => Promise.reject(new Error("Simulated failure"));
  });
  await page.getByRole("button", { name: "Listening history" }).click();

  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "history-error");
});

test("about", async ({ page }) => {
  await openApp(page, "/about");

  await expect(page.getByRole("heading", { name: "Credits" })).toBeVisible();
  await captureScreen(page, "about");
});
