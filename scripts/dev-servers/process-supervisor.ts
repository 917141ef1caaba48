import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];
const PARENT_CHECK_INTERVAL_MS = 250;

interface ProcessSupervisor {
  startNodeProcess: (args: string[], options: SpawnOptions) => ChildProcess;
  isStopping: () => boolean;
}

/** Stops every child when this process gets a stop signal or loses its parent, or when one child exits. */
export function createProcessSupervisor(): ProcessSupervisor {
  const children: ChildProcess[] = [];
  let isStopping = false;

  function stopChildren(exitCode: number): void {
    if (isStopping) return;
    isStopping = true;
    process.exitCode = exitCode;
    for (const child of children) child.kill();
  }

  for (const signal of STOP_SIGNALS) process.on(signal, () => stopChildren(0));

  // npm forwards a signal only to the script's shell, which exits without passing it on.
  const parentProcessId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentProcessId) stopChildren(0);
  }, PARENT_CHECK_INTERVAL_MS).unref();

  return {
    startNodeProcess(args, options) {
      const child = spawn(process.execPath, args, options);
      child.on("exit", (exitCode) => stopChildren(exitCode ?? 1));
      children.push(child);
      return child;
    },
    isStopping: () => isStopping,
  };
}
