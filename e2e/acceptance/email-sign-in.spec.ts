import { expect, test } from "@playwright/test";
import { buyPlan, createEmailAddress, deleteAccount, signIn, submitSignInForm } from "../support/account";
import { openApp } from "../support/app";

test("a guest signs in with the code from the inbox and stays signed in after a restart", async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page, "/me");

  await page.getByRole("button", { name: "Sign in" }).click();
  await submitSignInForm(page, email);
  await page.goto("/me");

  await expect(page.getByText(email)).toBeVisible();
});

test("a guest's purchase follows the account to another phone", async ({ browser, page }) => {
  const email = createEmailAddress();
  await openApp(page, "/me");
  await buyPlan(page, "area-unlock", "le-rocher");
  await signIn(page, email);
  await using otherPhone = await browser.newPage();
  await openApp(otherPhone, "/membership");

  await signIn(otherPhone, email);

  await expect(otherPhone.getByRole("button", { name: /^Le Rocher\s*Unlocked/ })).toBeVisible();
});

test("a guest's history follows the account to another phone", async ({ browser, page }) => {
  const email = createEmailAddress();
  await openApp(page, "/areas/le-rocher");
  await page.getByRole("button", { name: "Play The cannon terrace" }).click();
  await expect(page.getByText(/· Playing$/)).toBeVisible();
  await Promise.all([page.waitForResponse("**/history"), signIn(page, email)]);
  await using otherPhone = await browser.newPage();
  await openApp(otherPhone, "/history");

  await signIn(otherPhone, email);

  await expect(otherPhone.getByText("The cannon terrace")).toBeVisible();
});

test("an address that signs in again after deletion has no purchases", async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page, "/me");
  await signIn(page, email);
  await buyPlan(page, "pass-7-day");
  await deleteAccount(page);

  await signIn(page, email);

  await expect(page.getByRole("button", { name: "Membership" })).toContainText("See plans");
});

test("deleting the account on one phone signs out the other", async ({ browser, page }) => {
  const email = createEmailAddress();
  await openApp(page, "/me");
  await signIn(page, email);
  await using otherPhone = await browser.newPage();
  await openApp(otherPhone, "/me");
  await signIn(otherPhone, email);

  await deleteAccount(page);
  await otherPhone.reload();

  await expect(otherPhone.getByText("Keep your trips safe")).toBeVisible();
});
