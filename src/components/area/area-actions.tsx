import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";

interface Props {
  area: Area;
}

export function AreaActions({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const openGuide = useOpenGuide();
  const isMuseum = area.type === "museum";
  return (
    <ButtonRow>
      <Button
        icon={isMuseum ? "format-list-numbered" : "map-outline"}
        label={t(isMuseum ? "area.openExhibits" : "area.openMap")}
        onPress={() => openGuide(area)}
      />
    </ButtonRow>
  );
}
