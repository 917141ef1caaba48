import type { Page } from "@playwright/test";
import type { SimulationState } from "../../dev/simulation/simulation";
import { API_URL } from "./environment";

export const LOCATION_GRANTED = { foregroundPermission: "granted", backgroundPermission: "granted" } as const;

/** Opens a fresh install at the link `path`. A later `page.reload()` or `page.goto()` is a cold start. */
export async function openApp(page: Page, path: string, initialState: Partial<SimulationState> = {}) {
  await page.addInitScript(
    ({ apiUrl, simulation }) => {
      if (localStorage.getItem("apiUrl") !== null) return;
      localStorage.setItem("apiUrl", apiUrl);
      localStorage.setItem("simulation", simulation);
    },
    { apiUrl: API_URL, simulation: JSON.stringify(initialState) },
  );
  await page.goto(path);
  await page.evaluate(() => window.waytale.servicesPromise.then(() => undefined));
}

export async function updateSimulation(page: Page, changes: Partial<SimulationState>) {
  await page.evaluate((state) => window.waytale.simulation.updateState(state), changes);
}

export async function fetchFromApi(path: string) {
  const response = await fetch(API_URL + path);
  return response.json();
}

/** Screens under the current one stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function pressSheetButton(page: Page, name: string) {
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}
