import { AppState, type AppStateStatus } from "react-native";
import { createEmitter } from "@/utils/subscription";

/** Makes React Native's mocked `AppState` active, and returns a function that changes its state. */
export function mockAppState() {
  const stateChanges = createEmitter<AppStateStatus>();
  Object.assign(AppState, {
    currentState: "active",
    addEventListener: (_eventName: string, listener: (state: AppStateStatus) => void) => ({
      remove: stateChanges.subscribe(listener),
    }),
  });

  return (currentState: AppStateStatus) => {
    Object.assign(AppState, { currentState });
    stateChanges.emit(currentState);
  };
}
