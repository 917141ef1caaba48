import { setTimeout } from "node:timers/promises";
import { runCommand } from "./command-error";
import { assertPortsAvailable, parsePorts, type Ports } from "./dev-servers/ports";
import { createProcessSupervisor } from "./dev-servers/process-supervisor";

const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
const POLL_INTERVAL_MS = 250;

const supervisor = createProcessSupervisor();

/** Returns false when the servers are stopped before `url` answers. */
async function waitForUrl(url: string): Promise<boolean> {
  while (!supervisor.isStopping()) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) break;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return !supervisor.isStopping();
}

function startApi({ PORT, INBOX_PORT }: Ports): Promise<boolean> {
  const env = { ...process.env, PORT: String(PORT), INBOX_PORT: String(INBOX_PORT) };
  supervisor.startNodeProcess(["server/dev/main.ts"], { env, stdio: ["ignore", "inherit", "inherit"] });
  return waitForUrl(`http://127.0.0.1:${PORT}/health`);
}

async function startBundlers({ PORT, METRO_PORT, PREVIEW_PORT }: Ports): Promise<boolean> {
  const env = { ...process.env, EXPO_PUBLIC_API_PORT: String(PORT) };
  const phoneArgs = [EXPO_CLI_PATH, "start", "dev/phone", "--dev-client", "--port", String(METRO_PORT)];
  const previewArgs = [EXPO_CLI_PATH, "start", "dev/browser", "--port", String(PREVIEW_PORT)];

  // The phone's bundler gets the terminal, for its QR code and keys. A pipe keeps the other one non-interactive.
  supervisor.startNodeProcess(phoneArgs, { env, stdio: "inherit" });
  supervisor.startNodeProcess(previewArgs, { env, stdio: ["ignore", "pipe", "inherit"] }).stdout?.pipe(process.stdout);

  await waitForUrl(`http://127.0.0.1:${METRO_PORT}/status`);
  return waitForUrl(`http://127.0.0.1:${PREVIEW_PORT}/status`);
}

function printAddresses({ PORT, INBOX_PORT, METRO_PORT, PREVIEW_PORT }: Ports): void {
  console.log(`
Waytale is running. Press Ctrl-C to stop it.

  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro (phone)     http://localhost:${METRO_PORT}
  API               http://localhost:${PORT}
  Mail inbox        http://127.0.0.1:${INBOX_PORT}/messages/latest?to=ADDRESS
`);
}

runCommand(async () => {
  const ports = parsePorts(process.env);
  await assertPortsAvailable(ports);
  // The API starts alone, so that a database error is the only output.
  if ((await startApi(ports)) && (await startBundlers(ports))) printAddresses(ports);
});
