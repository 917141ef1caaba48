import { expect, test, type Page } from "@playwright/test";
import { fetchFromApi, openApp } from "../support/app";
import { API_URL } from "../support/environment";

function getPlayingRow(page: Page, spotName: string) {
  return page.getByRole("button", { name: spotName }).filter({ hasText: "Playing" });
}

test("buying one area plays all of its spots and leaves another area locked", async ({ page }) => {
  const area = await fetchFromApi("/areas/monte-carlo");
  const firstLockedSpot = area.spots[area.freeSpotCount];
  await openApp(page, "/areas/monte-carlo");

  await test.step("the purchase returns to the tapped spot and plays it", async () => {
    await page.getByRole("button", { name: `Play ${firstLockedSpot.name}, locked` }).click();
    await page.getByRole("button", { name: `Unlock ${area.name} · US$3.99` }).click();
    await expect(getPlayingRow(page, firstLockedSpot.name)).toBeVisible();
  });

  await test.step("every spot plays after a restart", async () => {
    await page.reload();
    for (const spot of area.spots) {
      await page.getByText(spot.name, { exact: true }).last().click();
      await expect(getPlayingRow(page, spot.name)).toBeVisible();
    }
  });

  await test.step("a paid spot of another area opens Membership", async () => {
    await page.goto("/areas/le-rocher");
    await page.getByRole("button", { name: "Play Fontvieille lookout, locked" }).click();
    await expect(page.getByRole("button", { name: "Unlock Le Rocher · US$3.99" })).toBeVisible();
  });

  await test.step("the server withholds that spot from the buyer", async () => {
    const token = await page.evaluate(() => localStorage.getItem("token"));
    const response = await fetch(`${API_URL}/tracks/area.le-rocher.fontvieille-lookout/playback`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(await response.json()).toMatchObject({ code: "content_locked" });
  });
});
