const RESUME_MARGIN_SEC = 3;

/** False when `positionSec` is within `RESUME_MARGIN_SEC` of either end. */
export function isResumable({ positionSec, durationSec }: { positionSec: number; durationSec: number }): boolean {
  return positionSec >= RESUME_MARGIN_SEC && positionSec <= durationSec - RESUME_MARGIN_SEC;
}
