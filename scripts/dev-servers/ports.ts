import { once } from "node:events";
import { createServer } from "node:net";
import { CommandError } from "../command-error";

const INBOX_PORT_OFFSET = 25;
const MAX_PORT = 65_535;

/** By the environment variable that overrides each. */
export type Ports = Record<"PORT" | "INBOX_PORT" | "METRO_PORT" | "PREVIEW_PORT", number>;

export function parsePorts(environment: Partial<Record<string, string>>): Ports {
  function parsePort(variableName: keyof Ports, defaultPort: number): number {
    const value = environment[variableName] || String(defaultPort);
    const port = Number(value);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new CommandError(`${variableName} must be an integer between 1 and ${MAX_PORT}, received "${value}".`);
    }
    return port;
  }

  const apiPort = parsePort("PORT", 3000);
  return {
    PORT: apiPort,
    INBOX_PORT: parsePort("INBOX_PORT", apiPort + INBOX_PORT_OFFSET),
    METRO_PORT: parsePort("METRO_PORT", 8081),
    PREVIEW_PORT: parsePort("PREVIEW_PORT", 8082),
  };
}

export async function assertPortsAvailable(ports: Ports): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    const server = createServer();
    try {
      await once(server.listen(port), "listening");
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      throw new CommandError(`Cannot listen on port ${port} (${String(code)}). Free the port, or set ${variableName}.`);
    }
    await once(server.close(), "close");
  }
}
