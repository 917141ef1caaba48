import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";
import { Touchable } from "./touchable";

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

/** One option of a single-choice filter. */
export function Chip({ label, isSelected, onPress, icon }: Props): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? "onPrimary" : "onSurface";
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, colorStyle]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <AppText variant="captionStrong" color={foreground}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
  },
});
