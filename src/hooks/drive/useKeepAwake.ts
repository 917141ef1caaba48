import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../app/useServices";

/** Keeps the display on while the component's screen is focused. */
export function useKeepAwake(): void {
  const { adapters, reportError } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    adapters.keepAwake.setEnabled(true).catch(reportError);
    return () => void adapters.keepAwake.setEnabled(false).catch(reportError);
  }, [adapters, isFocused, reportError]);
}
