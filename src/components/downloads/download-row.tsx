import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Download } from "@/atoms/download-atoms";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { getRemoval } from "@/domain/download/download-state";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFontScale } from "@/hooks/app/useFontScale";
import { useDownloadAction } from "@/hooks/downloads/useDownloadAction";
import { IconButton } from "../form/icon-button";
import { Touchable } from "../form/touchable";
import { Badge } from "../layout/badge";
import { DownloadSummary } from "./download-summary";
import { RemoveDownloadDialog } from "./remove-download-dialog";

/** Below this width, times the font scale, the actions move to a line of their own. */
const MIN_SUMMARY_WIDTH = 180;

interface Props {
  download: Download;
}

export function DownloadRow({ download }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fontScale = useFontScale();
  const action = useDownloadAction(download);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { areaId, area, status } = download;
  const removal = getRemoval(download);
  const actionLabel = action ? t(`downloads.labels.${action.name}`, { name: area.name }) : "";

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        onPress={() => navigation.navigate("AreaDetail", { areaId })}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      >
        <DownloadSummary download={download} />
      </Touchable>
      <View style={styles.actions}>
        {action && status === "stale" && (
          <Touchable role="button" aria-label={actionLabel} onPress={action.performAction} style={styles.update}>
            <Badge tone="accent" label={t(`downloads.button.${action.name === "getRest" ? "getRest" : "update"}`)} />
          </Touchable>
        )}
        {action && status !== "stale" && (
          <IconButton icon={action.icon} color="primary" label={actionLabel} onPress={action.performAction} />
        )}
        <IconButton
          icon={removal === "delete" ? "trash-can-outline" : "close"}
          color="onSurfaceVariant"
          label={t(`downloads.labels.${removal}`, { name: area.name })}
          onPress={() => setIsDialogVisible(true)}
        />
      </View>
      <RemoveDownloadDialog download={download} isVisible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  summary: { flexGrow: 1, maxWidth: "100%", padding: SPACING.md, paddingRight: SPACING.xs },
  actions: { flexDirection: "row", alignItems: "center" },
  update: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
