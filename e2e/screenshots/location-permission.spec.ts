import { expect, test } from "@playwright/test";
import { captureScreen } from "../support/capture-screen";
import { getGuidePanel, openGuideMap } from "../support/guide-map";

test("disclosure, then foreground only", async ({ page }) => {
  await openGuideMap(page, { backgroundPermission: "will-deny" });
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "location-disclosure");

  await page.getByRole("dialog").getByRole("button", { name: "Continue" }).click();
  await expect(getGuidePanel(page)).toContainText("only while Waytale is open");
  await captureScreen(page, "location-foreground-only");
});

for (const { name, state, action } of [
  { name: "needed", state: { foregroundPermission: "will-grant" }, action: "Enable location" },
  { name: "blocked", state: { foregroundPermission: "blocked" }, action: "Open Settings" },
  { name: "off", state: { areLocationServicesEnabled: false }, action: "Turn on" },
  { name: "approximate", state: { isLocationPrecise: false }, action: "Open Settings" },
] as const) {
  test(`location ${name}`, async ({ page }) => {
    await openGuideMap(page, state);
    await expect(page.getByRole("button", { name: action })).toBeVisible();
    await captureScreen(page, `location-${name}`);
  });
}
