import { createHmac, timingSafeEqual } from "node:crypto";

const BASE_LIFETIME_SEC = 15 * 60;

function computeSignature(secret: string, unsignedUrl: string, expires: string): string {
  return createHmac("sha256", secret).update(`${unsignedUrl}?expires=${expires}`).digest("hex");
}

/** The lifetime includes `durationSec`, because a player requests ranges until the recording ends. */
export function signMediaUrl(
  secret: string,
  unsignedUrl: string,
  durationSec: number,
): { mediaUrl: string; expiresAt: string } {
  const expiresAtSec = Math.ceil(Date.now() / 1000 + BASE_LIFETIME_SEC + durationSec);
  const signature = computeSignature(secret, unsignedUrl, String(expiresAtSec));
  return {
    mediaUrl: `${unsignedUrl}?expires=${expiresAtSec}&signature=${signature}`,
    expiresAt: new Date(expiresAtSec * 1000).toISOString(),
  };
}

export function isSignatureValid(
  secret: string,
  unsignedUrl: string,
  { expires, signature }: { expires?: string; signature?: string },
): boolean {
  if (expires === undefined || signature === undefined) return false;

  const expected = Buffer.from(computeSignature(secret, unsignedUrl, expires));
  const received = Buffer.from(signature);
  const isAuthentic = received.length === expected.length && timingSafeEqual(received, expected);
  return isAuthentic && Date.now() < Number(expires) * 1000;
}
