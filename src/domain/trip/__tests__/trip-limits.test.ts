import { buildFullDays, buildTrip, TRIP_DETAILS } from "@/test/builders/trip";
import { appendNameSuffix, assertTripLimits, createStopDetailsSchema, createTripDetailsSchema } from "../trip-limits";

const MESSAGES = { nameRequired: "required", formatTooLong: (maxLength: number) => `at most ${maxLength}` };

it.each([
  ["60 emoji", "🚗".repeat(60), undefined],
  ["61 emoji", "🚗".repeat(61), "at most 60"],
  ["60 letters between spaces", ` ${"a".repeat(60)} `, undefined],
  ["only spaces", " \u3000 ", "required"],
])("validates a trip name of %s", (_, name, expectedMessage) => {
  const { error } = createTripDetailsSchema(MESSAGES).safeParse({ ...TRIP_DETAILS, name });

  expect(error?.issues[0].message).toBe(expectedMessage);
});

it.each([
  [200, undefined],
  [201, "at most 200"],
])("validates a note of %d emoji", (length, expectedMessage) => {
  const details = { name: "Lunch", plannedTime: null, note: "🍋".repeat(length) };

  const { error } = createStopDetailsSchema(MESSAGES).safeParse(details);

  expect(error?.issues[0].message).toBe(expectedMessage);
});

it("accepts 30 days of 20 stops", () => {
  expect(() => assertTripLimits(buildTrip(buildFullDays(30)))).not.toThrow();
});

it("refuses a 31st day", () => {
  expect(() => assertTripLimits(buildTrip([], { days: 31 }))).toThrow("days must be at most 30, received 31");
});

it("truncates a name by code points to fit its suffix", () => {
  expect(appendNameSuffix("🚗".repeat(60), " (copy)")).toBe(`${"🚗".repeat(53)} (copy)`);
});
