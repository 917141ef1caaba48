import type { TFunction } from "i18next";
import type { Facility } from "@/api/types";

/** An unnamed facility is called by its kind. */
export function getFacilityName(t: TFunction, facility: Facility): string {
  return facility.name ?? t(`guide.facilities.${facility.kind}`);
}
