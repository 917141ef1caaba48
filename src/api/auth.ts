import type { Language } from "@/constants/languages";
import type { ApiClient } from "./client";
import type { Schemas } from "./types";

export type IssuedToken = Schemas["Session"];
export type CodeRequestResult = Schemas["CodeRequestResult"];

export function requestSignInCode(api: ApiClient, email: string, language: Language): Promise<CodeRequestResult> {
  return api.callOperation((http) => http.POST("/auth/code/request", { body: { email, language } }));
}

export function verifySignInCode(
  api: ApiClient,
  body: { email: string; code: string; guestToken?: string },
): Promise<IssuedToken> {
  return api.callOperation((http) => http.POST("/auth/code/verify", { body }));
}

export function requestAppleNonce(api: ApiClient): Promise<Schemas["AppleNonce"]> {
  return api.callOperation((http) => http.POST("/auth/apple/nonce"));
}

export function verifyAppleCredential(
  api: ApiClient,
  body: { identityToken: string; authorizationCode: string; guestToken?: string },
): Promise<IssuedToken> {
  return api.callOperation((http) => http.POST("/auth/apple", { body }));
}

export function createGuest(api: ApiClient): Promise<IssuedToken> {
  return api.callOperation((http) => http.POST("/auth/guest"));
}

export function renewToken(api: ApiClient): Promise<IssuedToken> {
  return api.callOperation((http) => http.POST("/auth/refresh"));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.callOperation((http) => http.DELETE("/account"));
}
