import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { getPackageBytes } from "@/domain/download/package-access";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { useDownload } from "@/hooks/downloads/useDownload";
import { useGetAccess } from "@/hooks/membership/useAccess";
import { Button } from "../form/button";
import { DownloadSheet } from "./download-sheet";
import { DownloadStatusButton } from "./download-status-button";

interface Props {
  area: Area;
}

/** One tap starts the download. From then on the button shows its state, and opens a sheet with its actions. */
export function DownloadButton({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { formatBytes } = useFormatters();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const download = useDownload(area.id);
  const packageBytes = getPackageBytes(area, useGetAccess());
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function startDownload(): Promise<void> {
    await downloads.startDownload(area);
    if (downloads.findDownload(area.id)?.status === "failed") setIsSheetVisible(true);
    else if (packageBytes < area.packageBytes) showSnackbar({ text: t("downloads.startedFreePart") });
  }

  return (
    <View style={styles.container}>
      {download ? (
        <>
          <DownloadStatusButton download={download} onPress={() => setIsSheetVisible(true)} />
          <DownloadSheet download={download} isVisible={isSheetVisible} onDismiss={() => setIsSheetVisible(false)} />
        </>
      ) : (
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={formatBytes(packageBytes)}
          aria-label={t("downloads.labels.start", { size: formatBytes(packageBytes) })}
          onPress={() => runAction(startDownload())}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the neighboring button still while the percentage changes.
  container: { flexGrow: 1, minWidth: 104 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
