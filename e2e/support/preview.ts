import { expect, type Page } from "@playwright/test";
import { API_URL } from "./environment";
import { seekToLastSecond } from "./playback";

/** Opens a fresh install in a window that is wide enough for the phone frame and the simulation panel. */
export async function openPreview(page: Page) {
  await page.setViewportSize({ width: 1366, height: 900 });
  await page.addInitScript((apiUrl) => localStorage.setItem("apiUrl", apiUrl), API_URL);
  await page.goto("/");
}

/** The panel lists a narration once its audio position has advanced. */
export function getPlayedTitles(page: Page) {
  return page.getByRole("list", { name: "Played so far" }).getByRole("listitem");
}

/** Waits until `title` plays, then seeks to its last second so that it ends by itself. */
export async function finishNarration(page: Page, title: string) {
  await expect(getPlayedTitles(page).last()).toHaveText(title);
  await seekToLastSecond(page.frame("app"));
}
