import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import type { GuideMode } from "@/domain/location/guide-mode";
import { CommandError, runCommand } from "./command-error";
import { parseTrace, parseTriggers, TRACE_COLUMNS, TRIGGER_COLUMNS } from "./trace-replay/input-files";
import { formatStarts, formatSummary } from "./trace-replay/output";
import { replayTrace } from "./trace-replay/replay";

const USAGE = `Usage: npm run --silent replay-trace -- --mode walk|drive --trace-file FILE --triggers-file FILE
  --trace-file      CSV with the columns ${TRACE_COLUMNS.join(",")}
  --triggers-file   CSV with the columns ${TRIGGER_COLUMNS.join(",")}`;

const OPTION_TYPES = {
  mode: { type: "string", default: "" },
  "trace-file": { type: "string" },
  "triggers-file": { type: "string" },
} as const;

interface Options {
  mode: GuideMode;
  traceFile: string;
  triggersFile: string;
}

function parseOptions(): Options {
  try {
    const {
      mode,
      "trace-file": traceFile,
      "triggers-file": triggersFile,
    } = parseArgs({ options: OPTION_TYPES }).values;
    if (mode !== "walk" && mode !== "drive") throw new Error(`--mode must be walk or drive, received "${mode}"`);
    if (!traceFile) throw new Error("--trace-file is required");
    if (!triggersFile) throw new Error("--triggers-file is required");
    return { mode, traceFile, triggersFile };
  } catch (error) {
    throw new CommandError(`${(error as Error).message}\n${USAGE}`);
  }
}

async function readInputFile(filePath: string): Promise<Buffer> {
  try {
    // npm runs a script in the package's root, whatever the caller's directory is.
    return await readFile(path.resolve(process.env.INIT_CWD ?? ".", filePath));
  } catch (error) {
    throw new CommandError(`${filePath}: cannot read the file (${String((error as NodeJS.ErrnoException).code)})`);
  }
}

async function replayFiles(): Promise<void> {
  const { mode, traceFile, triggersFile } = parseOptions();
  const fixes = parseTrace(traceFile, await readInputFile(traceFile));
  const triggers = parseTriggers(triggersFile, await readInputFile(triggersFile));

  const result = await replayTrace(mode, fixes, triggers);

  console.log(formatStarts(result.starts));
  console.error(formatSummary(result, triggers.length));
}

if (process.argv.includes("--help")) console.log(USAGE);
else runCommand(replayFiles);
