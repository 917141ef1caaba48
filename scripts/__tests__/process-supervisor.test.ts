import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

/** Prints the supervisor's process id once it is ready, and "stopped" when it gets SIGTERM. */
const SERVER_SCRIPT = `
  const timer = setTimeout(() => {}, 60000);
  process.on("SIGTERM", () => { console.log("stopped"); clearTimeout(timer); });
  console.log(String(process.ppid));`;

/** Fails when its standard input delivers data. */
const FAILING_SERVER_SCRIPT = `process.stdin.on("data", () => process.exit(3)); setTimeout(() => {}, 60000);`;

const SUPERVISOR_SCRIPT = `
  const supervisor = require(${JSON.stringify(require.resolve("../dev-servers/process-supervisor"))}).createProcessSupervisor();
  for (const script of ${JSON.stringify([SERVER_SCRIPT, FAILING_SERVER_SCRIPT])}) {
    supervisor.startNodeProcess(["--eval", script], { stdio: "inherit" });
  }`;

/** Starts the supervisor under a shell, as npm does. Its output ends when every process has exited. */
async function startSupervisor() {
  const command = '"$0" --import tsx --input-type commonjs --eval "$1"; exit $?';
  const shell = spawn("sh", ["-c", command, process.execPath, SUPERVISOR_SCRIPT], {
    stdio: ["pipe", "pipe", "inherit"],
  });
  const [firstOutput] = await once(shell.stdout, "data");
  return { shell, supervisorProcessId: Number(String(firstOutput)), outputPromise: text(shell.stdout) };
}

it.each(["SIGINT", "SIGTERM"])("stops its children on %s", async (signal) => {
  const { supervisorProcessId, outputPromise } = await startSupervisor();

  process.kill(supervisorProcessId, signal);

  expect(await outputPromise).toBe("stopped\n");
});

it("stops its children when only its parent shell is terminated", async () => {
  const { shell, outputPromise } = await startSupervisor();

  shell.kill();

  expect(await outputPromise).toBe("stopped\n");
});

it("stops the other children when one fails, and exits with its code", async () => {
  const { shell, outputPromise } = await startSupervisor();

  shell.stdin.write("fail");

  expect(await once(shell, "exit")).toEqual([3, null]);
  expect(await outputPromise).toBe("stopped\n");
});
