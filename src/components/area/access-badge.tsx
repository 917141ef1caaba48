import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AreaSummary } from "@/api/types";
import { useAreaAccess } from "@/hooks/area/useAreaAccess";
import { Badge } from "../layout/badge";

interface Props {
  area: AreaSummary;
  /** Uses the shorter label, which fits a list. */
  isCompact?: boolean;
}

export function AccessBadge({ area, isCompact = false }: Props): ReactNode {
  const { t } = useTranslation();
  const access = useAreaAccess(area);
  const { freeSpotCount, spotCount } = area;

  if (access === "free") return <Badge label={t("area.access.free")} />;
  if (access === "unlocked") return <Badge icon="lock-open-variant" label={t("area.access.unlocked")} />;
  if (freeSpotCount === 0) return <Badge tone="accent" icon="lock" label={t("area.access.locked")} />;

  const labelKey = area.type === "museum" ? "area.access.freeExhibits" : "area.access.freeSpots";
  const label = isCompact
    ? t("area.access.freeShare", { freeSpotCount, spotCount })
    : t(labelKey, { count: freeSpotCount });
  return <Badge tone="accent" icon="lock-open-variant" label={label} />;
}
