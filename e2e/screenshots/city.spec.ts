import { expect, test } from "@playwright/test";
import { failRequests, overrideResponse, stallRequests } from "../support/api-overrides";
import { openApp, updateSimulation } from "../support/app";
import { captureScreen, preloadChineseContent } from "../support/capture-screen";

const FREE_VIDEO_PATH = "/videos/city.new-york.new-york-film";
const LOCKED_VIDEO_PATH = "/videos/city.beijing.beijing-film";
const VIDEO_FILES = "**/*.mp4";

test("city", async ({ page }) => {
  await openApp(page, "/cities/beijing");

  await expect(page.getByRole("heading", { name: "Listen" })).toBeVisible();
  await captureScreen(page, "city");

  await page.getByRole("button", { name: /^Temple of Heaven/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "city-areas");
});

test("city offline", async ({ page }) => {
  await openApp(page, "/cities/monaco");
  await expect(page.getByRole("heading", { name: "Listen" })).toBeVisible();
  await preloadChineseContent(page);
  await updateSimulation(page, { network: "offline" });

  await captureScreen(page, "city-offline");
});

test("city loading", async ({ page }) => {
  await stallRequests(page, "/cities/beijing");
  await openApp(page, "/cities/beijing");

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "city-loading");
});

test("city error", async ({ page }) => {
  await failRequests(page, "/cities/beijing");
  await openApp(page, "/cities/beijing");

  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "city-error");
});

test("city without content", async ({ page }) => {
  await overrideResponse(page, "/cities/new-york", { guides: [], videos: [], areas: [], areaCount: 0 });
  await openApp(page, "/cities/new-york");

  await expect(page.getByRole("heading", { name: "No guides here yet" })).toBeVisible();
  await captureScreen(page, "city-empty");
});

test("video", async ({ page }) => {
  await openApp(page, FREE_VIDEO_PATH);

  await page.waitForFunction(() => (document.querySelector("video")?.currentTime ?? 0) > 1);
  await captureScreen(page, "video");
});

test("video loading", async ({ page }) => {
  await page.route(VIDEO_FILES, () => undefined);
  await openApp(page, FREE_VIDEO_PATH);

  await expect(page.getByRole("heading", { name: /^New York/ })).toBeVisible();
  await captureScreen(page, "video-loading");
});

test("video error", async ({ page }) => {
  await page.route(VIDEO_FILES, (route) => route.abort());
  await openApp(page, FREE_VIDEO_PATH);

  await expect(page.getByRole("heading", { name: "This video won’t play" })).toBeVisible();
  await captureScreen(page, "video-error");
});

test("video offline", async ({ page }) => {
  await openApp(page, FREE_VIDEO_PATH, { network: "offline" });

  await expect(page.getByRole("heading", { name: "Needs connection" })).toBeVisible();
  await captureScreen(page, "video-offline");
});

test("video locked", async ({ page }) => {
  await openApp(page, LOCKED_VIDEO_PATH);

  await expect(page.getByRole("heading", { name: "This video is locked" })).toBeVisible();
  await captureScreen(page, "video-locked");
});
