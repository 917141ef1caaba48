import { expect, test, type Page } from "@playwright/test";
import { buyPlan, expireSession, signIn } from "../support/account";
import { failRequests, overrideResponse, stallRequests } from "../support/api-overrides";
import { openApp, updateSimulation } from "../support/app";
import { captureScreen } from "../support/capture-screen";

const AREA_OFFER_PATH = "/membership?areaId=le-rocher";

function getUnlockButton(page: Page) {
  return page.getByRole("button", { name: /^Unlock .+\$3\.99$/ });
}

test("from a locked area", async ({ page }) => {
  await openApp(page, AREA_OFFER_PATH);

  await expect(getUnlockButton(page)).toBeVisible();
  await captureScreen(page, "membership-area");
});

test("nothing to restore", async ({ page }) => {
  await openApp(page, "/membership");
  await page.getByRole("button", { name: "Restore purchases" }).click();

  await expect(page.getByText("No purchases on this phone")).toBeVisible();
  await captureScreen(page, "membership-restore-empty");
});

test("long area name", async ({ page }) => {
  await overrideResponse(page, "/areas/le-rocher", {
    name: "The Rock of Monaco, Its Ramparts and the Saint-Martin Gardens",
  });
  await openApp(page, AREA_OFFER_PATH);

  await expect(getUnlockButton(page)).toBeVisible();
  await captureScreen(page, "membership-long-text");
});

test("member with an unlocked area", async ({ page }) => {
  await openApp(page, "/membership");
  await buyPlan(page, "area-unlock", "le-rocher");
  await buyPlan(page, "pass-7-day");

  await expect(page.getByText("You’re a member")).toBeVisible();
  await captureScreen(page, "membership-member");
});

test("expired membership", async ({ page }) => {
  await page.route("**/entitlement", async (route) => {
    const entitlement = await (await route.fetch()).json();
    await route.fulfill({ json: { ...entitlement, kind: "none", expiresAt: "2026-10-12T12:00:00.000Z" } });
  });
  await openApp(page, "/membership");
  await signIn(page);

  await expect(page.getByText("Your pass has ended")).toBeVisible();
  await captureScreen(page, "membership-ended");
});

test("not purchasable", async ({ page }) => {
  await openApp(page, "/me");
  // fakeBilling's plans are fixed, so no API response can select this state.
  await page.evaluate(async () => {
    const { purchases } = await window.waytale.servicesPromise;
    purchases.getPlans = async () => ({ isPurchasable: false, plans: [] });
  });
  await page.getByRole("button", { name: "Membership" }).click();

  await expect(page.getByText("Passes aren’t on sale yet")).toBeVisible();
  await captureScreen(page, "membership-not-purchasable");
});

test("payment in progress", async ({ page }) => {
  await openApp(page, AREA_OFFER_PATH);
  // fakeBilling's slow outcome and the request timeout would both end before the last capture.
  await page.evaluate(async () => {
    const { session } = await window.waytale.servicesPromise;
    session.registerGuest = () => new Promise(() => undefined);
  });
  await getUnlockButton(page).click();

  await expect(page.getByRole("button", { name: "Completing your purchase…" })).toBeVisible();
  await captureScreen(page, "membership-purchasing");
});

test("failed payment", async ({ page }) => {
  await openApp(page, AREA_OFFER_PATH, { billingOutcome: "failure" });
  await getUnlockButton(page).click();

  await expect(page.getByText("The payment didn’t go through")).toBeVisible();
  await captureScreen(page, "membership-payment-failed");
});

test("unsent receipt", async ({ page }) => {
  await openApp(page, "/membership");
  await updateSimulation(page, { network: "offline" });
  await page.getByRole("button", { name: "Get the 7-day pass" }).click();

  await expect(page.getByText("Your payment is saved")).toBeVisible();
  await captureScreen(page, "membership-pending");
});

test("expired session", async ({ page }) => {
  await openApp(page, "/membership");
  await signIn(page);
  await expireSession(page);

  await expect(page.getByText("Sign in again to use your purchases.")).toBeVisible();
  await captureScreen(page, "membership-session-expired");
});

test("loading", async ({ page }) => {
  await stallRequests(page, "/areas/le-rocher");
  await openApp(page, AREA_OFFER_PATH);

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "membership-loading");
});

test("error", async ({ page }) => {
  await failRequests(page, "/areas/le-rocher");
  await openApp(page, AREA_OFFER_PATH);

  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "membership-error");
});

test("offline", async ({ page }) => {
  await openApp(page, AREA_OFFER_PATH, { network: "offline" });

  await expect(page.getByRole("heading", { name: "Needs connection" })).toBeVisible();
  await captureScreen(page, "membership-offline");
});
