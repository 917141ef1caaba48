import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { useServices } from "@/hooks/app/useServices";
import { useOpenGuide } from "@/hooks/area/useOpenGuide";
import { Button } from "../form/button";
import { TextButton } from "../form/text-button";
import { ActionCallout } from "../layout/action-callout";

export function ResumeVisitCard(): ReactNode {
  const { t } = useTranslation();
  const { autoPlay } = useServices();
  const openGuide = useOpenGuide();
  const visit = useAtomValue(resumableVisitAtom);
  if (!visit) return null;

  return (
    <ActionCallout label={t("home.visitInProgress")} title={visit.areaName}>
      <TextButton
        label={t("home.endVisit")}
        aria-label={t("home.endVisitOf", { areaName: visit.areaName })}
        onPress={autoPlay.stopVisit}
      />
      <Button
        icon="walk"
        label={t("home.continueVisit")}
        onPress={() => openGuide({ id: visit.areaId, type: visit.areaType }, visit.routeId ?? undefined)}
      />
    </ActionCallout>
  );
}
