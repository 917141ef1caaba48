import { i18n } from "@/i18n/i18n";
import { formatTimeOfDay } from "../time-of-day";

it.each([
  ["en", "00:05", "12:05\u00a0AM"],
  ["en", "09:00", "9:00\u00a0AM"],
  ["en", "12:00", "12:00\u00a0PM"],
  ["en", "23:45", "11:45\u00a0PM"],
  ["en", "26:00", "2:00\u00a0AM"],
  ["zh", "14:30", "下午2:30"],
])("in %s formats %s for a 12-hour clock", (language, time, expectedText) => {
  expect(formatTimeOfDay(i18n.getFixedT(language), time, false)).toBe(expectedText);
});

it("keeps HH:mm on a 24-hour clock", () => {
  expect(formatTimeOfDay(i18n.t, "09:00", true)).toBe("09:00");
});
