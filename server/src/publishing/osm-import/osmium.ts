import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import type { Feature, LineString, MultiPolygon, Point } from "geojson";
import splitLines from "split2";
import { OperatorError } from "../../operator-error.ts";
import type { OsmTags } from "../path-network/way-rules.ts";

const GEOJSON_OPTIONS = ["-f", "geojsonseq", "-x", "print_record_separator=false", "--add-unique-id", "type_id"];
const TRUNCATION_PATTERN = /unexpected EOF|blob contains no data|no element found|unclosed token/;
/** By default osmium queues 500 MB ahead of a slower reader, and glibc keeps the freed blocks resident. */
const MEMORY_SETTINGS = {
  OSMIUM_MAX_OSMDATA_QUEUE_SIZE: "2",
  OSMIUM_MAX_OUTPUT_QUEUE_SIZE: "2",
  MALLOC_MMAP_THRESHOLD_: "1000000",
};

export interface OsmFeature extends Feature<Point | LineString | MultiPolygon, OsmTags> {
  /** Such as `way/123`. */
  id: string;
}

/** Yields the output lines of `osmium COMMAND FILE OPTIONS...`, and then throws if it reported an error. */
export async function* streamOsmiumLines(command: string, filePath: string, options: string[]): AsyncGenerator<string> {
  const child = spawn("osmium", [command, filePath, ...options], {
    env: { ...process.env, ...MEMORY_SETTINGS },
    stdio: ["ignore", "pipe", "pipe"],
  });
  try {
    await once(child, "spawn");
  } catch (error) {
    throw new OperatorError("Cannot run osmium. Install osmium-tool and put it on PATH.", { cause: error });
  }

  const completion = Promise.all([text(child.stderr), once(child, "close")]);
  try {
    // node:readline would also split at U+2028, which occurs in tag values.
    yield* child.stdout.pipe(splitLines("\n"));
    const [errorOutput] = await completion;
    if (TRUNCATION_PATTERN.test(errorOutput)) {
      throw new OperatorError(`${filePath} is truncated (${errorOutput.trim()}). Download it again.`);
    }
    const isIdNotFound = command === "getid" && child.exitCode === 1 && errorOutput === "";
    if (child.exitCode !== 0 && !isIdNotFound) {
      throw new OperatorError(`osmium ${command} failed on ${filePath}: ${child.signalCode ?? errorOutput.trim()}`);
    }
  } finally {
    child.kill();
  }
}

export async function runOsmium(command: string, filePath: string, options: string[]): Promise<string> {
  const lines = await Array.fromAsync(streamOsmiumLines(command, filePath, options));
  return lines.join("\n");
}

/** osmium numbers the area of way N as 2N, and that of relation N as 2N + 1. */
function convertFeatureId(osmiumId: string): string {
  const number = Number(osmiumId.slice(1));
  if (osmiumId.startsWith("n")) return `node/${number}`;
  if (osmiumId.startsWith("w")) return `way/${number}`;
  return `${number % 2 === 0 ? "way" : "relation"}/${Math.trunc(number / 2)}`;
}

/** A closed way without an `area` tag is yielded twice: as a LineString and as a MultiPolygon. */
export async function* streamOsmFeatures(filePath: string, exportOptions: string[] = []): AsyncGenerator<OsmFeature> {
  for await (const line of streamOsmiumLines("export", filePath, [...GEOJSON_OPTIONS, ...exportOptions])) {
    if (line === "") continue;
    const feature = JSON.parse(line) as OsmFeature;
    yield { ...feature, id: convertFeatureId(feature.id) };
  }
}
