import { expect, test } from "@playwright/test";
import { openApp, updateSimulation } from "../support/app";
import { DRIVING_PAST_EZE, expectStoryPlaying, EZE_ANCHOR, EZE_TITLE, startDrive } from "../support/drive";

test("with background location refused, a banner explains the mode and stories play in the foreground", async ({
  page,
}) => {
  await openApp(page, "/drive", { position: EZE_ANCHOR, backgroundPermission: "will-deny" });
  await startDrive(page);
  await page.getByRole("button", { name: "Continue" }).click();

  await updateSimulation(page, DRIVING_PAST_EZE);

  await expectStoryPlaying(page, EZE_TITLE);
  await expect(
    page.getByText("Background location is off, so stories start only while Waytale is open."),
  ).toBeVisible();
});
