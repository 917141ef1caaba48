import { expect, test, type Page } from "@playwright/test";
import { buyPlan } from "../support/account";
import { failRequests, overrideResponse } from "../support/api-overrides";
import { LOCATION_GRANTED, openApp } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { downloadArea, enableAirplaneMode, startDownload } from "../support/downloads";
import { getMapPins, LE_ROCHER } from "../support/guide-map";

const NEWER_AREA = { updatedAt: "2099-01-01T00:00:00.000Z" };
const LONG_NAME = "The Imperial Palaces and Gardens of the Ming and Qing Dynasties";

/** Makes the next range deliver half of its bytes at once, and the rest too slowly to finish. */
async function slowDownNextRange(page: Page) {
  await page.evaluate(() => {
    const originalFetch = window.fetch;
    window.fetch = async (request, options) => {
      const response = await originalFetch(request, options);
      if (response.status !== 206) return response;
      window.fetch = originalFetch;

      const bytes = new Uint8Array(await response.arrayBuffer());
      let offset = Math.floor(bytes.length / 2);
      const body = new ReadableStream({
        start: (controller) => controller.enqueue(bytes.slice(0, offset)),
        async pull(controller) {
          await new Promise((resolve) => setTimeout(resolve, 100));
          options.signal.throwIfAborted();
          controller.enqueue(bytes.slice(offset, offset + 1));
          offset += 1;
        },
      });
      return new Response(body, response);
    };
  });
}

async function openSheet(page: Page, status: string) {
  await page.getByRole("button", { name: `Offline guide: ${status}` }).click();
  await expect(page.getByRole("dialog", { name: "Offline guide" })).toBeVisible();
}

test("download in progress, paused and waiting for a connection", async ({ page }) => {
  await openApp(page, "/areas/le-rocher");
  await slowDownNextRange(page);
  await startDownload(page, "le-rocher");
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible();
  await captureScreen(page, "download-button-progress");

  await openSheet(page, "Downloading");
  await captureScreen(page, "download-progress");

  await page.getByRole("button", { name: "Pause", exact: true }).click();
  await captureScreen(page, "download-paused");

  await enableAirplaneMode(page);
  await page.getByRole("button", { name: "Resume" }).click();
  await expect(page.getByText("Waiting for a connection")).toBeVisible();
  await captureScreen(page, "download-waiting");
});

test("download of the free part, and the rest after a purchase", async ({ page }) => {
  await openApp(page, "/areas/le-rocher");
  await downloadArea(page, "le-rocher");
  await captureScreen(page, "download-button-done");

  await openSheet(page, "Downloaded");
  await captureScreen(page, "download-done");

  await buyPlan(page, "area-unlock", "le-rocher");
  await expect(page.getByRole("button", { name: "Download the rest" })).toBeVisible();
  await captureScreen(page, "download-rest");
});

test("download refused for lack of space", async ({ page }) => {
  await openApp(page, "/areas/le-rocher", { freeSpaceMb: 15 });

  await page.getByRole("button", { name: "Download for offline" }).click();

  await expect(page.getByText("There isn’t enough space on your phone")).toBeVisible();
  await captureScreen(page, "download-no-space");
});

test("stale download and failed update", async ({ page }) => {
  await overrideResponse(page, "/areas/le-rocher", NEWER_AREA);
  await openApp(page, "/areas/le-rocher");
  await startDownload(page, "le-rocher");
  await openSheet(page, "Update available");
  await captureScreen(page, "download-stale");

  await failRequests(page, "/areas/le-rocher/package/manifest");
  await page.getByRole("button", { name: "Update", exact: true }).click();
  await expect(page.getByText("The version you downloaded earlier still works")).toBeVisible();
  await captureScreen(page, "download-update-failed");
});

test("downloads list", async ({ page }) => {
  await overrideResponse(page, "/areas/le-rocher", NEWER_AREA);
  await overrideResponse(page, "/areas/forbidden-city", { name: LONG_NAME, freePackageBytes: 900_000_000 });
  await openApp(page, "/me", { freeSpaceMb: 800 });
  await downloadArea(page, "le-rocher");
  await page.evaluate(async () => (await window.waytale.servicesPromise).catalog.getArea("le-rocher", "en"));
  await downloadArea(page, "central-park");
  await slowDownNextRange(page);
  await startDownload(page, "temple-of-heaven");
  await startDownload(page, "monte-carlo");
  await startDownload(page, "forbidden-city");
  await expect(page.getByText("Next in line")).toBeVisible();
  await page.getByRole("heading", { name: "Downloads" }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "downloads-list");

  await page.getByRole("button", { name: "Delete the download of Central Park" }).click();
  await captureScreen(page, "downloads-delete");
});

test("cold start in airplane mode", async ({ page }) => {
  await openApp(page, "/", { ...LOCATION_GRANTED, position: LE_ROCHER.palaceSquare });
  await downloadArea(page, "le-rocher");
  await downloadArea(page, "oceanographic-museum");
  await enableAirplaneMode(page);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Your downloads" })).toBeVisible();
  await captureScreen(page, "offline-home");

  await page.goto("/search");
  await page.getByRole("searchbox").fill("ocean");
  await expect(page.getByRole("button", { name: "Le Rocher" })).toBeHidden();
  await expect(page.getByRole("button", { name: "Oceanographic Museum" })).toBeVisible();
  await captureScreen(page, "offline-search");

  await page.goto("/areas/le-rocher/map");
  await expect(getMapPins(page, "The Prince’s Palace")).toBeVisible();
  await captureScreen(page, "offline-guide-map");
});
