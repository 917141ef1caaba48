import { useState, type ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";
import { ErrorText } from "./error-text";

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A labelled React Hook Form field. It shows its validation message, which must already be translated. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  style,
  ...inputProps
}: Props<Values>): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = fieldState.error ? colors.error : validBorderColor;

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholderTextColor={colors.onSurfaceVariant}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[styles.input, { color: colors.onSurface, backgroundColor: colors.surface, borderColor }, style]}
      />
      {fieldState.error?.message ? <ErrorText message={fieldState.error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
});
