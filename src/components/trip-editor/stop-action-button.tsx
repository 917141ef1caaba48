import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import type { IconName } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";

const MIN_WIDTH_WITH_FOUR_COLUMNS = 300;

interface Props {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function StopActionButton({ icon, label, isDestructive = false, isDisabled, onPress }: Props): ReactNode {
  const width = useIsNarrowLayout(MIN_WIDTH_WITH_FOUR_COLUMNS) ? "50%" : "25%";
  return (
    <Touchable role="button" disabled={isDisabled} onPress={onPress} style={[styles.button, { width }]}>
      {isDestructive ? (
        <IconCircle icon={icon} color="error" backgroundColor="tertiaryContainer" />
      ) : (
        <IconCircle icon={icon} />
      )}
      <AppText
        variant="captionStrong"
        color={isDestructive ? "error" : "onSurface"}
        maxFontSizeMultiplier={1.7}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", gap: 6, paddingVertical: SPACING.sm, paddingHorizontal: 3 },
  label: { alignSelf: "stretch", fontSize: 12, lineHeight: 16, textAlign: "center" },
});
