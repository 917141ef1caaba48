import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { snackbarAtom } from "@/atoms/snackbar-atom";
import { BORDER_RADIUS, FLOATING_SHADOW, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { Banner } from "./banner";

const SNACKBAR_DURATION_MS = 7000;

/** Shows the current snackbar at the bottom of its parent, on the focused screen only. */
export function SnackbarHost(): ReactNode {
  const [message, setMessage] = useAtom(snackbarAtom);
  const isFocused = useIsFocused();
  useAnnouncement(message && isFocused ? message.text : null);

  useEffect(() => {
    if (!message || !isFocused) return;
    const timer = setTimeout(() => setMessage(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, isFocused, setMessage]);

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
