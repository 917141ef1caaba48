import { useIsFocused } from "@react-navigation/native";
import { useAtom, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isSnackbarCoveredAtom, snackbarAtom } from "@/atoms/snackbar-atom";
import { BORDER_RADIUS, FLOATING_SHADOW, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useHasOpenSheet } from "@/hooks/app/useSheetStack";
import { Banner } from "./banner";

/** Shows the current snackbar at the bottom of its parent, on the focused screen only. It outlasts an open sheet. */
export function SnackbarHost(): ReactNode {
  const [message, setMessage] = useAtom(snackbarAtom);
  const setIsCovered = useSetAtom(isSnackbarCoveredAtom);
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  useAnnouncement(message && isFocused ? message.text : null);

  useEffect(() => {
    if (!isFocused || !hasOpenSheet) return;
    setIsCovered(true);
    return () => setIsCovered(false);
  }, [isFocused, hasOpenSheet, setIsCovered]);

  if (!message || !isFocused) return null;
  const { text, action } = message;

  function handleActionPress(): void {
    setMessage(null);
    action?.onPress();
  }

  return (
    <View style={styles.snackbar}>
      <Banner tone="inverse" message={text} action={action && { label: action.label, onPress: handleActionPress }} />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    borderRadius: BORDER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
});
