import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { useSpotStates } from "@/hooks/visit/useSpotStates";
import { ListHeading } from "./list-heading";
import { RestartVisitButton } from "./restart-visit-button";

interface Props {
  area: Area;
}

export function SpotListHeading({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const spotStates = useSpotStates(area.id);
  const playedCount = area.spots.filter(({ id }) => spotStates[id] === "played").length;
  const hasProgress = area.spots.some(({ id }) => spotStates[id] !== undefined);

  return (
    <ListHeading
      title={t("guide.sections.spots")}
      caption={t("guide.progress", { playedCount, spotCount: area.spots.length })}
      action={hasProgress && <RestartVisitButton areaId={area.id} />}
    />
  );
}
