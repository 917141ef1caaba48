import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLabelVisible?: boolean;
}

/** More compact than `Button`, so that three fit in a row on a small phone. */
export function ShortcutButton({ icon, label, onPress, isLabelVisible = true }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isLabelVisible && styles.flexible, { borderColor: colors.outlineVariant }]}
    >
      <Icon name={icon} size={18} color="primary" />
      {isLabelVisible && (
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
