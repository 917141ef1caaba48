import { hash } from "node:crypto";

const DIGEST_LENGTH = 16;
const NOTE_PATTERN = /^\s*NOTE\s+Synthesized speech\.\s+text=(\w+)\s+audio=(\w+)/im;

/** Ties generated cues to their source text and audio, so that an edit or a replacement recording is detected. */
export interface SynthesisNote {
  textDigest: string;
  audioDigest: string;
}

export function computeDigest(content: string | Buffer): string {
  return hash("sha256", content).slice(0, DIGEST_LENGTH);
}

export function formatSynthesisNote(text: string, audio: Buffer): string {
  return `Synthesized speech. text=${computeDigest(text)} audio=${computeDigest(audio)}`;
}

export function parseSynthesisNote(webVtt: string): SynthesisNote | undefined {
  const [, textDigest, audioDigest] = NOTE_PATTERN.exec(webVtt) ?? [];
  return textDigest && audioDigest ? { textDigest, audioDigest } : undefined;
}
