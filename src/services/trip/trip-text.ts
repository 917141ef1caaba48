import type { TFunction } from "i18next";
import { getUtcDate } from "@/domain/trip/calendar";
import { getDayStops, listDayIndexes, type Trip, type TripDetails, type TripStop } from "@/domain/trip/trip";
import { joinCaption } from "@/utils/format";
import { formatTimeOfDay } from "@/utils/time-of-day";

/** "Apr 10 – Apr 11, 2027 · 2 days". */
export function formatTripDates(t: TFunction, { startDate, days }: TripDetails): string {
  const start = getUtcDate(startDate);
  const end = getUtcDate(startDate, days - 1);
  const dates = days === 1 ? t("trips.dates.single", { date: start }) : t("trips.dates.range", { start, end });
  return joinCaption(dates, t("trips.dayCount", { count: days }));
}

/** "Day 1". */
export function formatDayName(t: TFunction, dayIndex: number): string {
  return t("trips.dayName", { number: dayIndex + 1 });
}

/** "Saturday, April 10". */
export function formatDayDate(t: TFunction, startDate: string, dayIndex: number): string {
  return t("trips.dates.day", { date: getUtcDate(startDate, dayIndex) });
}

/** A custom place includes its coordinates, since the recipient cannot look up its name. */
function formatStopText(t: TFunction, stop: TripStop, is24Hour: boolean): string {
  const { order, plannedTime, name, kind, lat, lng, note } = stop;
  const time = plannedTime && formatTimeOfDay(t, plannedTime, is24Hour);
  const position = kind === "custom" ? ` (${lat.toFixed(5)}, ${lng.toFixed(5)})` : "";
  const noteLines = note.split("\n").filter(Boolean);
  return [`${order + 1}. ${joinCaption(time, name)}${position}`, ...noteLines].join("\n   ");
}

/** Omits days without stops. */
export function formatTripText(t: TFunction, trip: Trip, is24Hour: boolean): string {
  const paragraphs = [`${trip.name}\n${formatTripDates(t, trip)}`];
  for (const dayIndex of listDayIndexes(trip)) {
    const heading = joinCaption(formatDayName(t, dayIndex), formatDayDate(t, trip.startDate, dayIndex));
    const stopLines = getDayStops(trip, dayIndex).map((stop) => formatStopText(t, stop, is24Hour));
    if (stopLines.length > 0) paragraphs.push([heading, ...stopLines].join("\n"));
  }
  return paragraphs.join("\n\n");
}
