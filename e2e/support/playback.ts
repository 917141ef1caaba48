import type { Frame, Page } from "@playwright/test";

/** The current track then ends by itself. */
export async function seekToLastSecond(app: Page | Frame) {
  await app.evaluate(async () => {
    const { playback } = await window.waytale.servicesPromise;
    playback.seekTo(Infinity);
    playback.seekBy(-1);
  });
}

/** Call before opening the app. The result counts the narration files that the browser has started to play. */
export async function recordNarrationStarts(page: Page) {
  await page.addInitScript(() => {
    window.narrationStartCount = 0;
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.src.includes("/media/") && this.currentTime === 0) window.narrationStartCount += 1;
      return play.call(this);
    };
  });
  return () => page.evaluate(() => window.narrationStartCount);
}
