import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { FONTS, MAX_FONT_SCALE } from "@/constants/typography";

interface Props extends TextInputProps {
  "aria-label": string;
}

/** The keyboard and the cursor follow the app's theme, which can differ from the system's. */
export function AppTextInput({ style, ...inputProps }: Props): ReactNode {
  const { colors, dark: isDark } = useTheme();
  return (
    <TextInput
      keyboardAppearance={isDark ? "dark" : "light"}
      cursorColor={colors.primary}
      placeholderTextColor={colors.onSurfaceVariant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...FONTS.regular, minHeight: MIN_TOUCH_SIZE, outlineWidth: 0, outlineStyle: "solid" },
});
