import { expect, test, type Page } from "@playwright/test";
import dayjs from "dayjs";
import { createAccountClient, signIn } from "../support/account";
import { failRequests, stallRequests } from "../support/api-overrides";
import { openApp, pressSheetButton, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { scrollToElement } from "../support/scroll";
import { createTrip, EZE, fetchAreaStop, openNewTrip, renameTrip } from "../support/trips";

function getDateFromToday(dayOffset: number) {
  return dayjs().add(dayOffset, "day").format("YYYY-MM-DD");
}

async function createSampleTrips(page: Page) {
  const longName = "Grandma’s eightieth birthday in Beijing with all the cousins";
  await createTrip(page, [EZE, await fetchAreaStop("le-rocher")], { startDate: getDateFromToday(0) });
  await createTrip(page, [await fetchAreaStop("temple-of-heaven")], {
    name: longName,
    startDate: getDateFromToday(40),
    days: 9,
  });
  await createTrip(page, [await fetchAreaStop("central-park")], { name: "New York", startDate: getDateFromToday(-80) });
}

test("empty Trips and the new trip form", async ({ page }) => {
  await openApp(page, "/trips");
  await expect(page.getByRole("heading", { name: "Where to next?" })).toBeVisible();
  await captureScreen(page, "trips-empty");

  await page.getByRole("button", { name: "Create trip" }).click();
  await pressSheetButton(page, "Create trip");
  await captureScreen(page, "trip-form-invalid");

  await page.getByLabel("Trip name").fill("Spring drive");
  await pressSheetButton(page, "Close");
  await captureScreen(page, "trip-form-discard");
});

test("trip list", async ({ page }) => {
  await openApp(page, "/trips");
  await createSampleTrips(page);
  await captureScreen(page, "trips");

  await signIn(page);
  await expect(page.getByRole("button", { name: /New York.*Saved to your account/ })).toBeVisible();
  await scrollToElement(page.getByRole("heading", { name: "Past trips" }));
  await captureScreen(page, "trips-past");
});

test("trips loading", async ({ page }) => {
  await stallRequests(page, "/trips");
  await openApp(page, "/trips");
  await signIn(page);

  await captureScreen(page, "trips-loading");
});

test("trips sync error", async ({ page }) => {
  await failRequests(page, "/trips");
  await openApp(page, "/trips");
  await createTrip(page, []);
  await signIn(page);

  await expect(page.getByText("We couldn’t sync")).toBeVisible();
  await captureScreen(page, "trips-error");
});

test("trips offline, then in conflict", async ({ page }) => {
  await openApp(page, "/trips");
  const tripId = await createTrip(page, [await fetchAreaStop("monte-carlo")]);
  await signIn(page);
  await expect(page.getByText("Saved to your account")).toBeVisible();
  await updateSimulation(page, { network: "offline" });
  await renameTrip(page, tripId, "Riviera weekend");
  await captureScreen(page, "trips-offline");

  const callApi = await createAccountClient(page);
  const { trip } = await (await callApi("GET", `/trips/${tripId}`)).json();
  await callApi("PUT", `/trips/${tripId}`, { ...trip, days: 4, updatedAt: new Date().toISOString() });
  await updateSimulation(page, { network: "online" });
  await expect(page.getByText("Changed on two phones")).toBeVisible();
  await captureScreen(page, "trips-conflict");
});

test("a full account, then an expired session", async ({ page }) => {
  const refuseUploads = (status: number, code: string) =>
    page.route(`${API_URL}/trips/*`, (route) =>
      route.fulfill({ status, json: { code, message: "Simulated refusal" } }),
    );
  await refuseUploads(409, "trip_limit_reached");
  const tripId = await openNewTrip(page, [EZE]);
  await signIn(page);
  await expect(page.getByText("which may be full")).toBeVisible();
  await captureScreen(page, "trip-editor-refused");

  await refuseUploads(401, "unauthorized");
  await renameTrip(page, tripId, "Riviera weekend");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("Sign in again to save")).toBeVisible();
  await captureScreen(page, "trips-expired");
});

test("add to trip", async ({ page }) => {
  await openApp(page, "/areas/monte-carlo");
  await createSampleTrips(page);
  await page.getByRole("button", { name: "Add to trip" }).click();
  await captureScreen(page, "add-to-trip");

  await page.getByRole("button", { name: "Spring drive" }).click();
  await captureScreen(page, "add-to-trip-day");
});

test("unknown trip", async ({ page }) => {
  await openApp(page, "/trips/unknown");

  await expect(page.getByRole("heading", { name: "We can’t find that trip" })).toBeVisible();
  await captureScreen(page, "trip-not-found");
});
