import { useSyncExternalStore } from "react";
import { getLocalDate } from "@/domain/trip/calendar";
import { useServices } from "../app/useServices";

/** The local YYYY-MM-DD date. It is read again whenever the app returns to the foreground. */
export function useToday(): string {
  const { appState, clock } = useServices().adapters;
  return useSyncExternalStore(appState.subscribe, () => getLocalDate(clock.getNowMs()));
}
