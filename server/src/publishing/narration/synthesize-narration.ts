import fs from "node:fs/promises";
import path from "node:path";
import pMap from "p-map";
import { CatalogFileError } from "../catalog-files/catalog-file-error.ts";
import { filterFiles, listDirectory, type DirectoryEntry } from "../catalog-files/directory.ts";
import { ProblemReport } from "../catalog-files/problem-report.ts";
import {
  findNarrationFiles,
  listLanguageDirectories,
  readPlainTranscript,
  readTimedTranscript,
  type NarrationFiles,
} from "./narration-files.ts";
import { computeDigest, formatSynthesisNote } from "./synthesis-note.ts";
import { joinLines, splitSentences } from "./transcript-text.ts";
import { formatWebVtt, type Cue } from "./webvtt.ts";

/** A catalog holds narration two levels down, as in `areas/ID/narration`. */
const MAX_SEARCH_DEPTH = 2;
const TRACK_CONCURRENCY = 2;

export interface Speech {
  /** AAC in an M4A container. */
  audio: Buffer;
  cues: Cue[];
}

interface SynthesisOptions {
  /** Resolves to undefined if `language` has no voice. */
  synthesizeSpeech: (sentences: string[], language: string) => Promise<Speech | undefined>;
  reportProgress: (message: string) => void;
}

function findLanguageDirectories(directory: string, remainingDepth: number): DirectoryEntry[] {
  const entries = listDirectory(directory);
  const languageDirectories = listLanguageDirectories(entries);
  if (languageDirectories.length > 0 || remainingDepth === 0) return languageDirectories;
  return entries
    .filter((entry) => entry.isDirectory)
    .flatMap((subdirectory) => findLanguageDirectories(subdirectory.path, remainingDepth - 1));
}

/** Returns undefined if the track has a recording, or synthesized audio whose text is unchanged. */
async function readPendingText({ audioPath, plainTextPath, webVttPath }: NarrationFiles): Promise<string | undefined> {
  const timedTranscript = webVttPath ? await readTimedTranscript(webVttPath) : undefined;
  const note = timedTranscript?.note;

  if (audioPath) {
    const isSynthesized = note?.audioDigest === computeDigest(await fs.readFile(audioPath));
    if (!isSynthesized || !plainTextPath) return undefined;
    const text = await readPlainTranscript(plainTextPath);
    return computeDigest(text) === note.textDigest ? undefined : text;
  }

  if (plainTextPath) return readPlainTranscript(plainTextPath);
  return timedTranscript && joinLines(timedTranscript.cues.map((cue) => cue.text));
}

async function backUpAuthoredCues(webVttPath: string): Promise<void> {
  const { note } = await readTimedTranscript(webVttPath);
  if (!note) await fs.copyFile(webVttPath, `${webVttPath}.bak`);
}

/** Returns whether it wrote audio. */
async function synthesizeTrack(directory: DirectoryEntry, id: string, options: SynthesisOptions): Promise<boolean> {
  const files = findNarrationFiles(listDirectory(directory.path), id);
  const text = await readPendingText(files);
  if (text === undefined) return false;

  const language = directory.stem;
  const audioPath = files.audioPath ?? path.join(directory.path, `${id}.m4a`);
  const sentences = splitSentences(text);
  if (sentences.length === 0) throw new CatalogFileError(audioPath, "cannot be synthesized: the text has no words");
  const speech = await options.synthesizeSpeech(sentences, language);
  if (!speech) throw new CatalogFileError(audioPath, `cannot be synthesized: language "${language}" has no voice`);

  if (files.webVttPath) await backUpAuthoredCues(files.webVttPath);

  // Cues first: after an interruption, audio without its note would pass for a recording.
  await fs.rm(audioPath, { force: true });
  const webVtt = formatWebVtt(speech.cues, formatSynthesisNote(text, speech.audio));
  await fs.writeFile(files.webVttPath ?? path.join(directory.path, `${id}.vtt`), webVtt);
  await fs.writeFile(audioPath, speech.audio);
  options.reportProgress(`${audioPath} (${Math.round(speech.cues.at(-1)?.endSec ?? 0)} s)`);
  return true;
}

/** Returns the number of tracks that it wrote. A track with a problem is reported after the others are written. */
export async function synthesizeNarration(rootDirectory: string, options: SynthesisOptions): Promise<number> {
  const tracks = findLanguageDirectories(rootDirectory, MAX_SEARCH_DEPTH).flatMap((directory) => {
    const transcripts = filterFiles(listDirectory(directory.path), [".txt", ".vtt"]);
    return [...new Set(transcripts.map((file) => file.stem))].map((id) => ({ directory, id }));
  });
  if (tracks.length === 0) throw new CatalogFileError(rootDirectory, "has no transcript at narration/LANGUAGE/ID.txt");

  const report = new ProblemReport(rootDirectory);
  const results = await pMap(
    tracks,
    ({ directory, id }) => report.collect(() => synthesizeTrack(directory, id, options)),
    { concurrency: TRACK_CONCURRENCY },
  );
  report.assertNoErrors();
  return results.filter(Boolean).length;
}
