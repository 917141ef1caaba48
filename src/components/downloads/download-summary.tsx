import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Download } from "@/atoms/download-atoms";
import { SPACING } from "@/constants/layout";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useDownloadText } from "@/hooks/downloads/useDownloadText";
import { AppText } from "../layout/app-text";
import { Thumbnail } from "../layout/thumbnail";
import { DownloadProgressBar } from "./download-progress-bar";

interface Props {
  download: Download;
}

/** The area's image and name, above its progress, its failure or its contents. */
export function DownloadSummary({ download }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const text = useDownloadText(download);
  const { area, status, isFreePartOnly } = download;
  const isComplete = status === "done" || status === "stale";

  return (
    <View style={styles.summary}>
      {!isNarrow && <Thumbnail url={area.thumbnailUrl} size={48} />}
      <View style={styles.text}>
        <AppText variant="row">{area.name}</AppText>
        {(status === "queued" || status === "downloading") && <DownloadProgressBar download={download} />}
        {isComplete && <AppText variant="caption">{text.contents}</AppText>}
        {isComplete && isFreePartOnly && <AppText variant="caption">{t("downloads.freePart")}</AppText>}
        {status === "failed" && (
          <AppText variant="caption" color="error">
            {text.status}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
