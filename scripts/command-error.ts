/** A failure that the user of a command can correct. */
export class CommandError extends Error {}

/** Prints a `CommandError` as one line. Any other error keeps its stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  });
}
