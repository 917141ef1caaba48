/** The digits of `text`. NFKC converts full-width digits to ASCII. */
export function extractDigits(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "");
}
