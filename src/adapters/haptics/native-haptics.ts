import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { HapticsAdapter } from "./haptics-adapter";

export const nativeHaptics: HapticsAdapter = {
  signalArrival: () => impactAsync(ImpactFeedbackStyle.Medium),
};
