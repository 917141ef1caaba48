import { expect, type Page } from "@playwright/test";
import { updateSimulation } from "./app";
import { API_URL } from "./environment";

/** Starts the download through the services, on any screen. */
export async function startDownload(page: Page, areaId: string) {
  await page.evaluate(async (id) => {
    const { catalog, downloads } = await window.waytale.servicesPromise;
    await downloads.startDownload(await catalog.getArea(id, "en"));
  }, areaId);
}

export async function downloadArea(page: Page, areaId: string) {
  await startDownload(page, areaId);
  const services = await page.evaluateHandle(() => window.waytale.servicesPromise);
  await expect
    .poll(() => services.evaluate(({ downloads }, id) => downloads.findDownload(id).status, areaId))
    .toBe("done");
}

/** Also blocks the API and disables the browser's cache, so that no image can come from either. */
export async function enableAirplaneMode(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
  await updateSimulation(page, { network: "offline" });
}
