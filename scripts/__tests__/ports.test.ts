import { once } from "node:events";
import { createServer } from "node:net";
import { assertPortsAvailable, parsePorts } from "../dev-servers/ports";

it("uses the default ports", () => {
  expect(parsePorts({})).toEqual({ PORT: 3000, INBOX_PORT: 3025, METRO_PORT: 8081, PREVIEW_PORT: 8082 });
});

it("puts the inbox 25 above PORT", () => {
  expect(parsePorts({ PORT: "4000" }).INBOX_PORT).toBe(4025);
});

it.each(["0", "80.5", "70000", "abc"])("rejects PREVIEW_PORT=%s", (value) => {
  expect(() => parsePorts({ PREVIEW_PORT: value })).toThrow(
    `PREVIEW_PORT must be an integer between 1 and 65535, received "${value}"`,
  );
});

it("names the variable of a port that is in use", async () => {
  const server = createServer().listen(0);
  await once(server, "listening");

  const result = assertPortsAvailable({ METRO_PORT: server.address().port }).finally(() => server.close());

  await expect(result).rejects.toThrow("(EADDRINUSE). Free the port, or set METRO_PORT.");
});
