/** A failure that the operator can correct. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
