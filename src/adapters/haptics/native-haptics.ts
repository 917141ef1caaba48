import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { AppState, Vibration } from "react-native";
import type { HapticsAdapter } from "./haptics-adapter";

const BACKGROUND_VIBRATION_MS = 200;

export const nativeHaptics: HapticsAdapter = {
  async signalArrival() {
    // On iOS `impactAsync` uses UIImpactFeedbackGenerator, which does nothing outside the foreground.
    if (AppState.currentState === "active") await impactAsync(ImpactFeedbackStyle.Medium);
    else Vibration.vibrate(BACKGROUND_VIBRATION_MS);
  },
};
