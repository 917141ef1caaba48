import { expect, test, type Page } from "@playwright/test";
import { failRequests, stallRequests } from "../support/api-overrides";
import { updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import {
  CAP_MARTIN,
  EZE,
  fetchAreaStop,
  getStopNames,
  openNewTrip,
  pressSheetButton,
  runStopAction,
} from "../support/trips";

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

  await page.getByRole("button", { name: "Download for this trip" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "trip-editor-warning");

  await page.getByRole("radio", { name: "Day 2" }).click();
  await captureScreen(page, "trip-editor-empty-day");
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
