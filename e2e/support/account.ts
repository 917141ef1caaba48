import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { API_URL, INBOX_URL } from "./environment";

export function createEmailAddress() {
  return `ana-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  const response = await fetch(`${INBOX_URL}/messages/latest?to=${encodeURIComponent(email)}`);
  const message = await response.json();
  return message.code;
}

/** Starts on the sign-in screen. */
export async function submitEmailForm(page: Page, email: string) {
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
}

/** Starts on the sign-in screen, and returns once it has closed. */
export async function submitSignInForm(page: Page, email: string) {
  await submitEmailForm(page, email);
  await page.getByLabel("6-digit code").fill(await readSignInCode(email));
  await expect(page.getByText("You’re signed in.")).toBeVisible();
}

/** Signs in through the services, on any screen. */
export async function signIn(page: Page, email = createEmailAddress()) {
  const services = await page.evaluateHandle(() => window.waytale.servicesPromise);
  await services.evaluate(({ auth }, address) => auth.requestCode(address), email);
  const code = await readSignInCode(email);
  await services.evaluate(({ auth }, input) => auth.signInWithCode(input.email, input.code), { email, code });
}

/** Buys through the services, on any screen. */
export async function buyPlan(page: Page, planId: string, areaId?: string) {
  const services = await page.evaluateHandle(() => window.waytale.servicesPromise);
  const outcome = await services.evaluate(
    ({ purchases }, input) => purchases.purchasePlan(input.planId, input.areaId),
    {
      planId,
      areaId,
    },
  );
  expect(outcome).toBe("completed");
}

/** Starts on any tab, and ends on Me. */
export async function deleteAccount(page: Page) {
  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
}

/** Restarts the app with a token whose signature the server rejects. */
export async function expireSession(page: Page) {
  await page.evaluate(() => localStorage.setItem("token", `${localStorage.getItem("token")}invalid`));
  await page.reload();
}

/** Returns a function that calls the API as another phone of the signed-in account would. */
export async function createAccountClient(page: Page) {
  const token = await page.evaluate(async () => (await window.waytale.servicesPromise).api.getToken());
  const headers = { Authorization: `Bearer ${token}` };
  return (method: string, path: string, data?: object) => page.request.fetch(API_URL + path, { method, headers, data });
}
