import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DateTimePickerProps } from "@/adapters/date-time-picker/date-time-picker-adapter";
import { Button } from "@/components/form/button";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { FONT_FAMILY } from "@/constants/typography";

/** Without a maximum, the browser accepts a six-digit year. */
const MAX_DATE = "9999-12-31";
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  padding: SPACING.md,
  borderRadius: BORDER_RADIUS,
  fontFamily: FONT_FAMILY,
  fontSize: 16,
};

export function BrowserDateTimePicker({
  mode,
  value,
  label,
  isDark,
  accentColor,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const [inputValue, setInputValue] = useState(value);

  function confirmValue(): void {
    onChange(inputValue);
    onClose();
  }

  return (
    <View style={styles.row}>
      <input
        type={mode}
        aria-label={label}
        value={inputValue}
        max={mode === "date" ? MAX_DATE : undefined}
        onChange={(event) => setInputValue(event.target.value)}
        style={{ ...INPUT_STYLE, border: `1px solid ${accentColor}`, colorScheme: isDark ? "dark" : "light" }}
      />
      <Button variant="tonal" label="OK" isDisabled={inputValue === ""} onPress={confirmValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
});
