import { CsvError, parse } from "csv-parse/sync";
import { CommandError } from "../command-error";

const DELIMITERS = [",", ";", "\t", "|"];

interface CsvLine {
  lineNumber: number;
  values: string[];
}

export interface CsvRow<Column extends string> {
  /** The file and the line, for error messages. */
  location: string;
  getText: (column: Column) => string;
}

/** Omits empty lines. With `isTolerant`, also omits malformed lines instead of throwing. */
function parseLines(content: Buffer, delimiter: string, isTolerant: boolean): CsvLine[] {
  const lines: CsvLine[] = [];
  parse(content, {
    bom: true,
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    skip_records_with_error: isTolerant,
    trim: delimiter !== "\t",
    on_record(values, { lines: lineNumber }) {
      lines.push({ lineNumber, values: values.map((value) => value.trim()) });
      return null;
    },
  });
  return lines;
}

function toColumnName(headerValue: string): string {
  return headerValue.toLowerCase().replace(/[\s-]+/g, "_");
}

/** The header is the line that names the most of `columns`. Lines above it, such as a title, are not data. */
function findHeader(
  content: Buffer,
  columns: readonly string[],
): { delimiter: string; lineNumber: number; names: string[] } {
  let header = { delimiter: ",", lineNumber: 0, names: [] as string[], matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    for (const { lineNumber, values } of parseLines(content, delimiter, true)) {
      const names = values.map(toColumnName);
      const matchCount = columns.filter((column) => names.includes(column)).length;
      if (matchCount > header.matchCount) header = { delimiter, lineNumber, names, matchCount };
      if (matchCount === columns.length) return header;
    }
  }
  return header;
}

function assertColumnsPresent(fileName: string, names: string[], columns: readonly string[]): void {
  const missingColumns = columns.filter((column) => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new CommandError(
      `${fileName}: the CSV header must name ${columns.join(", ")}; it lacks ${missingColumns.join(", ")}`,
    );
  }
  const repeatedColumn = columns.find((column) => names.indexOf(column) !== names.lastIndexOf(column));
  if (repeatedColumn) throw new CommandError(`${fileName}: the CSV header names ${repeatedColumn} more than once`);
}

/** Parses a CSV file whose header names `columns`, in any order and letter case. Other columns are ignored. */
export function parseCsvTable<Column extends string>(
  fileName: string,
  content: Buffer,
  columns: readonly Column[],
): CsvRow<Column>[] {
  const { delimiter, lineNumber: headerLineNumber, names } = findHeader(content, columns);
  assertColumnsPresent(fileName, names, columns);

  function toRow({ lineNumber, values }: CsvLine): CsvRow<Column> {
    const location = `${fileName}, line ${lineNumber}`;
    if (values.slice(names.length).some((value) => value !== "")) {
      throw new CommandError(
        `${location}: expected ${names.length} values, received ${values.length}. Quote a value that contains "${delimiter}".`,
      );
    }
    return { location, getText: (column) => values[names.indexOf(column)] ?? "" };
  }

  try {
    const dataLines = parseLines(content, delimiter, false).filter(({ lineNumber }) => lineNumber > headerLineNumber);
    if (dataLines.length === 0) throw new CommandError(`${fileName}: there are no rows below the CSV header`);
    return dataLines.map(toRow);
  } catch (error) {
    throw error instanceof CsvError ? new CommandError(`${fileName}: ${error.message}`) : error;
  }
}
