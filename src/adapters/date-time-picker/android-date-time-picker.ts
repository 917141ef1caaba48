import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import type { DateTimePickerProps } from "./date-time-picker-adapter";
import { formatPickerValue, parsePickerValue } from "./picker-values";

/** Uses the imperative API, because the library's component reopens its dialog whenever a callback changes. */
export function AndroidDateTimePicker({ mode, value, is24Hour, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      is24Hour,
      onValueChange(_, date) {
        onChange(formatPickerValue(mode, date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
