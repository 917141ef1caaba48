import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Download } from "@/atoms/download-atoms";
import { SPACING } from "@/constants/layout";
import { getRemoval } from "@/domain/download/download-state";
import { getPaidPartBytes } from "@/domain/download/package-access";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useDownloadAction } from "@/hooks/downloads/useDownloadAction";
import { useDownloadText } from "@/hooks/downloads/useDownloadText";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { ModalSheet } from "../layout/modal-sheet";
import { Banner } from "../status/banner";
import { DownloadSummary } from "./download-summary";
import { RemoveDownloadDialog } from "./remove-download-dialog";

interface Props {
  download: Download;
  isVisible: boolean;
  onDismiss: () => void;
}

export function DownloadSheet({ download, isVisible, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { message } = useDownloadText(download);
  const action = useDownloadAction(download);
  const openMembership = useOpenMembership();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const removal = getRemoval(download);
  const paidPartSize = formatBytes(getPaidPartBytes(download.area));

  function handleRemovePress(): void {
    onDismiss();
    setIsDialogVisible(true);
  }

  function handleUnlockPress(): void {
    onDismiss();
    openMembership(download.areaId);
  }

  return (
    <>
      <ModalSheet isVisible={isVisible} title={t("downloads.sheetTitle")} onDismiss={onDismiss}>
        <Card style={styles.card}>
          <DownloadSummary download={download} />
        </Card>
        <AppText color="onSurfaceVariant">{message}</AppText>
        {download.installed && removal === "cancel" && (
          <Banner icon="check-circle-outline" message={t("downloads.messages.oldVersionWorks")} />
        )}
        <ButtonRow>
          <Button variant="outlined" label={t(`downloads.actions.${removal}`)} onPress={handleRemovePress} />
          {action && (
            <Button
              icon={action.icon}
              label={t(`downloads.actions.${action.name}`, { size: paidPartSize })}
              onPress={action.performAction}
            />
          )}
          {download.status === "done" && download.isFreePartOnly && (
            <Button label={t("downloads.actions.unlock")} onPress={handleUnlockPress} />
          )}
        </ButtonRow>
      </ModalSheet>
      <RemoveDownloadDialog download={download} isVisible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
