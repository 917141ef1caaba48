import type { Position } from "@/domain/geo/position";
import type { LocationFix } from "@/domain/location/fix";
import { CommandError } from "../command-error";
import { getDecimalMark, readNumber, readOptionalNumber, type DecimalMark, type NumberRange } from "./csv-numbers";
import { parseCsvTable, type CsvRow } from "./csv-table";

export const TRACE_COLUMNS = ["time_s", "lat", "lng", "accuracy_m", "speed_mps", "heading_deg"] as const;
export const TRIGGER_COLUMNS = ["id", "lat", "lng", "radius_m", "duration_sec"] as const;

const LAT_RANGE: NumberRange = { min: -90, max: 90 };
const LNG_RANGE: NumberRange = { min: -180, max: 180 };
const RADIUS_RANGE_M: NumberRange = { min: 1, max: 100_000 };
const DURATION_RANGE_SEC: NumberRange = { min: 1, max: 7200 };

/** The character that decoding puts in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = "\uFFFD";

/** A spot in a walk, or a story in a drive. */
export interface Trigger extends Position {
  id: string;
  radiusM: number;
  durationSec: number;
}

function readPosition(row: CsvRow<"lat" | "lng">, decimalMark: DecimalMark): Position {
  return { lat: readNumber(row, "lat", decimalMark, LAT_RANGE), lng: readNumber(row, "lng", decimalMark, LNG_RANGE) };
}

function assertValidIds(rows: CsvRow<"id">[]): void {
  const seenIds = new Set<string>();
  for (const { location, getText } of rows) {
    const id = getText("id");
    if (id === "") throw new CommandError(`${location}: id must not be empty`);
    if (id.includes(REPLACEMENT_CHARACTER))
      throw new CommandError(`${location}: id is not UTF-8. Save the file as "CSV UTF-8".`);
    if (seenIds.has(id)) throw new CommandError(`${location}: id must be unique, received "${id}" again`);
    seenIds.add(id);
  }
}

/** `timestampMs` of each fix is on the trace's own time scale. */
export function parseTrace(fileName: string, content: Buffer): LocationFix[] {
  const rows = parseCsvTable(fileName, content, TRACE_COLUMNS);
  const decimalMark = getDecimalMark(rows);
  return rows.map((row) => ({
    timestampMs: Math.round(readNumber(row, "time_s", decimalMark) * 1000),
    ...readPosition(row, decimalMark),
    accuracyM: readOptionalNumber(row, "accuracy_m", decimalMark),
    speedMps: readOptionalNumber(row, "speed_mps", decimalMark),
    headingDeg: readOptionalNumber(row, "heading_deg", decimalMark),
  }));
}

export function parseTriggers(fileName: string, content: Buffer): Trigger[] {
  const rows = parseCsvTable(fileName, content, TRIGGER_COLUMNS);
  const decimalMark = getDecimalMark(rows);
  assertValidIds(rows);
  return rows.map((row) => ({
    id: row.getText("id"),
    ...readPosition(row, decimalMark),
    radiusM: readNumber(row, "radius_m", decimalMark, RADIUS_RANGE_M),
    durationSec: readNumber(row, "duration_sec", decimalMark, DURATION_RANGE_SEC),
  }));
}
