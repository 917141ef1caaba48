import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

interface ProcessSupervisor {
  startNodeProcess: (args: string[], options: SpawnOptions) => ChildProcess;
  isStopping: () => boolean;
}

/** Stops every child when this process gets a stop signal, or when one child exits. */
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
