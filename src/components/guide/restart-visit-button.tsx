import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/app/useServices";
import { ConfirmDialog } from "../form/confirm-dialog";
import { TextButton } from "../form/text-button";

interface Props {
  areaId: string;
}

export function RestartVisitButton({ areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const { visits } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function restartVisit(): void {
    setIsConfirming(false);
    visits.clearVisit(areaId);
  }

  return (
    <>
      <TextButton label={t("guide.restart")} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("guide.restartTitle")}
        message={t("guide.restartMessage")}
        confirmLabel={t("guide.restart")}
        onConfirm={restartVisit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
