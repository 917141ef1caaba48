import type { TFunction } from "i18next";
import { ApiError, NetworkError } from "@/api/errors";
import type { Messages } from "@/i18n/translation";

type MessageKey = keyof Messages["account"]["signInErrors"];

const MESSAGE_KEYS: Partial<Record<ApiError["code"], MessageKey>> = {
  invalid_request: "invalidEmail",
  code_incorrect: "incorrectCode",
  code_expired: "expiredCode",
  too_many_attempts: "tooManyAttempts",
  rate_limited: "rateLimited",
  mail_unavailable: "mailUnavailable",
  apple_token_invalid: "appleFailed",
  apple_unavailable: "appleFailed",
};

export function getSignInErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t("account.signInErrors.unreachable");
  const messageKey = error instanceof ApiError ? MESSAGE_KEYS[error.code] : undefined;
  return t(`account.signInErrors.${messageKey ?? "unexpected"}`);
}
