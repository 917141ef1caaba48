import type { Page } from "@playwright/test";
import { API_URL } from "./environment";

function matchPath(pathname: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === pathname;
}

/** Leaves each request for `pathname` unanswered. */
export async function stallRequests(page: Page, pathname: string) {
  await page.route(matchPath(pathname), () => undefined);
}

export async function failRequests(page: Page, pathname: string) {
  await page.route(matchPath(pathname), (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "Simulated failure" } }),
  );
}

/** Replaces fields of the real response. */
export async function overrideResponse(page: Page, pathname: string, overrides: object) {
  await page.route(matchPath(pathname), async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({ json: { ...(await response.json()), ...overrides } });
  });
}
