import path from "node:path";
import { listDirectory, type DirectoryEntry } from "../../catalog-files/directory.ts";
import type { ProblemReport } from "../../catalog-files/problem-report.ts";
import {
  findNarrationFiles,
  listLanguageDirectories,
  NARRATION_EXTENSIONS,
  readPlainTranscript,
  readTimedTranscript,
  type NarrationFiles,
} from "../../narration/narration-files.ts";
import { computeDigest } from "../../narration/synthesis-note.ts";
import { joinLines } from "../../narration/transcript-text.ts";
import type { Cue } from "../../narration/webvtt.ts";
import { checkUnusedFiles } from "../checks/unused-files.ts";
import { languageSchema } from "../definitions/common-fields.ts";
import { readAudioFile, type SourceRecording } from "../media/recordings.ts";

interface Transcript {
  text: string;
  cues: Cue[];
  isSynthesized: boolean;
}

export interface SourceNarration extends Transcript {
  id: string;
  language: string;
  audio: SourceRecording;
}

interface NarrationRequirements {
  directory: string;
  /** Undefined if the YAML file has no valid value. */
  defaultLanguage: string | undefined;
  trackIds: string[];
}

async function readTranscript(
  files: NarrationFiles,
  audioDigest: string | undefined,
  report: ProblemReport,
): Promise<Transcript | undefined> {
  const { plainTextPath, webVttPath } = files;
  const plainText = plainTextPath && (await readPlainTranscript(plainTextPath));
  if (!webVttPath) return plainText ? { text: plainText, cues: [], isSynthesized: false } : undefined;

  const { cues, note } = await readTimedTranscript(webVttPath);
  const cueText = joinLines(cues.map((cue) => cue.text));
  if (!note) return { text: cueText, cues, isSynthesized: false };

  if (note.audioDigest !== audioDigest) {
    const problem = "cues are ignored because a recording replaced their audio; delete the file or its NOTE line";
    if (audioDigest) report.addWarning(webVttPath, problem);
    return { text: plainText ?? cueText, cues: [], isSynthesized: false };
  }

  if (plainTextPath && plainText && computeDigest(plainText) !== note.textDigest) {
    report.addError(plainTextPath, "text changed after its audio was synthesized; run synthesize-narration");
  }
  return { text: cueText, cues, isSynthesized: true };
}

async function readNarration(
  files: NarrationFiles,
  report: ProblemReport,
): Promise<Omit<SourceNarration, "id" | "language"> | undefined> {
  const { audioPath } = files;
  const transcriptPath = files.webVttPath ?? files.plainTextPath;
  if (audioPath && !transcriptPath) {
    report.addError(audioPath, "has no transcript; add a .txt or .vtt file of the same name");
  }
  if (transcriptPath && !audioPath) {
    report.addError(transcriptPath, "has no audio; add an .m4a or .mp3 file, or run synthesize-narration");
  }

  const audio = audioPath ? await report.collect(() => readAudioFile(audioPath)) : undefined;
  const transcript = await report.collect(() => readTranscript(files, audio?.digest, report));
  if (!audio || !transcript || !transcriptPath) return undefined;

  const lateCue = transcript.cues.find((cue) => Math.floor(cue.startSec) > audio.durationSec);
  if (lateCue) {
    report.addWarning(
      transcriptPath,
      `cue at ${lateCue.startSec} s starts after the audio ends at ${audio.durationSec} s`,
    );
  }
  return { ...transcript, audio };
}

/** Includes the default language even if its directory is missing, since every track is required in it. */
function listFilesByLanguage(
  requirements: NarrationRequirements,
  report: ProblemReport,
): Map<string, DirectoryEntry[]> {
  const filesByLanguage = new Map<string, DirectoryEntry[]>();
  if (requirements.defaultLanguage) filesByLanguage.set(requirements.defaultLanguage, []);
  for (const { path: directory, stem: language } of listLanguageDirectories(listDirectory(requirements.directory))) {
    if (languageSchema.safeParse(language).success) {
      filesByLanguage.set(language, [...(filesByLanguage.get(language) ?? []), ...listDirectory(directory)]);
    } else {
      report.addError(directory, "directory name must be a language code without a region, such as en or zh");
    }
  }
  return filesByLanguage;
}

export async function readNarrations(
  requirements: NarrationRequirements,
  report: ProblemReport,
): Promise<SourceNarration[]> {
  const narrations: SourceNarration[] = [];
  for (const [language, entries] of listFilesByLanguage(requirements, report)) {
    checkUnusedFiles(entries, { ids: requirements.trackIds, extensions: NARRATION_EXTENSIONS }, report);
    for (const id of requirements.trackIds) {
      const files = await report.collect(() => findNarrationFiles(entries, id));
      if (!files) continue;
      if (language === requirements.defaultLanguage && !Object.values(files).some(Boolean)) {
        const expectedPath = path.join(requirements.directory, "narration", language, `${id}.txt`);
        report.addError(expectedPath, "file is missing; every track needs narration in defaultLanguage");
      }
      const narration = await readNarration(files, report);
      if (narration) narrations.push({ ...narration, id, language });
    }
  }
  return narrations;
}
