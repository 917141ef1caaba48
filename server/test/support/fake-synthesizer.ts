import { synthesizeNarration } from "../../src/publishing/narration/synthesize-narration.ts";
import { readFixture } from "./read-fixture.ts";

/** Has an English voice only, which takes one second per sentence. */
async function synthesizeSpeech(sentences, language) {
  if (language !== "en") return undefined;
  const cues = sentences.map((text, index) => ({ startSec: index, endSec: index + 1, text }));
  return { audio: readFixture("aac-3s.m4a"), cues };
}

export function runFakeSynthesis(directory) {
  return synthesizeNarration(directory, { synthesizeSpeech, reportProgress: () => undefined });
}
