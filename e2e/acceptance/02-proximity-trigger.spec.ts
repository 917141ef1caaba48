import { expect, test } from "@playwright/test";
import { offsetPosition } from "../../src/test/builders/catalog";
import { getGuidePanel, getMiniPlayer, LE_ROCHER, openGuideMap, waitForStory, walkTo } from "../support/guide-map";
import { recordNarrationStarts, seekToLastSecond } from "../support/playback";

const SOUTH_DEG = 180;
const OUT_OF_RANGE = offsetPosition(LE_ROCHER.gates, 40, SOUTH_DEG);
const IN_RANGE = offsetPosition(LE_ROCHER.gates, 20, SOUTH_DEG);

test("a spot plays when a guest comes into range, and not again in the same visit", async ({ page }) => {
  const getNarrationStartCount = await recordNarrationStarts(page);
  await openGuideMap(page, { position: OUT_OF_RANGE });

  await test.step("nothing plays at 40 m", async () => {
    await expect(getGuidePanel(page)).toContainText("Next · 40 m away");
    expect(await getNarrationStartCount()).toBe(0);
  });

  await test.step("the audio starts at 20 m", async () => {
    await walkTo(page, IN_RANGE);
    await waitForStory(page, "The Rampe Majeure gates");
    expect(await getNarrationStartCount()).toBe(1);
  });

  await test.step("re-entering does not replay it", async () => {
    await seekToLastSecond(page);
    await expect(getMiniPlayer(page)).toBeHidden();
    await walkTo(page, OUT_OF_RANGE);
    await walkTo(page, IN_RANGE);
    await walkTo(page, LE_ROCHER.gates);
    await expect(getMiniPlayer(page)).toBeHidden({ timeout: 1000 });
    expect(await getNarrationStartCount()).toBe(1);
  });
});
