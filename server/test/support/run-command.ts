import { spawnSync } from "node:child_process";
import path from "node:path";

const CLI_DIRECTORY = path.join(import.meta.dirname, "../../src/cli");

/** Runs an operator command in a child process. The first argument is its file name in src/cli. */
export function runCommand({ databaseUrl, dataDirectory }, commandArguments, input = "") {
  const env = { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory };
  const options = { cwd: CLI_DIRECTORY, env, input, encoding: "utf8" };
  const { status, stdout, stderr } = spawnSync(process.execPath, commandArguments, options);
  return { exitCode: status, stdout, stderr };
}
