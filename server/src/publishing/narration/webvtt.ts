import { decodeHTML, escapeText } from "entities";
import { CatalogFileError } from "../catalog-files/catalog-file-error.ts";
import { joinLines } from "./transcript-text.ts";

const TIMESTAMP = String.raw`(?:\d+:)?[0-5]?\d:[0-5]\d(?:[.,]\d{1,3})?`;
const TIMING_PATTERN = new RegExp(String.raw`^(${TIMESTAMP})\s*-->\s*(${TIMESTAMP})(?:\s|$)`);
/** Also matches an arrow that was mistyped or replaced by a word processor. */
const INTENDED_TIMING_PATTERN = /-->|^\d+:[\d:.,]+\s*[-–—→>]+\s*\d+:[\d:.,]+$/;
const COMMENT_PATTERN = /^(NOTE|STYLE|REGION)(\s|$)/;
const CUE_TAG_PATTERN = /<\/?(?:[cibuv]|lang|ruby|rt)(?:[.\s][^<>]*)?>|<[\d:.]+>/gi;

export interface Cue {
  startSec: number;
  endSec: number;
  text: string;
}

interface CueBlock {
  lineNumber: number;
  timingLine: string;
  textLines: string[];
}

function parseTimestamp(timestamp: string): number {
  const [seconds = 0, minutes = 0, hours = 0] = timestamp.replace(",", ".").split(":").reverse().map(Number);
  return Math.round((hours * 3600 + minutes * 60 + seconds) * 1000) / 1000;
}

function formatTimestamp(timeSec: number): string {
  return new Date(Math.round(timeSec * 1000)).toISOString().slice(11, 23);
}

/** An identifier precedes a timing line. Unless it is a number, it also follows an empty line. */
function isCueIdentifier(lines: string[], index: number): boolean {
  const [line = "", nextLine = "", lineAfterNext = ""] = lines.slice(index, index + 3);
  const isNumber = /^\d+$/.test(line);
  const followsEmptyLine = lines[index - 1] === "";
  if (nextLine === "") return isNumber && followsEmptyLine && TIMING_PATTERN.test(lineAfterNext);
  return (isNumber || followsEmptyLine) && TIMING_PATTERN.test(nextLine);
}

/** A cue starts at its timing line, not at an empty line: a strict parser drops the text after a stray empty line. */
function splitCueBlocks(text: string): CueBlock[] {
  const lines = text.split("\n").map((line) => line.trim());
  const blocks: CueBlock[] = [];
  let isInComment = false;
  for (const [index, line] of lines.entries()) {
    const textLines = blocks.at(-1)?.textLines ?? [];
    if (line === "") {
      isInComment = false;
    } else if (INTENDED_TIMING_PATTERN.test(line)) {
      blocks.push({ lineNumber: index + 1, timingLine: line, textLines: [] });
      isInComment = false;
    } else if (isInComment || (lines[index - 1] === "" && COMMENT_PATTERN.test(line))) {
      isInComment = true;
    } else if (textLines.length === 0 || !isCueIdentifier(lines, index)) {
      textLines.push(line);
    }
  }
  return blocks;
}

/** Returns the cues in order of start time, as plain text. */
export function parseWebVtt(filePath: string, text: string): Cue[] {
  const cues: Cue[] = [];
  const problems: string[] = [];
  for (const { lineNumber, timingLine, textLines } of splitCueBlocks(text)) {
    const [startSec, endSec] = TIMING_PATTERN.exec(timingLine)?.slice(1).map(parseTimestamp) ?? [];
    const cueText = decodeHTML(joinLines(textLines.map((line) => line.replaceAll(CUE_TAG_PATTERN, ""))));
    if (startSec === undefined || endSec === undefined) {
      problems.push(`line ${lineNumber}: cue timing must be like 00:01.000 --> 00:04.500, received "${timingLine}"`);
    } else if (endSec <= startSec) {
      problems.push(`line ${lineNumber}: cue must end after it starts, received "${timingLine}"`);
    } else if (cueText !== "") {
      cues.push({ startSec, endSec, text: cueText });
    }
  }
  if (problems.length > 0) throw new CatalogFileError(filePath, problems);
  if (cues.length === 0) throw new CatalogFileError(filePath, "has no WebVTT cues; save untimed text as .txt");
  return cues.toSorted((first, second) => first.startSec - second.startSec);
}

export function formatWebVtt(cues: Cue[], note: string): string {
  const cueBlocks = cues.map(
    (cue) => `${formatTimestamp(cue.startSec)} --> ${formatTimestamp(cue.endSec)}\n${escapeText(cue.text)}`,
  );
  return `${["WEBVTT", `NOTE ${note}`, ...cueBlocks].join("\n\n")}\n`;
}
