import { fireEvent, render, screen } from "@testing-library/react-native";
import { DateTimePickerAndroid } from "@/test/native-modules/datetimepicker";
import { AndroidDateTimePicker } from "../android-date-time-picker";
import type { DateTimePickerProps } from "../date-time-picker-adapter";
import { IosDateTimePicker } from "../ios-date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => jest.requireActual("@/test/native-modules/datetimepicker"));

const onChange = jest.fn();
const onClose = jest.fn();
const DATE_PROPS: DateTimePickerProps = {
  mode: "date",
  value: "2027-04-10",
  label: "Start date",
  language: "en",
  is24Hour: true,
  isDark: false,
  accentColor: "teal",
  onChange,
  onClose,
};
const TIME_PROPS: DateTimePickerProps = { ...DATE_PROPS, mode: "time", value: "02:30" };
const LOCAL_SELECTIONS = [
  [DATE_PROPS, new Date(2027, 4, 1, 0, 5), "2027-05-01"],
  [DATE_PROPS, new Date(2027, 4, 1, 23, 55), "2027-05-01"],
  [TIME_PROPS, new Date(2027, 4, 1, 23, 55), "23:55"],
] as const;

describe("iOS", () => {
  const getPicker = () => screen.getByTestId("DateTimePicker");

  it("shows a date on a calendar, at local noon", async () => {
    await render(<IosDateTimePicker {...DATE_PROPS} />);

    expect(getPicker().props).toMatchObject({ display: "inline", value: new Date(2027, 3, 10, 12) });
  });

  it("shows a time on 24-hour wheels", async () => {
    await render(<IosDateTimePicker {...TIME_PROPS} />);

    expect(getPicker().props).toMatchObject({
      display: "spinner",
      locale: "en-GB",
      value: new Date(2024, 0, 3, 2, 30),
    });
  });

  it("shows 12-hour wheels on a phone with a 12-hour clock", async () => {
    await render(<IosDateTimePicker {...TIME_PROPS} is24Hour={false} />);

    expect(getPicker()).toHaveProp("locale", "en-US");
  });

  it("follows the app's theme", async () => {
    await render(<IosDateTimePicker {...DATE_PROPS} isDark />);

    expect(getPicker()).toHaveProp("themeVariant", "dark");
  });

  it("selects the value that it opens on", async () => {
    await render(<IosDateTimePicker {...TIME_PROPS} />);

    expect(onChange.mock.calls).toEqual([["02:30"]]);
  });

  it.each(LOCAL_SELECTIONS)("reports the local fields of selection %#", async (props, date, expectedValue) => {
    await render(<IosDateTimePicker {...props} />);

    await fireEvent(getPicker(), "valueChange", {}, date);

    expect(onChange).toHaveBeenLastCalledWith(expectedValue);
  });
});

describe("Android", () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it("opens one dialog, however often it renders", async () => {
    await render(<AndroidDateTimePicker {...DATE_PROPS} />);

    await screen.rerender(<AndroidDateTimePicker {...DATE_PROPS} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[{ mode: "date", value: new Date(2027, 3, 10, 12) }]]);
  });

  it.each(LOCAL_SELECTIONS)("reports the local fields of selection %#", async (props, date, expectedValue) => {
    await render(<AndroidDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, date);

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  it.each(["onValueChange", "onDismiss", "onError"])("closes after %s", async (callbackName) => {
    await render(<AndroidDateTimePicker {...DATE_PROPS} />);

    getDialogOptions()[callbackName]({}, new Date(2027, 4, 1));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([true, false])("opens its dialog with is24Hour %s", async (is24Hour) => {
    await render(<AndroidDateTimePicker {...TIME_PROPS} is24Hour={is24Hour} />);

    expect(getDialogOptions().is24Hour).toBe(is24Hour);
  });

  it("changes nothing when the dialog is cancelled", async () => {
    await render(<AndroidDateTimePicker {...TIME_PROPS} />);

    getDialogOptions().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
  });

  it("dismisses its dialog when it unmounts", async () => {
    await render(<AndroidDateTimePicker {...TIME_PROPS} />);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});
