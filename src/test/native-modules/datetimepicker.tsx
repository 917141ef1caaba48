import { createElement } from "react";

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn(() => Promise.resolve(true)) };

/** A host element that keeps its props, with the test id "DateTimePicker". */
export default function DateTimePicker(props: object) {
  return createElement("DateTimePicker", { ...props, testID: "DateTimePicker" });
}
