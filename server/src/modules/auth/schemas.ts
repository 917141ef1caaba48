import { z } from "zod";
import { languageQuerySchema } from "../../schemas/query-parameters.ts";
import { userSchema } from "../account/schemas.ts";

// One internationalized address. It excludes the delimiters of address lists, display names and comments.
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

// NFKC converts the full-width letters, digits and @ of Chinese input methods to ASCII.
export const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(EMAIL_PATTERN, "must be an email address");

const signInCodeSchema = z
  .string()
  .normalize("NFKC")
  .overwrite((code) => code.replaceAll(/\s/g, ""))
  .regex(/^\d{6}$/, "must be 6 digits");

const guestTokenSchema = z
  .string()
  .max(1000)
  .optional()
  .describe("A guest's token. Its purchases move to the account. An invalid token is ignored.");

export const codeRequestBodySchema = z.object({
  email: emailSchema,
  language: languageQuerySchema.shape.language.describe("The email is Chinese for zh, otherwise English."),
});

export const codeRequestResultSchema = z
  .object({
    expiresInSec: z.int(),
    resendAfterSec: z.int().describe("How long the app should wait before it offers another code."),
  })
  .meta({ id: "CodeRequestResult" });

export const codeVerificationBodySchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  guestToken: guestTokenSchema,
});

export const appleNonceSchema = z.object({ nonce: z.string() }).meta({ id: "AppleNonce" });

export const appleSignInBodySchema = z.object({
  identityToken: z.string().min(1).max(4000),
  authorizationCode: z.string().min(1).max(1000),
  guestToken: guestTokenSchema,
});

export const sessionSchema = z
  .object({ token: z.string().describe("A JWT with the claims sub, iat and exp."), user: userSchema })
  .meta({ id: "Session" });

export type CodeRequestResult = z.infer<typeof codeRequestResultSchema>;
export type Session = z.infer<typeof sessionSchema>;
