import { i18n } from "@/i18n/i18n";
import { deduplicateCredits, formatCuisine, formatOpeningHours } from "../place-text";

it.each([
  ["en", "steak_house; French", "Steak, French"],
  ["en", "fish_and_chips", "Fish and chips"],
  ["en", "pizza;italian;burger;sushi", "Pizza, Italian, Burgers"],
  ["zh", "hotpot;noodle", "火锅、面食"],
])("in %s formats the cuisine %j", (language, cuisine, expectedText) => {
  expect(formatCuisine(i18n.getFixedT(language), cuisine)).toBe(expectedText);
});

it.each([
  ["en", "Mo-Fr 12:00-14:00,19:00-22:00; Su off", "Mon–Fri 12:00–14:00, 19:00–22:00\nSun closed"],
  ["en", "24/7", "Always open"],
  ["en", "Mondays only", "Mondays only"],
  ["zh", "Apr-Oct 09:00-sunset", "4月至10月 09:00至日落"],
  ["zh", "Sa 09:00-17:00", "周六 09:00至17:00"],
])("in %s formats the opening hours %j", (language, openingHours, expectedText) => {
  expect(formatOpeningHours(i18n.getFixedT(language), openingHours, true)).toBe(expectedText);
});

it("formats opening hours for a 12-hour clock", () => {
  expect(formatOpeningHours(i18n.getFixedT("en"), "19:00-24:00", false)).toBe("7:00\u00a0PM–12:00\u00a0AM");
});

it("omits a credit that is repeated or part of a longer one", () => {
  const credits = deduplicateCredits(["© OSM", "Positions © OSM", "Tourist office", "Tourist office"]);

  expect(credits).toEqual(["Positions © OSM", "Tourist office"]);
});
