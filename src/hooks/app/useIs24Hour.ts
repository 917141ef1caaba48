import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

/** The system's clock setting. It is read again whenever the app returns to the foreground. */
export function useIs24Hour(): boolean {
  const { appInfo, appState } = useServices().adapters;
  return useSyncExternalStore(appState.subscribe, appInfo.uses24HourClock);
}
