import { expect, test } from "@playwright/test";
import { getMiniPlayer, LE_ROCHER, openGuideMap, waitForStory, walkTo } from "../support/guide-map";
import { recordNarrationStarts, seekToLastSecond } from "../support/playback";

test("a spot reached during another story is queued and plays after it", async ({ page }) => {
  const getNarrationStartCount = await recordNarrationStarts(page);
  await openGuideMap(page, { position: LE_ROCHER.gates });
  await waitForStory(page, "The Rampe Majeure gates");

  await test.step("the first story continues while the user passes the second spot", async () => {
    await walkTo(page, LE_ROCHER.palace);
    // Out of range again, so only the queue can start the second story.
    await walkTo(page, LE_ROCHER.palaceSquare);
    await expect(getMiniPlayer(page)).toContainText("The Rampe Majeure gates");
    expect(await getNarrationStartCount()).toBe(1);
  });

  await test.step("the second story plays when the first ends", async () => {
    await seekToLastSecond(page);
    await waitForStory(page, "The Prince’s Palace");
    expect(await getNarrationStartCount()).toBe(2);
  });
});
