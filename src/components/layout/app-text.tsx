import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { MAX_FONT_SCALE, TEXT_STYLES } from "@/constants/typography";
import { useColors } from "@/hooks/app/useColors";

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorRole;
}

export function AppText({ variant = "body", color, style, ...textProps }: Props): ReactNode {
  const colors = useColors();
  const defaultColor = variant === "caption" || variant === "label" ? "onSurfaceVariant" : "onSurface";
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor] }, style]}
    />
  );
}
