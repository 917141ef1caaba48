import { expect, test } from "@playwright/test";
import { createAccountClient, createEmailAddress, deleteAccount, signIn } from "../support/account";
import { openApp } from "../support/app";
import { createTrip, EZE } from "../support/trips";

test("deleting the account signs out and removes its trips", async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page, "/trips");
  await signIn(page, email);
  await createTrip(page, [EZE]);
  await expect(page.getByText("Saved to your account")).toBeVisible();
  const callApiWithOldToken = await createAccountClient(page);

  await deleteAccount(page);

  await test.step("the user is signed out", async () => {
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
    expect((await callApiWithOldToken("GET", "/trips")).status()).toBe(401);
  });

  await test.step("the phone has no trips", async () => {
    await page.getByRole("tab", { name: "Trips" }).click();
    await expect(page.getByRole("heading", { name: "Where to next?" })).toBeVisible();
    const services = await page.evaluateHandle(() => window.waytale.servicesPromise);
    expect(await services.evaluate(({ database }) => database.getAllAsync("SELECT id FROM trips", []))).toEqual([]);
  });

  await test.step("the server has no trips for that address", async () => {
    await signIn(page, email);
    const callApi = await createAccountClient(page);
    expect(await (await callApi("GET", "/trips")).json()).toMatchObject({ versions: [] });
  });
});
