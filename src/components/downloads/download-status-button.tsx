import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Download } from "@/atoms/download-atoms";
import { SPACING } from "@/constants/layout";
import { useChangeAnnouncement } from "@/hooks/app/useChangeAnnouncement";
import { useBytesDone } from "@/hooks/downloads/useBytesDone";
import { useDownloadText } from "@/hooks/downloads/useDownloadText";
import type { Messages } from "@/i18n/translation";
import { Button } from "../form/button";
import type { IconName } from "../layout/icon";
import { ProgressBar } from "../layout/progress-bar";

/** In a narrower window, the icon would push the neighboring button onto a second line. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

interface Props {
  download: Download;
  onPress: () => void;
}

interface Appearance {
  icon: IconName;
  /** Without one, the label is the percentage. */
  labelKey?: keyof Messages["downloads"]["button"];
}

function getAppearance(download: Download): Appearance {
  switch (download.status) {
    case "queued":
      if (download.waitReason === "paused") return { icon: "pause", labelKey: "paused" };
      return {
        icon: download.waitReason === "connection" ? "cloud-off-outline" : "clock-outline",
        labelKey: "waiting",
      };
    case "downloading":
      return { icon: "tray-arrow-down" };
    case "done":
      return { icon: "check-circle", labelKey: "done" };
    case "failed":
      return { icon: "alert-circle-outline", labelKey: "failed" };
    case "stale":
      if (download.staleReason === "access") return { icon: "tray-arrow-down", labelKey: "getRest" };
      return { icon: "update", labelKey: "update" };
  }
}

export function DownloadStatusButton({ download, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { status } = useDownloadText(download);
  const fraction = useBytesDone(download.areaId) / download.bytesTotal;
  const { icon, labelKey } = getAppearance(download);
  const needsAttention = download.status === "failed" || download.status === "stale";
  const isInProgress = download.status === "queued" || download.status === "downloading";
  const statusLabel = t("downloads.labels.details", { status });
  useChangeAnnouncement(statusLabel);

  return (
    <>
      <Button
        variant={needsAttention ? "accent" : "tonal"}
        icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? icon : undefined}
        label={
          labelKey ? t(`downloads.button.${labelKey}`) : t("downloads.percent", { percent: Math.floor(fraction * 100) })
        }
        aria-label={statusLabel}
        onPress={onPress}
        style={styles.button}
      />
      {isInProgress && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={fraction}
            label={t("downloads.labels.progress", { name: download.area.name })}
            height={3}
            color="primary"
            trackColor="surface"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 10 },
  progress: { position: "absolute", left: SPACING.md, right: SPACING.md, bottom: 6, pointerEvents: "none" },
});
