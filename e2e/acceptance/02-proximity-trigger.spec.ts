import { expect, test } from "@playwright/test";
import {
  finishStory,
  getGuidePanel,
  getPositionSouthOf,
  getMiniPlayer,
  LE_ROCHER,
  openGuideMap,
  recordNarrationStarts,
  waitForStory,
  walkTo,
} from "../support/guide-map";

const OUT_OF_RANGE = getPositionSouthOf(LE_ROCHER.gates, 40);
const IN_RANGE = getPositionSouthOf(LE_ROCHER.gates, 20);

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
    await finishStory(page, "area.le-rocher.rampe-majeure");
    await expect(getMiniPlayer(page)).toBeHidden();
    await walkTo(page, OUT_OF_RANGE);
    await walkTo(page, IN_RANGE);
    await walkTo(page, LE_ROCHER.gates);
    await expect(getMiniPlayer(page)).toBeHidden({ timeout: 1000 });
    expect(await getNarrationStartCount()).toBe(1);
  });
});
