import DateTimePicker from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Language } from "@/constants/languages";
import type { DateTimePickerProps } from "./date-time-picker-adapter";
import { formatPickerValue, parsePickerValue } from "./picker-values";

/** iOS selects the hour cycle by locale, so each language needs a region that uses that cycle. */
const LOCALES_24_HOUR: Record<Language, string> = { en: "en-GB", zh: "zh-CN" };
const LOCALES_12_HOUR: Record<Language, string> = { en: "en-US", zh: "zh-Hans-SG" };

export function IosDateTimePicker({
  mode,
  value,
  label,
  language,
  is24Hour,
  isDark,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  const timeLocales = is24Hour ? LOCALES_24_HOUR : LOCALES_12_HOUR;
  // An inline picker has no confirm button: the value that it opens on is already the selection.
  const selectInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    selectInitialValue();
  }, []);

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={parsePickerValue(mode, value)}
      locale={mode === "date" ? language : timeLocales[language]}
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
