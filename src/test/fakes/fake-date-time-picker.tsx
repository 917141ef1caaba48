import { View } from "react-native";
import type { DateTimePickerProps } from "@/adapters/date-time-picker/date-time-picker-adapter";

/** `fireEvent(screen.getByTestId("date-time-picker"), "change", "09:30")` picks a value. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
