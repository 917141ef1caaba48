import * as fc from "fast-check";
import { findExhibitsByNumber, hasKeypadNumber, isNumberPrefix } from "../exhibit-number";

function buildExhibits(...exhibitNumbers: (string | null)[]) {
  return exhibitNumbers.map((exhibitNumber) => ({ exhibitNumber }));
}

it.each([
  ["102", "102"],
  ["A-12", "12"],
  ["1.10", "110"],
  ["007", "7"],
  ["7", "007"],
  ["１０２", "102"],
  ["0", "0"],
])("finds the exhibit labelled %s by the digits %s", (exhibitNumber, digits) => {
  const exhibits = buildExhibits("999", exhibitNumber, null);

  expect(findExhibitsByNumber(exhibits, digits)).toEqual([{ exhibitNumber }]);
});

it("does not match a longer number that starts with the digits", () => {
  expect(findExhibitsByNumber(buildExhibits("1", "10", "101"), "10")).toEqual([{ exhibitNumber: "10" }]);
});

it("returns every exhibit whose number differs only by a letter", () => {
  const matches = findExhibitsByNumber(buildExhibits("12a", "12b", "13"), "12");

  expect(matches).toEqual([{ exhibitNumber: "12a" }, { exhibitNumber: "12b" }]);
});

it("does not match unnumbered exhibits before a digit is typed", () => {
  expect(findExhibitsByNumber(buildExhibits(null, "A"), "")).toEqual([]);
});

it.each([null, "A"])("has no keypad number for the label %s", (exhibitNumber) => {
  expect(hasKeypadNumber({ exhibitNumber })).toBe(false);
});

it("rejects digits that start no exhibit number", () => {
  expect(isNumberPrefix(buildExhibits("101", "201"), "3")).toBe(false);
});

it("accepts every prefix of a printed number", () => {
  const property = fc.property(fc.stringMatching(/^\d{1,8}$/), fc.nat(8), (exhibitNumber, digitCount) => {
    expect(isNumberPrefix(buildExhibits(exhibitNumber), exhibitNumber.slice(0, digitCount))).toBe(true);
  });

  return fc.assert(property, { seed: 1 });
});
