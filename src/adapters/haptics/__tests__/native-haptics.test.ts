import { impactAsync } from "expo-haptics";
import { AppState, Vibration } from "react-native";
import { nativeHaptics } from "../native-haptics";

jest.mock("expo-haptics", () => jest.requireActual("@/test/native-modules/expo-haptics"));

it("uses impact feedback in the foreground", async () => {
  AppState.currentState = "active";

  await nativeHaptics.signalArrival();

  expect(impactAsync).toHaveBeenCalledWith("medium");
});

it("uses the system vibration in the background", async () => {
  AppState.currentState = "background";

  await nativeHaptics.signalArrival();

  expect(Vibration.vibrate).toHaveBeenCalledWith(200);
});
