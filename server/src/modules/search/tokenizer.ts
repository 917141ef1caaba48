/** Letters that Unicode normalization does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
};

const IGNORED_CHARACTER_PATTERN = /[\p{M}'’ʻ]/gu;
const NON_ASCII_CHARACTER_PATTERN = /\P{ASCII}/gu;
const UNSPACED_CHARACTER_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const TERM_PATTERN = /[\p{L}\p{N}]+/gu;

/** Returns lower-case terms without accents. Each Chinese or Japanese character is a term of its own. */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replace(NON_ASCII_CHARACTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTER_PATTERN, " $& ");
  return normalizedText.match(TERM_PATTERN) ?? [];
}
