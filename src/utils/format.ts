import type { TFunction } from "i18next";
import { BYTES_PER_MEGABYTE } from "@/constants/units";

export type DistanceUnit = "kilometers" | "miles";

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

/** One decimal below 10, none from there on. */
function roundForDisplay(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Steps of 5 below 100 and of 10 from there on, since GPS is no more precise. */
function roundShortDistance(value: number): number {
  const step = value < 100 ? 5 : 10;
  return Math.round(value / step) * step;
}

export function formatDistance(t: TFunction, distanceM: number, unit: DistanceUnit): string {
  if (unit === "miles") {
    const feet = roundShortDistance(distanceM / METERS_PER_FOOT);
    if (feet < 1000) return t("units.feet", { value: feet });
    return t("units.miles", { value: roundForDisplay(distanceM / METERS_PER_MILE) });
  }
  const meters = roundShortDistance(distanceM);
  if (meters < 1000) return t("units.meters", { value: meters });
  return t("units.kilometers", { value: roundForDisplay(distanceM / 1000) });
}

/** Whole minutes, at least one: "45 min", "1 h 30 min". */
export function formatDuration(t: TFunction, durationSec: number): string {
  const totalMinutes = Math.max(1, Math.round(durationSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("units.minutes", { minutes });
  return minutes === 0 ? t("units.hours", { hours }) : t("units.hoursAndMinutes", { hours, minutes });
}

/** Only zero bytes are shown as "0 MB". */
export function formatBytes(t: TFunction, byteCount: number): string {
  const megabytes = byteCount === 0 ? 0 : Math.max(0.1, roundForDisplay(byteCount / BYTES_PER_MEGABYTE));
  if (megabytes < 1000) return t("units.megabytes", { value: megabytes });
  return t("units.gigabytes", { value: roundForDisplay(megabytes / 1000) });
}

/** A media position or length: "1:05". */
export function formatPlaybackTime(timeSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(timeSec));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}

/** Joins the non-empty parts of a caption: "Museum · 10 exhibits". */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
