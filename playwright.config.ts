import { defineConfig } from "@playwright/test";
import { API_URL, findChromium, INBOX_URL, isDevServerReused, PREVIEW_URL } from "./e2e/support/environment";

const STARTUP_TIMEOUT_MS = 600_000;

const TEST_SERVERS = [
  {
    command: "node server/test/e2e-server.ts",
    env: { PORT: new URL(API_URL).port, INBOX_PORT: new URL(INBOX_URL).port, HOST: "127.0.0.1", LOG_LEVEL: "error" },
    url: `${API_URL}/health`,
    timeout: STARTUP_TIMEOUT_MS,
    gracefulShutdown: { signal: "SIGTERM" as const, timeout: 20_000 },
  },
  {
    command: `expo export --platform web --no-minify && sirv dist --single --quiet --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
    cwd: "dev/browser",
    url: PREVIEW_URL,
    timeout: STARTUP_TIMEOUT_MS,
  },
];

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: isDevServerReused ? [] : TEST_SERVERS,
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--autoplay-policy=no-user-gesture-required", "--disable-gpu", "--disable-quic"],
    },
  },
  projects: [
    { name: "acceptance", testDir: "e2e/acceptance" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { contextOptions: { reducedMotion: "reduce" } } },
  ],
});
