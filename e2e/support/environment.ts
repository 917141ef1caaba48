import which from "which";

/** With `REUSE_DEV_SERVER=1`, tests run against `npm run dev` instead of starting their own servers. */
export const isDevServerReused = process.env.REUSE_DEV_SERVER === "1";

export const API_URL = `http://127.0.0.1:${isDevServerReused ? 3000 : 3100}`;
export const INBOX_URL = `http://127.0.0.1:${isDevServerReused ? 3025 : 3125}`;
export const PREVIEW_URL = `http://127.0.0.1:${isDevServerReused ? 8082 : 8182}`;

export function findChromium(): string {
  const chromiumPath = which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
  if (chromiumPath === null) throw new Error("Chromium was not found. Put chromium on PATH or set CHROMIUM_PATH.");
  return chromiumPath;
}
