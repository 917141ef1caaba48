import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import { SheetOverlay, type SheetOverlayProps } from "./sheet-overlay";

interface Props extends SheetOverlayProps {
  isVisible: boolean;
}

/** A modal at the bottom edge for menus, options and forms. It scrolls, and rises above the keyboard. */
export function ModalSheet({ isVisible, ...overlayProps }: Props): ReactNode {
  return (
    <Portal>
      {/* Stays mounted, because it does not avoid a keyboard that opened before it mounted. */}
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        {isVisible && <SheetOverlay {...overlayProps} />}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
});
