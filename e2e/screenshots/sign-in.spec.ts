import { expect, test } from "@playwright/test";
import { createEmailAddress, readSignInCode, submitEmailForm } from "../support/account";
import { openApp } from "../support/app";
import { captureScreen } from "../support/capture-screen";

test("email step", async ({ page }) => {
  await openApp(page, "/sign-in");

  await expect(page.getByLabel("Email address")).toBeVisible();
  await captureScreen(page, "sign-in");
});

test("invalid address", async ({ page }) => {
  await openApp(page, "/sign-in");
  await page.getByLabel("Email address").fill("ana@");
  await page.getByRole("button", { name: "Send code" }).click();

  await expect(page.getByRole("alert")).toContainText("Enter an address like");
  await captureScreen(page, "sign-in-invalid");
});

test("offline", async ({ page }) => {
  await openApp(page, "/sign-in", { network: "offline" });
  await page.getByLabel("Email address").fill("ana@example.com");
  await page.getByRole("button", { name: "Send code" }).click();

  await expect(page.getByRole("alert")).toContainText("We can’t reach Waytale");
  await captureScreen(page, "sign-in-offline");
});

test("code step", async ({ page }) => {
  await openApp(page, "/sign-in");
  await submitEmailForm(page, createEmailAddress());
  await page.getByLabel("6-digit code").fill("4938");

  await captureScreen(page, "sign-in-code");
});

test("incorrect code", async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page, "/sign-in");
  await submitEmailForm(page, email);
  const incorrectCode = (await readSignInCode(email)) === "000000" ? "111111" : "000000";
  await page.getByLabel("6-digit code").fill(incorrectCode);

  await expect(page.getByRole("alert")).toContainText("That code isn’t right");
  await captureScreen(page, "sign-in-incorrect-code");
});
