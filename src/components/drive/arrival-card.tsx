import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/app/useServices";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { useReachedArea } from "@/hooks/drive/useReachedArea";
import { Button } from "../form/button";
import { ActionCallout } from "../layout/action-callout";

interface Props {
  areaId: string;
}

/** Near the area, offers to end the drive and open the area's guide. */
export function ArrivalCard({ areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const { drive } = useServices();
  const openGuide = useOpenGuide();
  const area = useReachedArea(areaId);
  if (!area) return null;

  const startVisit = (): void => {
    drive.stopDrive();
    openGuide(area);
  };

  return (
    <ActionCallout label={t("drive.arrival.label")} title={area.name}>
      <Button icon="walk" label={t("drive.arrival.action")} onPress={startVisit} />
    </ActionCallout>
  );
}
