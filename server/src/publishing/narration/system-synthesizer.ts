import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { parseFile } from "music-metadata";
import { OperatorError } from "../../operator-error.ts";
import { formatFestivalScript, type Utterance } from "./festival-script.ts";
import type { Speech } from "./synthesize-narration.ts";
import type { Cue } from "./webvtt.ts";

/** Louder targets clip espeak-ng's output. */
const LOUDNESS_FILTER = "loudnorm=I=-19:TP=-4";
const AAC_ARGUMENTS = [
  "-ac",
  "1",
  "-ar",
  "22050",
  "-c:a",
  "aac",
  "-b:a",
  "24k",
  "-movflags",
  "+faststart",
  "-bitexact",
];

type Voice = (utterances: Utterance[], workDirectory: string) => Promise<void>;

async function runProgram(program: string, programArguments: string[], workDirectory: string): Promise<void> {
  try {
    await promisify(execFile)(program, programArguments, { cwd: workDirectory });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(code === "ENOENT" ? `synthesize-narration needs ${program} on PATH.` : message);
  }
}

async function speakEnglish(utterances: Utterance[], workDirectory: string): Promise<void> {
  await fs.writeFile(path.join(workDirectory, "speech.scm"), formatFestivalScript(utterances));
  await runProgram("festival", ["--batch", "speech.scm"], workDirectory);
}

async function speakMandarin(utterances: Utterance[], workDirectory: string): Promise<void> {
  for (const { text, waveName } of utterances) {
    await fs.writeFile(path.join(workDirectory, "sentence.txt"), text);
    // The plain `cmn` voice reads tone digits as English numbers.
    await runProgram("espeak-ng", ["-v", "cmn-latn-pinyin", "-f", "sentence.txt", "-w", waveName], workDirectory);
  }
}

const VOICES = new Map<string, Voice>([
  ["en", speakEnglish],
  ["zh", speakMandarin],
]);

async function measureCues(utterances: Utterance[], workDirectory: string): Promise<Cue[]> {
  const cues: Cue[] = [];
  for (const { text, waveName } of utterances) {
    const { format } = await parseFile(path.join(workDirectory, waveName));
    const startSec = cues.at(-1)?.endSec ?? 0;
    cues.push({ startSec, endSec: startSec + (format.duration ?? 0), text });
  }
  return cues;
}

async function encodeAudio(utterances: Utterance[], workDirectory: string): Promise<Buffer> {
  const concatList = utterances.map(({ waveName }) => `file ${waveName}`).join("\n");
  await fs.writeFile(path.join(workDirectory, "waves.txt"), concatList);
  const inputArguments = ["-v", "error", "-nostdin", "-f", "concat", "-i", "waves.txt"];
  await runProgram(
    "ffmpeg",
    [...inputArguments, "-af", LOUDNESS_FILTER, ...AAC_ARGUMENTS, "speech.m4a"],
    workDirectory,
  );
  return fs.readFile(path.join(workDirectory, "speech.m4a"));
}

/** Speaks each sentence separately, which makes the cue times exact. */
export async function synthesizeSpeech(sentences: string[], language: string): Promise<Speech | undefined> {
  const speak = VOICES.get(language);
  if (!speak) return undefined;

  const utterances = sentences.map((text, index) => ({ text, waveName: `${index}.wav` }));
  await using workDirectory = await fs.mkdtempDisposable(path.join(os.tmpdir(), "waytale-speech-"));
  await speak(utterances, workDirectory.path);
  return {
    cues: await measureCues(utterances, workDirectory.path),
    audio: await encodeAudio(utterances, workDirectory.path),
  };
}
