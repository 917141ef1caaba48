import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { startNativeApp } from "@/test/native-app";

async function openTripForm() {
  const app = await startNativeApp();
  const user = await app.renderScreen("/trips");
  await user.press(await screen.findByRole("button", { name: "Create trip" }));
  return { app, user };
}

/** Android's back button, or VoiceOver's escape gesture. */
function performSystemBack(sheetTitle: string) {
  return Platform.OS === "android"
    ? act(() => DeviceEventEmitter.emit("hardwareBackPress"))
    : fireEvent(screen.getByLabelText(sheetTitle), "accessibilityEscape");
}

it("hides the screen and the tabs behind a sheet from screen readers", async () => {
  await openTripForm();

  expect(screen.queryByText("Where to next?")).not.toBeOnTheScreen();
  expect(screen.queryAllByRole("tab")).toEqual([]);
});

it("hides a sheet behind another one from screen readers", async () => {
  const { user } = await openTripForm();
  await user.paste(screen.getByLabelText("Trip name"), "Spring drive");

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByRole("heading")).toHaveTextContent("Discard your changes?");
});

it("moves the screen reader's focus to the title of a sheet", async () => {
  const { app } = await openTripForm();

  await app.advanceSeconds(1);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    expect.objectContaining({ props: expect.objectContaining({ role: "heading" }) }),
    "focus",
  );
});

it("closes a sheet, and stays on its screen, at the system's back action", async () => {
  await openTripForm();

  await performSystemBack("New trip");

  expect(screen.getByText("Where to next?")).toBeOnTheScreen();
});

it("closes only the upper of two sheets at the system's back action", async () => {
  const { user } = await openTripForm();
  await user.paste(screen.getByLabelText("Trip name"), "Spring drive");
  await user.press(screen.getByRole("button", { name: "Close" }));

  await performSystemBack("Discard your changes?");

  expect(screen.getByLabelText("Trip name")).toHaveDisplayValue("Spring drive");
});

it("announces a changed value, but not the initial one", async () => {
  const { user } = await openTripForm();

  await user.press(screen.getByRole("button", { name: "One day more" }));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    ["4\u00a0days", { queue: true }],
  ]);
});
