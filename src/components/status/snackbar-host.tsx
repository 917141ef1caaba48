import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { snackbarAtom } from "@/atoms/snackbar-atom";
import { BORDER_RADIUS, FLOATING_SHADOW, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useServices } from "@/hooks/app/useServices";
import { useHasOpenSheet } from "@/hooks/app/useSheetStack";
import { Banner } from "./banner";

const DURATION_MS = 7000;
/** Leaves time to move a screen reader's focus to the action. */
const SCREEN_READER_DURATION_MS = 30_000;

/** Shows the current snackbar at the bottom of its parent, on the focused screen only. It outlasts an open sheet. */
export function SnackbarHost(): ReactNode {
  const { screenReader } = useServices().adapters;
  const [isScreenReaderRunning, setIsScreenReaderRunning] = useState(false);
  const [message, setMessage] = useAtom(snackbarAtom);
  const isFocused = useIsFocused();
  const isCovered = useHasOpenSheet();
  const durationMs = message?.action && isScreenReaderRunning ? SCREEN_READER_DURATION_MS : DURATION_MS;
  useAnnouncement(message && isFocused ? message.text : null);

  useEffect(() => {
    if (message?.action) void screenReader.isRunning().then(setIsScreenReaderRunning);
  }, [message, screenReader]);

  useEffect(() => {
    if (!message || !isFocused || isCovered) return;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message, isFocused, isCovered, durationMs, setMessage]);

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
