import { expect, type Page } from "@playwright/test";
import type { SimulationState } from "../../dev/simulation/simulation";
import { LOCATION_GRANTED, openApp, updateSimulation } from "./app";

/** Positions in the sample area le-rocher. Its first three spots are free, and have a trigger radius of 30 m. */
export const LE_ROCHER = {
  gates: { lat: 43.731718, lng: 7.421256 },
  palace: { lat: 43.731169, lng: 7.420622 },
  cannonTerrace: { lat: 43.730567, lng: 7.420224 },
  nearLockedLookout: { lat: 43.73024, lng: 7.42045 },
  /** In range of no spot. */
  palaceSquare: { lat: 43.7312, lng: 7.42125 },
};

export const getGuidePanel = (page: Page) => page.getByTestId("guide-panel");
export const getMiniPlayer = (page: Page) => page.getByTestId("mini-player").filter({ visible: true });
export const getMapPins = (page: Page, name?: string) => page.getByTestId("map").getByRole("button", { name });

export async function openGuideMap(page: Page, state: Partial<SimulationState> = {}, path = "/areas/le-rocher/map") {
  await openApp(page, path, { ...LOCATION_GRANTED, position: LE_ROCHER.palaceSquare, ...state });
}

/** Moves the user, and waits until the app has received a fix there. */
export async function walkTo(page: Page, position: { lat: number; lng: number }) {
  await updateSimulation(page, { position });
  await page.evaluate(async () => {
    const { location } = await window.waytale.servicesPromise;
    await new Promise((resolve) => location.subscribeToFixes(resolve));
  });
}

/** Waits until the story's audio has advanced, which marks its pin as heard. */
export async function waitForStory(page: Page, title: string) {
  await expect(getMiniPlayer(page)).toContainText(title);
  await expect(getMapPins(page, `${title} · Heard`)).toBeAttached();
}
