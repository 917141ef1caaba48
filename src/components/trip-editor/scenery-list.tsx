import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AreaSummary } from "@/api/types";
import { TextButton } from "../form/text-button";
import { SceneryCard } from "./scenery-card";

const COLLAPSED_AREA_COUNT = 3;

interface Props {
  areas: AreaSummary[];
}

export function SceneryList({ areas }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAreas = isExpanded ? areas : areas.slice(0, COLLAPSED_AREA_COUNT);
  const hiddenCount = areas.length - visibleAreas.length;
  return (
    <>
      {visibleAreas.map((area) => (
        <SceneryCard key={area.id} area={area} />
      ))}
      {hiddenCount > 0 && (
        <TextButton label={t("tripEditor.moreScenery", { count: hiddenCount })} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
