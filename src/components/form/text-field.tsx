import { useState, type ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";
import { AppTextInput } from "./app-text-input";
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
      <AppTextInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
        style={[styles.input, { backgroundColor: colors.surface, borderColor }, style]}
      />
      {fieldState.error?.message ? <ErrorText message={fieldState.error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { padding: SPACING.md, borderRadius: BORDER_RADIUS, borderWidth: 1, fontSize: 16 },
});
