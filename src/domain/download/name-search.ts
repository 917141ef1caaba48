const ACCENT_AND_APOSTROPHE_PATTERN = /[\u0300-\u036f]|['’]/g;
/** Chinese has no spaces, so each character is a term. */
const HAN_CHARACTER_PATTERN = /[\u3400-\u9fff]/g;
const SEPARATOR_PATTERN = /[\s\-–.,;:!?()"“”/·、。]+/;

function splitTerms(text: string): string[] {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_AND_APOSTROPHE_PATTERN, "")
    .replace(HAN_CHARACTER_PATTERN, " $& ")
    .split(SEPARATOR_PATTERN)
    .filter((term) => term !== "");
}

/** True when each term of `searchText` occurs in one of `names`, ignoring case, accents and punctuation. */
export function matchesSearchText(names: string[], searchText: string): boolean {
  const searchTerms = splitTerms(searchText);
  const normalizedNames = names.flatMap(splitTerms).join(" ");
  return searchTerms.length > 0 && searchTerms.every((term) => normalizedNames.includes(term));
}
