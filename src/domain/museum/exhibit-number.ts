import { extractDigits } from "@/utils/digits";

interface NumberedExhibit {
  exhibitNumber: string | null;
}

/** The keypad has only digits, so "A-12", "1.2" and "012" are all typed as 12. */
function normalizeNumber(exhibitNumber: string | null): string {
  const digits = extractDigits(exhibitNumber ?? "");
  return digits.replace(/^0+(?=\d)/, "");
}

export function hasKeypadNumber(exhibit: NumberedExhibit): boolean {
  return normalizeNumber(exhibit.exhibitNumber) !== "";
}

/** Returns several exhibits when their numbers differ only by letters or punctuation. */
export function findExhibitsByNumber<Exhibit extends NumberedExhibit>(exhibits: Exhibit[], digits: string): Exhibit[] {
  if (digits === "") return [];
  const typedNumber = normalizeNumber(digits);
  return exhibits.filter((exhibit) => normalizeNumber(exhibit.exhibitNumber) === typedNumber);
}

/** True while further digits can still lead to an exhibit. */
export function isNumberPrefix(exhibits: NumberedExhibit[], digits: string): boolean {
  const significantDigits = digits.replace(/^0+/, "");
  return exhibits.some((exhibit) => normalizeNumber(exhibit.exhibitNumber).startsWith(significantDigits));
}
