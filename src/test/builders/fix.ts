import type { LocationFix } from "@/domain/location/fix";
import { AREA_CENTER } from "./catalog";

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...AREA_CENTER, accuracyM: 5, speedMps: null, headingDeg: null, timestampMs: 0, ...overrides };
}
