import { getRoadPosition } from "@/test/builders/drive-story";
import { buildFix } from "@/test/builders/fix";
import { formatStarts, formatSummary } from "../output";
import { replayTrace } from "../replay";

function buildTrigger(id: string, distanceM: number, { radiusM = 30, durationSec = 60 } = {}) {
  return { id, ...getRoadPosition(distanceM), radiusM, durationSec };
}

function buildTraceFix(timeSec: number, distanceM: number, measurements = {}) {
  return buildFix({ timestampMs: timeSec * 1000, ...getRoadPosition(distanceM), ...measurements });
}

it("reports a start on the trace's own time scale", async () => {
  const fixes = [buildTraceFix(1000, 0), buildTraceFix(1002.5, 80)];

  const { starts } = await replayTrace("walk", fixes, [buildTrigger("a", 100)]);

  expect(starts).toEqual([{ startTimeSec: 1002.5, triggerId: "a" }]);
});

it.each([
  ["between two fixes", [buildTraceFix(300, 500)]],
  ["after the last fix", []],
])("starts a queued spot when the previous one ends %s", async (_, laterFixes) => {
  const fixes = [buildTraceFix(0, 0), buildTraceFix(10, 100), ...laterFixes];
  const triggers = [buildTrigger("a", 0, { durationSec: 75.25 }), buildTrigger("b", 100)];

  const { starts } = await replayTrace("walk", fixes, triggers);

  expect(starts.map(({ startTimeSec }) => startTimeSec)).toEqual([0, 75.25]);
});

it("keeps one visit during an hour away from every spot", async () => {
  const fixes = [buildTraceFix(0, 0), buildTraceFix(600, 5000), buildTraceFix(4200, 9000), buildTraceFix(4800, 0)];

  const { starts } = await replayTrace("walk", fixes, [buildTrigger("a", 0)]);

  expect(starts).toHaveLength(1);
});

it("starts the second story of a drive 90 s after the first ends", async () => {
  const fixes = Array.from({ length: 200 }, (_, timeSec) => buildTraceFix(timeSec, timeSec * 20, { speedMps: 20 }));
  const triggers = [buildTrigger("a", 2190, { radiusM: 2000 }), buildTrigger("b", 3000, { radiusM: 2000 })];

  const { starts } = await replayTrace("drive", fixes, triggers);

  expect(formatStarts(starts)).toBe("start_time_sec,trigger_id\n10,a\n160,b");
});

it("says in the summary why fixes triggered nothing", async () => {
  const fixes = [buildTraceFix(5, 0, { accuracyM: 80 }), buildTraceFix(4, 0)];

  const result = await replayTrace("walk", fixes, [buildTrigger("a", 0)]);

  expect(formatSummary(result, 1)).toBe("0 of 1 triggers played. Fixes by status: weak-gps 1, out-of-order 1.");
});

it("quotes an id that contains a comma or a quote", () => {
  const csv = formatStarts([{ startTimeSec: 1, triggerId: 'Gate, "north"' }]);

  expect(csv).toBe('start_time_sec,trigger_id\n1,"Gate, ""north"""');
});
