import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { compileModsAsync } from "expo/config-plugins";
import withBackupExclusion from "../with-backup-exclusion";

/** The native project from which `expo prebuild` starts. */
const TEMPLATE_PATH = path.join(path.dirname(require.resolve("expo/package.json")), "template.tgz");

let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), "waytale-plugin-"));
  execFileSync("tar", ["-xzf", TEMPLATE_PATH, "-C", projectRoot, "--strip-components=1", "package/ios"]);
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

async function generateAppDelegate() {
  const config = withBackupExclusion({ name: "Waytale", slug: "waytale" });
  await compileModsAsync(config, { projectRoot, platforms: ["ios"] });
  return readFileSync(path.join(projectRoot, "ios/HelloWorld/AppDelegate.swift"), "utf8");
}

it("excludes the downloads directory from backups at launch", async () => {
  const source = await generateAppDelegate();

  expect(source).toMatch(/didFinishLaunchingWithOptions.*"downloads".*isExcludedFromBackup = true.*return super/s);
});

it("adds the exclusion once when the project is generated again", async () => {
  await generateAppDelegate();

  const source = await generateAppDelegate();

  expect(source.match(/isExcludedFromBackup/g)).toHaveLength(1);
});
