import dayjs from "dayjs";
import type { PickerMode } from "./date-time-picker-adapter";

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };
/** A date with no daylight saving transition, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = "2024-01-03";

/** The native pickers take an instant, and show it in the device's time zone. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return dayjs(mode === "date" ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(VALUE_FORMATS[mode]);
}
