// The real-data tests import nothing from the app, so that their expected values are independent of its code.
import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const EARTH_RADIUS_M = 6_371_008.8;

export interface Point {
  lat: number;
  lng: number;
}

export interface RecordedFix extends Point {
  timeSec: number;
  /** NaN when the recording has no value. */
  accuracyM: number;
  speedMps: number;
}

export interface TestTrigger extends Point {
  id: string;
  radiusM: number;
  durationSec: number;
}

function getRecordingPath(name: string) {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) throw new Error("REAL_DATA_DIRECTORY must name a directory that holds traces/*.csv");
  return path.resolve(directory, "traces", `${name}.csv`);
}

export function readRecording(name: string): RecordedFix[] {
  const lines = readFileSync(getRecordingPath(name), "utf8").trim().split("\n").slice(1);
  return lines.map((line) => {
    const [timeSec, lat, lng, accuracyM, speedMps] = line.split(",").map(parseFloat);
    return { timeSec, lat, lng, accuracyM, speedMps };
  });
}

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

function toUnitVector({ lat, lng }: Point) {
  const latCosine = Math.cos(toRadians(lat));
  return [latCosine * Math.cos(toRadians(lng)), latCosine * Math.sin(toRadians(lng)), Math.sin(toRadians(lat))];
}

/** The great-circle distance, from the chord between two unit vectors. */
export function measureDistanceM(from: Point, to: Point) {
  const toVector = toUnitVector(to);
  const chordLength = Math.hypot(...toUnitVector(from).map((component, index) => component - toVector[index]));
  return 2 * EARTH_RADIUS_M * Math.asin(chordLength / 2);
}

export function offsetPoint({ lat, lng }: Point, distanceM: number, bearingDeg: number): Point {
  const distanceDeg = distanceM / (EARTH_RADIUS_M * toRadians(1));
  return {
    lat: lat + distanceDeg * Math.cos(toRadians(bearingDeg)),
    lng: lng + (distanceDeg * Math.sin(toRadians(bearingDeg))) / Math.cos(toRadians(lat)),
  };
}

export async function runReplayCommand(mode: string, recordingName: string, triggers: TestTrigger[]) {
  const directory = mkdtempSync(path.join(tmpdir(), "waytale-replay-"));
  const triggersFile = path.join(directory, "triggers.csv");
  const rows = triggers.map(({ id, lat, lng, radiusM, durationSec }) => [id, lat, lng, radiusM, durationSec].join(","));
  writeFileSync(triggersFile, ["id,lat,lng,radius_m,duration_sec", ...rows].join("\n"));

  const options = ["--mode", mode, "--trace-file", getRecordingPath(recordingName), "--triggers-file", triggersFile];
  const { stdout, stderr } = await promisify(execFile)("npm", [
    "run",
    "--silent",
    "replay-trace",
    "--",
    ...options,
  ]).finally(() => rmSync(directory, { recursive: true }));

  const outputRows = stdout
    .trim()
    .split("\n")
    .slice(1)
    .map((line) => line.split(","));
  return { starts: outputRows.map(([timeSec, id]) => ({ id, timeSec: Number(timeSec) })), summary: stderr };
}
