import path from "node:path";
import { OperatorError } from "../../operator-error.ts";
import { CatalogFileError } from "./catalog-file-error.ts";

/** Collects problems as `FILE: FIELD PROBLEM` lines, so that one run reports all of them. */
export class ProblemReport {
  readonly #baseDirectory: string;
  readonly #errors = new Set<string>();
  readonly #warnings = new Set<string>();

  /** Reported paths start with the name of `rootDirectory`. */
  constructor(rootDirectory: string) {
    this.#baseDirectory = path.dirname(path.resolve(rootDirectory));
  }

  formatPath(filePath: string): string {
    return path.relative(this.#baseDirectory, filePath);
  }

  addError(filePath: string, problem: string): void {
    this.#errors.add(`${this.formatPath(filePath)}: ${problem}`);
  }

  addWarning(filePath: string, problem: string): void {
    this.#warnings.add(`${this.formatPath(filePath)}: ${problem}`);
  }

  /** Returns the result of `read`, or records its `CatalogFileError` and returns undefined. */
  async collect<Result>(read: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
      return await read();
    } catch (error) {
      if (!(error instanceof CatalogFileError)) throw error;
      for (const problem of error.problems) this.addError(error.filePath, problem);
      return undefined;
    }
  }

  getErrors(): string[] {
    return [...this.#errors];
  }

  getWarnings(): string[] {
    return [...this.#warnings];
  }

  formatProblems(): string {
    return [
      ...this.getWarnings().map((warning) => `warning: ${warning}`),
      ...this.getErrors().map((error) => `error: ${error}`),
      `Errors: ${this.#errors.size}. Warnings: ${this.#warnings.size}.`,
    ].join("\n");
  }

  assertNoErrors(): void {
    if (this.#errors.size > 0) throw new OperatorError(this.formatProblems());
  }
}
