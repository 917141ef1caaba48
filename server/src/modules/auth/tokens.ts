import type { JWT } from "@fastify/jwt";
import type { User } from "../account/schemas.ts";

const ACCOUNT_TOKEN_LIFETIME = "90d";
// A guest has no other credential, so an expired token would lose the guest's purchases.
const GUEST_TOKEN_LIFETIME = "3650d";

export function signToken(jwt: JWT, user: User): string {
  const expiresIn = user.provider === "guest" ? GUEST_TOKEN_LIFETIME : ACCOUNT_TOKEN_LIFETIME;
  return jwt.sign({ sub: user.id }, { expiresIn });
}

/** Returns the user id, or null when `token` is absent, malformed, wrongly signed or expired. */
export function verifyToken(jwt: JWT, token: string | undefined): string | null {
  if (token === undefined) return null;
  try {
    return jwt.verify<{ sub: string }>(token).sub;
  } catch {
    return null;
  }
}
