import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { onTestFinished, vi } from "vitest";
import { buildProcessEnvironment } from "./process-environment.ts";

const MAIN_PATH = path.join(import.meta.dirname, "../../src/main.ts");
const START_TIMEOUT_MS = 50_000;

const PRODUCTION_ENVIRONMENT = {
  HOST: "127.0.0.1",
  PORT: "0",
  JWT_SECRET: "test-jwt-secret-0123456789abcdef0123",
  MEDIA_URL_SECRET: "test-media-secret-0123456789abcdef01",
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "Waytale <hello@example.com>",
};

/** Runs the production entry point in a child process. The caller must kill it. */
export function spawnSharedServer(storage, environment = {}) {
  const env = { ...PRODUCTION_ENVIRONMENT, ...buildProcessEnvironment(storage), ...environment };
  const child = spawn(process.execPath, [MAIN_PATH], { env });
  const closed = once(child, "close");

  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

  function waitForUrl() {
    return vi.waitUntil(() => output.match(/listening at (http:[^"]+)/)?.[1], { timeout: START_TIMEOUT_MS });
  }

  async function waitForExit() {
    const [exitCode] = await closed;
    return { exitCode, output };
  }

  async function killServer() {
    child.kill("SIGKILL");
    await closed;
  }

  return { child, waitForUrl, waitForExit, killServer };
}

/** Like `spawnSharedServer`, but the process is killed when the test ends. */
export function spawnServer(storage, environment = {}) {
  const server = spawnSharedServer(storage, environment);
  onTestFinished(server.killServer);
  return server;
}
