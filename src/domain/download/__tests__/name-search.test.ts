import { matchesSearchText } from "../name-search";

const NAMES = ["Musée océanographique", "The Prince’s Museum", "海洋博物馆", "Monte-Carlo"];

it.each(["OCEANO", "musee", " museum  prince's ", "princes", "monte carlo museum", "海洋馆"])("matches %j", (text) => {
  expect(matchesSearchText(NAMES, text)).toBe(true);
});

it.each(["", " - ", "museum paris", "故宫", ".*"])("does not match %j", (text) => {
  expect(matchesSearchText(NAMES, text)).toBe(false);
});
