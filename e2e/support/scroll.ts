import type { Locator } from "@playwright/test";

/** Scrolls `locator` to the top of a short window, so that it stays in view on every captured phone size. */
export async function scrollToElement(locator: Locator) {
  const page = locator.page();
  const { width } = page.viewportSize();
  await page.setViewportSize({ width, height: 400 });
  await locator.evaluate((element) => element.scrollIntoView());
}
