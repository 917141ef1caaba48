import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";

export function PurchaseProgress(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const message = t("membership.purchasing");
  useAnnouncement(message);

  return (
    <View style={[styles.progress, { backgroundColor: colors.primaryContainer }]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="row" color="primary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS,
  },
  message: { flexShrink: 1, textAlign: "center" },
});
