import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";

interface Props {
  text: string;
  isActive: boolean;
  onPress: () => void;
  onOffsetChange: (offsetY: number) => void;
}

/** The active cue changes color but not weight, which would rewrap the text while it is being read. */
export function TranscriptCue({ text, isActive, onPress, onOffsetChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-selected={isActive}
      accessibilityHint={t("player.transcriptHint")}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onOffsetChange(nativeEvent.layout.y)}
      style={[styles.cue, isActive && { backgroundColor: colors.tertiaryContainer }]}
    >
      <AppText variant="transcript" color={isActive ? "onSurface" : "onSurfaceVariant"}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cue: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: 8,
  },
});
