import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type ViewProps } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";
import { Touchable } from "./touchable";

const VARIANTS = {
  filled: { background: "primary", border: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", border: "primaryContainer", foreground: "primary" },
  accent: { background: "tertiaryContainer", border: "tertiaryContainer", foreground: "onTertiaryContainer" },
  outlined: { background: "surface", border: "outlineVariant", foreground: "primary" },
  destructive: { background: "error", border: "error", foreground: "onError" },
} satisfies Record<string, { background: ColorRole; border: ColorRole; foreground: ColorRole }>;

interface Props {
  label: string;
  onPress: () => void;
  /** Needed only where `label` alone is ambiguous. */
  "aria-label"?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: ViewProps["style"];
}

export function Button({
  label,
  icon,
  variant = "filled",
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}: Props): ReactNode {
  const colors = useColors();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="row" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
