import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import type { PickerMode } from "@/adapters/date-time-picker/date-time-picker-adapter";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { useIs24Hour } from "@/hooks/app/useIs24Hour";
import { usePlatformComponents } from "@/hooks/app/usePlatformComponents";
import { useSettings } from "@/hooks/settings/useSettings";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";
import { IconButton } from "./icon-button";
import type { Action } from "./text-button";
import { Touchable } from "./touchable";

const MODE_ICONS = { date: "calendar-blank-outline", time: "clock-outline" } as const;

interface Props {
  mode: PickerMode;
  label: string;
  /** The value as the user reads it. */
  text: string;
  /** The YYYY-MM-DD or HH:mm value that the picker opens on. */
  pickerValue: string;
  onChange: (value: string) => void;
  clearAction?: Action;
}

export function DateTimeField({ mode, label, text, pickerValue, onChange, clearAction }: Props): ReactNode {
  const { DateTimePicker } = usePlatformComponents();
  const { language } = useSettings();
  const is24Hour = useIs24Hour();
  const colors = useColors();
  const isDark = useTheme().dark;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearValue(): void {
    setIsPickerOpen(false);
    clearAction?.onPress();
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Card style={[styles.box, { borderColor: isPickerOpen ? colors.primary : colors.outline }]}>
        <Touchable
          role="button"
          aria-label={`${label}: ${text}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name={MODE_ICONS[mode]} size={20} color="primary" />
          <AppText style={styles.text}>{text}</AppText>
        </Touchable>
        {clearAction && (
          <IconButton
            icon="close-circle"
            size={20}
            color="onSurfaceVariant"
            label={clearAction.label}
            onPress={clearValue}
          />
        )}
      </Card>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          label={label}
          language={language}
          is24Hour={is24Hour}
          isDark={isDark}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: "row" },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
  },
  text: { flex: 1, fontSize: 16 },
});
