import { AppState } from "react-native";
import type { AppStateAdapter } from "./app-state-adapter";

export const nativeAppState: AppStateAdapter = {
  isActive: () => AppState.currentState === "active",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
    return () => subscription.remove();
  },
};
