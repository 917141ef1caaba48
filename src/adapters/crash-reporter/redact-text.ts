const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\?[^\s"']+/g, "?[query]"],
  [/\bBearer\s+\S+|\beyJ[\w-]*\.[\w-]+\.[\w-]*/gi, "[token]"],
  [/[^\s"'<>(),:]{1,64}(?:@|%40)[^\s"'<>(),]+/g, "[email]"],
  [/-?\d{1,3}\.\d{2,}/g, "[number]"],
  [/\b\d{3} ?\d{3}\b/g, "[code]"],
];

const MAX_TEXT_LENGTH = 1000;

/** Removes whatever could be a query string, a token, an email address, a coordinate or a sign-in code. */
export function redactText(text: string): string {
  let redactedText = text;
  for (const [pattern, replacement] of REDACTIONS) redactedText = redactedText.replace(pattern, replacement);
  return redactedText.slice(0, MAX_TEXT_LENGTH);
}
