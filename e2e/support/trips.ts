import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { fetchFromApi, openApp, pressSheetButton } from "./app";

export const EZE = { kind: "custom", name: "Èze village", lat: 43.7298, lng: 7.3616 };
export const CAP_MARTIN = { kind: "custom", name: "Cap Martin", lat: 43.7514, lng: 7.4873 };

export async function fetchAreaStop(areaId: string) {
  const { name, center, coverUrl, thumbnailUrl } = await fetchFromApi(`/areas/${areaId}`);
  return { kind: "area", refId: areaId, name, ...center, imageUrl: coverUrl, thumbnailUrl };
}

/** Creates a trip through the services, on any screen. `stops` are those of its first day. */
export async function createTrip(page: Page, stops: object[], details: object = {}): Promise<string> {
  const defaults = { dayIndex: 0, refId: null, plannedTime: null, note: "", imageUrl: null, thumbnailUrl: null };
  const input = {
    details: { name: "Spring drive", startDate: "2032-04-10", days: 2, ...details },
    stops: stops.map((stop, order) => ({ ...defaults, id: randomUUID(), order, ...stop })),
  };
  return page.evaluate(async (tripInput) => {
    const { trips } = await window.waytale.servicesPromise;
    const { id } = await trips.createTrip(tripInput.details);
    await trips.editTrip(id, (trip) => ({ ...trip, stops: tripInput.stops }));
    return id;
  }, input);
}

/** Opens a fresh install in the editor of a new trip. */
export async function openNewTrip(page: Page, stops: object[], details: { name?: string; days?: number } = {}) {
  await openApp(page, "/trips");
  const tripId = await createTrip(page, stops, details);
  await page.getByRole("button", { name: details.name ?? "Spring drive" }).click();
  return tripId;
}

export async function renameTrip(page: Page, tripId: string, name: string) {
  await page.evaluate(
    async (input) => {
      const { trips } = await window.waytale.servicesPromise;
      await trips.editTrip(input.tripId, (trip) => ({ ...trip, name: input.name }));
    },
    { tripId, name },
  );
}

export function getStopNames(page: Page) {
  return page.getByTestId("stop-name");
}

export async function runStopAction(page: Page, stopName: string, actionName: string) {
  await getStopNames(page).getByText(stopName).click();
  await pressSheetButton(page, actionName);
  await expect(page.getByRole("dialog", { name: "Edit stop" })).toBeHidden();
}

/** Drags a stop over another, and leaves the mouse button down. */
export async function startDrag(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId("drag-handle");
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId("leg").first()).toHaveCSS("opacity", "0");
  await page.mouse.move(target.x + target.width / 2, target.y + 10, { steps: 12 });
}
