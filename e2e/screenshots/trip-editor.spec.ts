import { expect, test, type Page } from "@playwright/test";
import { failRequests, stallRequests } from "../support/api-overrides";
import { openApp, pressSheetButton, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { scrollToElement } from "../support/scroll";
import { CAP_MARTIN, createTrip, EZE, fetchAreaStop, getStopNames, openNewTrip, runStopAction } from "../support/trips";

async function openRivieraTrip(page: Page) {
  await openNewTrip(page, [
    { ...(await fetchAreaStop("le-rocher")), plannedTime: "09:00" },
    { ...CAP_MARTIN, kind: "food", name: "Lunch at Cap Martin", plannedTime: "12:30", note: "Table by the water" },
    { ...EZE, kind: "hotel", name: "Hotel in Èze", plannedTime: "12:35" },
  ]);
  await expect(page.getByText("Can’t get here before")).toBeVisible();
}

test("trip editor", async ({ page }) => {
  await openRivieraTrip(page);
  await captureScreen(page, "trip-editor");

  await scrollToElement(page.getByTestId("leg").last());
  await captureScreen(page, "trip-editor-warning");

  await page.getByRole("radio", { name: "Day 2" }).click();
  await captureScreen(page, "trip-editor-empty-day");
});

test("a day that starts from the previous day's last stop, on a 12-hour clock", async ({ page }) => {
  await openApp(page, "/trips");
  await page.evaluate(async () => {
    const { adapters } = await window.waytale.servicesPromise;
    adapters.appInfo.uses24HourClock = () => false;
  });
  await createTrip(page, [
    { ...EZE, kind: "hotel", name: "Hotel in Èze" },
    { ...(await fetchAreaStop("le-rocher")), dayIndex: 1, order: 0, plannedTime: "11:55" },
    { ...CAP_MARTIN, dayIndex: 1, order: 1, plannedTime: "12:00" },
  ]);
  await page.getByRole("button", { name: "Spring drive" }).click();
  await page.getByRole("radio", { name: "Day 2" }).click();
  await expect(page.getByText(/Can’t get here before 12:\d\d\sPM/)).toBeVisible();
  await captureScreen(page, "trip-editor-second-day");

  await page.getByRole("button", { name: "Map", exact: true }).click();
  await captureScreen(page, "trip-map-second-day");
});

test("trip editor with scenery playing", async ({ page }) => {
  await openRivieraTrip(page);
  await page.getByRole("button", { name: "Play Welcome to Monte Carlo" }).click();
  await expect(page.getByText(/\d:\d\d\sleft/).filter({ visible: true })).toBeVisible();
  await scrollToElement(page.getByTestId("leg").first());

  await captureScreen(page, "trip-editor-playing");
});

test("stop editor after its trip is deleted", async ({ page }) => {
  const tripId = await openNewTrip(page, [EZE]);
  await getStopNames(page).first().click();
  await page.getByLabel("Note").fill("Park below the old village");
  await page.evaluate(async (id) => (await window.waytale.servicesPromise).trips.deleteTrip(id), tripId);

  await captureScreen(page, "stop-editor-deleted");
});

test("stop editor", async ({ page }) => {
  await openRivieraTrip(page);
  await getStopNames(page).first().click();
  await captureScreen(page, "stop-editor");

  await pressSheetButton(page, "Another day");
  await captureScreen(page, "stop-move");
});

test("add a stop", async ({ page }) => {
  await openRivieraTrip(page);
  await page.getByRole("button", { name: "Add stop" }).click();
  await captureScreen(page, "stop-search");

  await page.getByRole("searchbox").fill("Aunt May’s house");
  await expect(page.getByRole("heading", { name: /^(No|Nothing) / })).toBeVisible();
  await captureScreen(page, "stop-search-empty");

  await page.getByRole("searchbox").clear();
  await page.getByRole("button", { name: "Choose on the map" }).click();
  await page.getByTestId("map").click({ position: { x: 120, y: 110 } });
  await captureScreen(page, "stop-on-map");
});

test("trip options", async ({ page }) => {
  await openRivieraTrip(page);
  await page.getByRole("button", { name: "Trip options" }).click();
  await captureScreen(page, "trip-options");

  await pressSheetButton(page, "Delete trip");
  await captureScreen(page, "trip-delete");
});

test("shortening a trip", async ({ page }) => {
  await openNewTrip(page, [{ ...EZE, dayIndex: 1 }]);
  await page.getByRole("button", { name: "Edit name and dates" }).click();
  await pressSheetButton(page, "One day fewer");
  await pressSheetButton(page, "Save");

  await captureScreen(page, "trip-shorten");
});

test("legs loading", async ({ page }) => {
  await stallRequests(page, "/route");
  await openNewTrip(page, [EZE, CAP_MARTIN]);

  await captureScreen(page, "trip-editor-loading");
});

test("leg error", async ({ page }) => {
  await failRequests(page, "/route");
  await openNewTrip(page, [EZE, CAP_MARTIN]);

  await expect(page.getByText("No drive time right now")).toBeVisible();
  await captureScreen(page, "trip-editor-error");
});

test("trip editor offline", async ({ page }) => {
  await openRivieraTrip(page);
  await updateSimulation(page, { network: "offline" });
  await runStopAction(page, "Lunch at Cap Martin", "Delete stop");

  await captureScreen(page, "trip-editor-offline");

  await page.getByRole("button", { name: "Add stop" }).click();
  await captureScreen(page, "stop-search-offline");
});

test("trip editor with long text and a leg outside coverage", async ({ page }) => {
  const name = "The little car park behind the perfume factory, below the old village";
  const note = "Arrive before nine or it will be full. The machine only takes coins, and Uncle Joe has the tickets.";
  const stops = [
    { ...EZE, name, note, plannedTime: "08:45" },
    { kind: "city", name: "Turin", lat: 45.07, lng: 7.69 },
  ];
  await openNewTrip(page, stops, { name: "Grandma’s eightieth birthday on the coast with the cousins", days: 30 });

  await expect(page.getByText("in a straight line")).toBeVisible();
  await captureScreen(page, "trip-editor-long-text");
});

test("day map", async ({ page }) => {
  await openRivieraTrip(page);
  await page.getByRole("button", { name: "Map", exact: true }).click();
  await captureScreen(page, "trip-map");

  await page.getByRole("radio", { name: "Day 2" }).click();
  await captureScreen(page, "trip-map-empty");
});
