import { OperatorError } from "../../operator-error.ts";

/** Every problem of one file. Each problem starts with its field, where it has one. */
export class CatalogFileError extends OperatorError {
  readonly filePath: string;
  readonly problems: string[];

  constructor(filePath: string, problems: string | string[]) {
    const problemList = [problems].flat();
    super(problemList.map((problem) => `${filePath}: ${problem}`).join("\n"));
    this.filePath = filePath;
    this.problems = problemList;
  }
}
