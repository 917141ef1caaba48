import type { TFunction } from "i18next";

interface TimeParts {
  digits: string;
  /** "AM" or "PM". Null on a 24-hour clock. */
  period: string | null;
}

/** `time` is HH:mm. Its hour can exceed 23, as in opening hours that end after midnight. */
export function getTimeParts(t: TFunction, time: string, is24Hour: boolean): TimeParts {
  if (is24Hour) return { digits: time, period: null };
  const hour = Number(time.slice(0, 2)) % 24;
  return { digits: `${hour % 12 || 12}:${time.slice(3)}`, period: t(hour < 12 ? "trips.time.am" : "trips.time.pm") };
}

/** "14:30" or "2:30 PM". */
export function formatTimeOfDay(t: TFunction, time: string, is24Hour: boolean): string {
  const { digits, period } = getTimeParts(t, time, is24Hour);
  return period === null ? digits : t("trips.time.withPeriod", { digits, period });
}
