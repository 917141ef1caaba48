export interface Transcript {
  text: string;
  /** In time order. Empty when the transcript has no timing. */
  cues: { startSec: number; endSec: number; text: string }[];
}

/** A cue stays active through the silence after it. Returns -1 before the first cue. */
export function findActiveCueIndex(cues: Transcript["cues"], positionSec: number): number {
  return cues.findLastIndex((cue) => cue.startSec <= positionSec);
}
