import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { useServices } from "@/hooks/app/useServices";
import { Button } from "../form/button";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";
import { DestinationDistance } from "./destination-distance";
import { DestinationSheet } from "./destination-sheet";

const CONTROL_HEIGHT = 56;

interface Props {
  destination: DriveDestination | null;
}

export function DriveHeader({ destination }: Props): ReactNode {
  const { t } = useTranslation();
  const { drive } = useServices();
  const isNarrow = useIsNarrowLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.header}>
      <Touchable
        role="button"
        accessibilityHint={t("drive.destination.change")}
        onPress={() => setIsSheetVisible(true)}
        style={styles.destination}
      >
        <AppText variant="row" color="onSurfaceVariant" maxFontSizeMultiplier={1.4} numberOfLines={1}>
          {destination ? <DestinationDistance /> : t("drive.title")}
        </AppText>
        <View style={styles.row}>
          <AppText variant="section" maxFontSizeMultiplier={1.4} numberOfLines={1} style={styles.name}>
            {destination?.name ?? t("drive.noDestination")}
          </AppText>
          <Icon name="chevron-down" size={20} color="onSurfaceVariant" />
        </View>
      </Touchable>
      <Button
        variant="outlined"
        icon={isNarrow ? undefined : "stop"}
        label={t("drive.stop")}
        onPress={() => drive.stopDrive()}
        style={styles.stop}
      />
      <DestinationSheet
        isVisible={isSheetVisible}
        hasDestination={destination !== null}
        onChange={drive.setDestination}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  destination: { flex: 1, justifyContent: "center", minHeight: CONTROL_HEIGHT },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
  stop: { minHeight: CONTROL_HEIGHT },
});
