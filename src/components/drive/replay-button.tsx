import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { DRIVE_TOUCH_SIZE } from "@/constants/player";
import { useColors } from "@/hooks/app/useColors";
import { useServices } from "@/hooks/app/useServices";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { IconCircle } from "../layout/icon-circle";

interface Props {
  storyTitle: string;
}

export function ReplayButton({ storyTitle }: Props): ReactNode {
  const { t } = useTranslation();
  const { drive } = useServices();
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={t("drive.replayStory", { title: storyTitle })}
      onPress={() => drive.replayLastStory()}
      style={[styles.button, { backgroundColor: colors.primaryContainer }]}
    >
      <IconCircle icon="replay" size={DRIVE_TOUCH_SIZE} color="onPrimary" backgroundColor="primary" />
      <View style={styles.text}>
        <AppText variant="row" color="onPrimaryContainer" maxFontSizeMultiplier={1.4}>
          {t("drive.replay")}
        </AppText>
        <AppText variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {storyTitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: BORDER_RADIUS,
  },
  text: { flex: 1, gap: 2 },
});
