import type { Page } from "@playwright/test";

const OUTPUT_DIRECTORY = "screenshots";
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const RENDER_DELAY_MS = 350;

async function emulatePhone(page: Page, { viewport, insets }: typeof REGULAR_PHONE) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
}

async function setLanguage(page: Page, language: string) {
  await page.evaluate(async (value) => {
    const services = await window.waytale.servicesPromise;
    await services.settings.updateSettings({ language: value });
  }, language);
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/** Caches the current screen's Chinese content. Call it before a scene goes offline. */
export async function preloadChineseContent(page: Page) {
  const responsePromise = page.waitForResponse(/[?&]language=zh/);
  await setLanguage(page, "zh");
  await (await responsePromise).finished();
  await setLanguage(page, "en");
}

/** A browser has no system font scale. This also ignores `maxFontSizeMultiplier`, so it is stricter than a phone. */
async function doubleTextSize(page: Page) {
  const content = await page.evaluate(() =>
    Array.from(document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea"), (element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes("Inter")) return "";
      element.dataset.textIndex = String(index);
      const declarations = `font-size: calc(${fontSize} * 2) !important; line-height: calc(${lineHeight} * 2) !important`;
      return `[data-text-index="${index}"] { ${declarations} }`;
    }).join("\n"),
  );
  return page.addStyleTag({ content: `${content}\n` });
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.waitForFunction(() =>
    Array.from(document.querySelectorAll<HTMLImageElement>("[data-testid=map] img")).every((image) => image.complete),
  );
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

/** Saves the current screen in both themes on two phone sizes, then at 200% text and in Chinese. */
export async function captureScreen(page: Page, name: string) {
  for (const phone of [SMALL_PHONE, REGULAR_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${phone.viewport.width}-${colorScheme}`);
    }
  }

  const largeTextStyle = await doubleTextSize(page);
  await saveScreenshot(page, `${name}.large-text`);
  await largeTextStyle.evaluate((style) => style.remove());

  await setLanguage(page, "zh");
  await saveScreenshot(page, `${name}.zh`);
  await setLanguage(page, "en");
}
