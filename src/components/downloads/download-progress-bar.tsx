import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Download } from "@/atoms/download-atoms";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useBytesDone } from "@/hooks/downloads/useBytesDone";
import { useDownloadText } from "@/hooks/downloads/useDownloadText";
import { joinCaption } from "@/utils/format";
import { AppText } from "../layout/app-text";
import { ProgressBar } from "../layout/progress-bar";

interface Props {
  download: Download;
}

export function DownloadProgressBar({ download }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { status } = useDownloadText(download);
  const bytesDone = useBytesDone(download.areaId);

  const isDownloading = download.status === "downloading";
  const fraction = bytesDone / download.bytesTotal;
  const percent = Math.floor(fraction * 100);
  const caption = isDownloading
    ? t("downloads.progress", { done: formatBytes(bytesDone), total: formatBytes(download.bytesTotal) })
    : joinCaption(status, percent > 0 && t("downloads.percent", { percent }));

  return (
    <View style={styles.progress}>
      <AppText variant="caption" style={styles.caption}>
        {caption}
      </AppText>
      <ProgressBar
        fraction={fraction}
        label={t("downloads.labels.progress", { name: download.area.name })}
        color={isDownloading ? "primary" : "outline"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  caption: { fontVariant: ["tabular-nums"] },
});
