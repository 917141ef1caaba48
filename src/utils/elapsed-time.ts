/** The absolute value keeps a clock that is set back by an hour from extending an interval by that hour. */
export function getElapsedMs(sinceMs: number, nowMs: number): number {
  return Math.abs(nowMs - sinceMs);
}
