import { spawnSync } from "node:child_process";
import path from "node:path";
import { buildProcessEnvironment } from "./process-environment.ts";

const CLI_DIRECTORY = path.join(import.meta.dirname, "../../src/cli");

/** Runs an operator command in a child process. The first argument is its file name in src/cli. */
export function runCommand(storage, commandArguments, input = "") {
  const options = { cwd: CLI_DIRECTORY, env: buildProcessEnvironment(storage), input, encoding: "utf8" };
  const { status, stdout, stderr } = spawnSync(process.execPath, commandArguments, options);
  return { exitCode: status, stdout, stderr };
}
