import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Download } from "@/atoms/download-atoms";
import { getRemoval } from "@/domain/download/download-state";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { ConfirmDialog } from "../form/confirm-dialog";

interface Props {
  download: Download;
  isVisible: boolean;
  onClose: () => void;
}

export function RemoveDownloadDialog({ download, isVisible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const runAction = useRunAction();
  const removal = getRemoval(download);

  function handleConfirm(): void {
    const removeDownload = removal === "delete" ? downloads.deleteDownload : downloads.cancelDownload;
    onClose();
    runAction(removeDownload(download.areaId));
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`downloads.confirmations.${removal}.title`)}
      message={t(`downloads.confirmations.${removal}.message`, { name: download.area.name })}
      confirmLabel={t(`downloads.confirmations.${removal}.confirm`)}
      cancelLabel={t("downloads.confirmations.keep")}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
