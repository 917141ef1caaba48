import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useArea } from "@/hooks/area/useArea";
import { AppText } from "../layout/app-text";

interface Props {
  areaId: string;
}

/** An area's suggested duration and best time to visit. */
export function VisitAdvice({ areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { data: area } = useArea(areaId);
  if (!area) return <AppText variant="caption">{t("tripEditor.kinds.area")}</AppText>;

  const duration = t("tripEditor.visitDuration", { duration: formatDuration(area.visitDurationMin * 60) });
  return (
    <>
      <AppText variant="caption">{duration}</AppText>
      <AppText variant="caption">{t(`tripEditor.bestTimes.${area.bestVisitTime}`)}</AppText>
    </>
  );
}
