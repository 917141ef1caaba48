const RESUME_MARGIN_SEC = 3;

/** A position within the margin of either end is not worth resuming from. */
export function isResumable({ positionSec, durationSec }: { positionSec: number; durationSec: number }): boolean {
  return positionSec >= RESUME_MARGIN_SEC && positionSec <= durationSec - RESUME_MARGIN_SEC;
}
