import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import type { Unsubscribe } from "@/utils/subscription";

function subscribeToKeyboard(listener: () => void): Unsubscribe {
  const showSubscription = Keyboard.addListener("keyboardDidShow", listener);
  const hideSubscription = Keyboard.addListener("keyboardDidHide", listener);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
