import { z } from "zod";
import { extractDigits } from "@/utils/digits";

export const SIGN_IN_CODE_LENGTH = 6;

/** Checks only the basic format: the server has the full rule. NFKC converts full-width characters to ASCII. */
export function createEmailSchema(errorMessage: string): z.ZodString {
  return z
    .string()
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, errorMessage);
}

/** Keeps the first digits of the field's text. A whole code pasted after `previousCode` replaces it. */
export function extractSignInCode(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : "";
  const codeDigits = appendedDigits.length >= SIGN_IN_CODE_LENGTH ? appendedDigits : digits;
  return codeDigits.slice(0, SIGN_IN_CODE_LENGTH);
}
