import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { assertPortsAvailable, parsePorts } from "../dev-servers/ports";

function runPrerequisiteCheck(nodeVersion: string, installedDirectories: string[]) {
  const cwd = mkdtempSync(path.join(tmpdir(), "waytale-prerequisites-"));
  for (const directory of installedDirectories) {
    mkdirSync(path.join(cwd, directory, "node_modules"), { recursive: true });
    writeFileSync(path.join(cwd, directory, "node_modules", ".package-lock.json"), "{}");
  }
  const script = `Object.defineProperty(process.versions, "node", { value: "${nodeVersion}" }); require(process.argv[1]);`;
  const args = ["--eval", script, require.resolve("../check-prerequisites")];
  const { status, stderr } = spawnSync(process.execPath, args, { cwd, encoding: "utf8" });
  rmSync(cwd, { recursive: true });
  return { status, stderr };
}

it("passes on Node 24 with both sets of packages", () => {
  expect(runPrerequisiteCheck("24.0.0", [".", "server"])).toEqual({ status: 0, stderr: "" });
});

it.each([
  ["20.20.2", [], "Node 20.20.2 is too old. Install Node 24, then run the README's commands again."],
  ["24.0.0", ["."], "The server's packages are missing. Run `npm ci --prefix server`."],
  ["24.0.0", ["server"], "The app's packages are missing. Run `npm ci`."],
])("fails with one line on Node %s with packages in %j", (nodeVersion, installedDirectories, expectedLine) => {
  expect(runPrerequisiteCheck(nodeVersion, installedDirectories)).toEqual({ status: 1, stderr: `${expectedLine}\n` });
});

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
