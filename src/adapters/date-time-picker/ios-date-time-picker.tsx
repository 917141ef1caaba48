import DateTimePicker from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Language } from "@/constants/languages";
import type { DateTimePickerProps } from "./date-time-picker-adapter";
import { formatPickerValue, parsePickerValue } from "./picker-values";

/** The app shows 24-hour times, and iOS selects the hour cycle by locale. */
const TIME_LOCALES: Record<Language, string> = { en: "en-GB", zh: "zh-CN" };

export function IosDateTimePicker({
  mode,
  value,
  label,
  language,
  isDark,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  // An inline picker has no confirm button: the value that it opens on is already the selection.
  const selectInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    selectInitialValue();
  }, []);

  return (
    <DateTimePicker
      aria-label={label}
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={parsePickerValue(mode, value)}
      locale={mode === "date" ? language : TIME_LOCALES[language]}
      themeVariant={isDark ? "dark" : "light"}
      accentColor={accentColor}
      onValueChange={(_, date) => onChange(formatPickerValue(mode, date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
