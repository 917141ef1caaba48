import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { ConfirmDialog } from "../form/confirm-dialog";
import { IconButton } from "../form/icon-button";

interface Props {
  tripId: string;
}

export function DeleteRouteButton({ tripId }: Props): ReactNode {
  const { t } = useTranslation();
  const { tripDownloads } = useServices();
  const runAction = useRunAction();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function deleteRouteDownload(): void {
    setIsDialogVisible(false);
    runAction(tripDownloads.deleteRouteDownload(tripId));
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t("tripDownload.deleteRoute")}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t("tripDownload.deleteTitle")}
        message={t("tripDownload.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteRouteDownload}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
