import { jwtDecode } from "jwt-decode";
import { DAY_MS } from "@/constants/units";

/** An account's token lasts 90 days, so it is renewed once it is 10 days old. */
const RENEWAL_WINDOW_MS = 80 * DAY_MS;

export function getTokenUserId(token: string): string {
  return jwtDecode<{ sub: string }>(token).sub;
}

/** The device clock can be wrong, so a past expiry only prompts a renewal: the server decides whether it is valid. */
export function isTokenRenewalDue(token: string, nowMs: number): boolean {
  const expiresAtMs = jwtDecode<{ exp: number }>(token).exp * 1000;
  return expiresAtMs - nowMs < RENEWAL_WINDOW_MS;
}
