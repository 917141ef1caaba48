import { CatalogFileError } from "../catalog-files/catalog-file-error.ts";
import { findFile, listSubdirectory, type DirectoryEntry } from "../catalog-files/directory.ts";
import { readTextFile } from "../catalog-files/text-file.ts";
import { parseSynthesisNote, type SynthesisNote } from "./synthesis-note.ts";
import { normalizePlainText } from "./transcript-text.ts";
import { parseWebVtt, type Cue } from "./webvtt.ts";

const MAX_TRANSCRIPT_SIZE_MB = 0.2;
/** Includes formats that the importer refuses, so that it names them and the synthesizer treats them as recordings. */
const AUDIO_EXTENSIONS = ".m4a .mp3 .aac .aif .aiff .amr .caf .flac .ogg .opus .wav .webm .wma".split(" ");

export const NARRATION_EXTENSIONS = [".txt", ".vtt", ...AUDIO_EXTENSIONS];

/** The files of one track in one language. */
export interface NarrationFiles {
  audioPath: string | undefined;
  plainTextPath: string | undefined;
  webVttPath: string | undefined;
}

/** The `stem` of each returned directory is its language. */
export function listLanguageDirectories(contentEntries: DirectoryEntry[]): DirectoryEntry[] {
  return listSubdirectory(contentEntries, "narration").filter((entry) => entry.isDirectory);
}

export function findNarrationFiles(languageEntries: DirectoryEntry[], id: string): NarrationFiles {
  return {
    audioPath: findFile(languageEntries, id, AUDIO_EXTENSIONS),
    plainTextPath: findFile(languageEntries, id, [".txt"]),
    webVttPath: findFile(languageEntries, id, [".vtt"]),
  };
}

export async function readPlainTranscript(filePath: string): Promise<string> {
  const text = normalizePlainText(await readTextFile(filePath, MAX_TRANSCRIPT_SIZE_MB));
  if (text === "") throw new CatalogFileError(filePath, "transcript is empty");
  if (text.startsWith(String.raw`{\rtf`)) throw new CatalogFileError(filePath, "must be plain text, received RTF");
  if (text.startsWith("WEBVTT")) throw new CatalogFileError(filePath, "holds WebVTT; change its extension to .vtt");
  return text;
}

export async function readTimedTranscript(filePath: string): Promise<{ cues: Cue[]; note: SynthesisNote | undefined }> {
  const text = await readTextFile(filePath, MAX_TRANSCRIPT_SIZE_MB);
  return { cues: parseWebVtt(filePath, text), note: parseSynthesisNote(text) };
}
