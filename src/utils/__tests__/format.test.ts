import { i18n } from "@/i18n/i18n";
import { formatBytes, formatDistance, formatDuration, formatPlaybackTime } from "../format";

const t = i18n.getFixedT("en");

it.each([
  [23, "25 m"],
  [214, "210 m"],
  [996, "1 km"],
  [1440, "1.4 km"],
  [6_412_300, "6,412 km"],
])("formats %d m as %s", (distanceM, expectedText) => {
  expect(formatDistance(t, distanceM, "kilometers")).toBe(expectedText);
});

it.each([
  [30, "100 ft"],
  [3219, "2 mi"],
])("formats %d m as %s for a user of miles", (distanceM, expectedText) => {
  expect(formatDistance(t, distanceM, "miles")).toBe(expectedText);
});

it("formats a distance in Chinese", () => {
  expect(formatDistance(i18n.getFixedT("zh"), 1440, "kilometers")).toBe("1.4 公里");
});

it.each([
  [10, "1 min"],
  [3590, "1 h"],
  [5400, "1 h 30 min"],
])("formats a duration of %d s as %s", (durationSec, expectedText) => {
  expect(formatDuration(t, durationSec)).toBe(expectedText);
});

it.each([
  [0, "0\u00a0MB"],
  [20_000, "0.1\u00a0MB"],
  [4_240_000, "4.2\u00a0MB"],
  [1_500_000_000, "1.5\u00a0GB"],
])("formats %d bytes as %s", (byteCount, expectedText) => {
  expect(formatBytes(t, byteCount)).toBe(expectedText);
});

it.each([
  [65.9, "1:05"],
  [-1, "0:00"],
])("formats a playback time of %d s as %s", (timeSec, expectedText) => {
  expect(formatPlaybackTime(timeSec)).toBe(expectedText);
});
