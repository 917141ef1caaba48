import type { NarrationStart, ReplayResult } from "./replay";

function formatCsvValue(value: string): string {
  return /[",\r\n]/.test(value) ? `"${value.replaceAll('"', '""')}"` : value;
}

export function formatStarts(starts: NarrationStart[]): string {
  const rows = starts.map(({ startTimeSec, triggerId }) => `${startTimeSec},${formatCsvValue(triggerId)}`);
  return ["start_time_sec,trigger_id", ...rows].join("\n");
}

export function formatSummary({ starts, fixCountsByStatus }: ReplayResult, triggerCount: number): string {
  const statusCounts = [...fixCountsByStatus].map(([status, fixCount]) => `${status} ${fixCount}`);
  return `${starts.length} of ${triggerCount} triggers played. Fixes by status: ${statusCounts.join(", ")}.`;
}
