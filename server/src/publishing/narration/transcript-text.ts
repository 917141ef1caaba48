const CJK_CHARACTER = String.raw`[\p{Script=Han}\u3001-\u30FF\uFF00-\uFFEF]`;
const BREAK_BETWEEN_CJK = new RegExp(String.raw`(?<=${CJK_CHARACTER}[”’]?)\n(?=[“‘]?${CJK_CHARACTER})`, "gu");
/** `Intl.Segmenter` ends a sentence after "St." or an initial when a capital follows. */
const ABBREVIATION_END = /(^|[\s(])(St|Ste|Mt|Mr|Mrs|Ms|Dr|Prof|Gen|Capt|[A-HJ-UWYZ])\.\s*$/;

/** Chinese has no space between words, so a line break between two CJK characters joins without one. */
export function joinLines(lines: string[]): string {
  const text = lines.map((line) => line.trim()).join("\n");
  return text.replaceAll(BREAK_BETWEEN_CJK, "").replaceAll(/\s+/g, " ").trim();
}

/** Unwraps each paragraph and separates paragraphs by one empty line. */
export function normalizePlainText(text: string): string {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => joinLines(paragraph.split("\n")));
  return paragraphs.filter((paragraph) => paragraph !== "").join("\n\n");
}

export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let sentence = "";
  for (const { segment } of new Intl.Segmenter("en", { granularity: "sentence" }).segment(text)) {
    sentence += segment;
    if (ABBREVIATION_END.test(sentence)) continue;
    sentences.push(sentence.trim());
    sentence = "";
  }
  return [...sentences, sentence.trim()].filter((candidate) => /[\p{L}\p{N}]/u.test(candidate));
}
