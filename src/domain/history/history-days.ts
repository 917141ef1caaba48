import dayjs from "dayjs";

interface HistoryDay<Entry> {
  /** 0 is today, in the device's time zone. */
  daysAgo: number;
  date: Date;
  entries: Entry[];
}

/** `entries` must be sorted by `playedAt`. */
export function groupEntriesByDay<Entry extends { playedAt: string }>(
  entries: Entry[],
  nowMs: number,
): HistoryDay<Entry>[] {
  const today = dayjs(nowMs).startOf("day");
  const days: HistoryDay<Entry>[] = [];
  for (const entry of entries) {
    const date = dayjs(entry.playedAt).startOf("day");
    const daysAgo = today.diff(date, "day");
    const lastDay = days.at(-1);
    if (lastDay?.daysAgo === daysAgo) lastDay.entries.push(entry);
    else days.push({ daysAgo, date: date.toDate(), entries: [entry] });
  }
  return days;
}
