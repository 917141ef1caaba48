import { CommandError } from "../command-error";
import type { CsvRow } from "./csv-table";

export type DecimalMark = "." | ",";

/** Digits may be grouped in thousands by the other mark, a space or an apostrophe. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  ".": /^[+-]?([1-9]\d{0,2}([,\s'’]\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
  ",": /^[+-]?([1-9]\d{0,2}([.\s'’]\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
};
const GROUP_SEPARATOR_PATTERNS: Record<DecimalMark, RegExp> = { ".": /[,\s'’]/g, ",": /[.\s'’]/g };

export interface NumberRange {
  min: number;
  max: number;
}

/** A coordinate is below 1,000, so a comma in one is a decimal mark. That decides what "2,000" means in the file. */
export function getDecimalMark(rows: CsvRow<"lat" | "lng">[]): DecimalMark {
  const coordinates = rows.flatMap((row) => [row.getText("lat"), row.getText("lng")]);
  return coordinates.find((text) => /[.,]/.test(text))?.includes(",") ? "," : ".";
}

/** Returns NaN when `text` is not a number. */
function parseNumber(text: string, decimalMark: DecimalMark): number {
  const asciiText = text.normalize("NFKC").replace("−", "-");
  if (asciiText === "" || !NUMBER_PATTERNS[decimalMark].test(asciiText)) return NaN;
  return Number(asciiText.replace(GROUP_SEPARATOR_PATTERNS[decimalMark], "").replace(",", "."));
}

export function readNumber<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
  decimalMark: DecimalMark,
  range?: NumberRange,
): number {
  const text = row.getText(column);
  const value = parseNumber(text, decimalMark);
  if (!Number.isFinite(value)) {
    throw new CommandError(`${row.location}: ${column} must be a number such as 12${decimalMark}5, received "${text}"`);
  }
  if (range && (value < range.min || value > range.max)) {
    throw new CommandError(
      `${row.location}: ${column} must be between ${range.min} and ${range.max}, received "${text}"`,
    );
  }
  return value;
}

/** Returns null for an empty cell. */
export function readOptionalNumber<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
  decimalMark: DecimalMark,
): number | null {
  return row.getText(column) === "" ? null : readNumber(row, column, decimalMark);
}
