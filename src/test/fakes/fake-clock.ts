export function createFakeClock(startTime = "2027-04-10T09:00:00.000Z") {
  let nowMs = Date.parse(startTime);
  return {
    getNowMs: () => nowMs,
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
