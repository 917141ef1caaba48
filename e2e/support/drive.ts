import { expect, type Page } from "@playwright/test";
import { seekToLastSecond } from "./playback";

export const SPEED_60_KMH_MPS = 60 / 3.6;
export const EZE_ANCHOR = { lat: 43.7283, lng: 7.3617 };
export const EZE_TITLE = "Èze, the eagle’s nest";
export const DRIVING_PAST_EZE = { position: EZE_ANCHOR, speedMps: SPEED_60_KMH_MPS, headingDeg: 90 };

export async function startDrive(page: Page) {
  await page.getByRole("button", { name: "Start drive" }).click();
}

export async function expectStoryPlaying(page: Page, title: string) {
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await expect(page.getByText(/^Playing · /)).toBeVisible();
}

/** Seeks to the last second of the current story, and lets its audio end. */
export async function finishStory(page: Page, title: string) {
  await expectStoryPlaying(page, title);
  await seekToLastSecond(page);
  await expect(page.getByRole("button", { name: `Replay ${title}` })).toBeVisible();
}

export async function setDestination(page: Page, destination: { name: string; lat: number; lng: number }) {
  await page.evaluate(async (value) => (await window.waytale.servicesPromise).drive.setDestination(value), destination);
}
