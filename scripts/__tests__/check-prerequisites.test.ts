import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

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
