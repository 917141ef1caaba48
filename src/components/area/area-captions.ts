import type { TFunction } from "i18next";
import type { AreaSummary } from "@/api/types";
import { joinCaption } from "@/utils/format";

/** "Museum · Monaco" */
export function formatTypeAndCity(t: TFunction, area: AreaSummary): string {
  return joinCaption(t(`area.types.${area.type}`), area.cityName);
}

/** "13 spots", or "10 exhibits" for a museum. */
export function formatSpotCount(t: TFunction, area: AreaSummary): string {
  return t(area.type === "museum" ? "area.exhibitCount" : "area.spotCount", { count: area.spotCount });
}
