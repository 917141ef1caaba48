import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;

/** Catches typing slips only: the server has the full rule. NFKC converts full-width characters to ASCII. */
export function createEmailSchema(errorMessage: string): z.ZodString {
  return z
    .string()
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, errorMessage);
}

/** Keeps the digits of typed or pasted text, up to the length of a code. */
export function extractSignInCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
