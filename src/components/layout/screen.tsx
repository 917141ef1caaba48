import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { MiniPlayer } from "../player/mini-player";
import { SnackbarHost } from "../status/snackbar-host";

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Actions pinned to the bottom edge, above the keyboard. */
  footer?: ReactNode;
  /** Lets the content start under the status bar. */
  isFullBleed?: boolean;
  /** Pass false where the screen has playback controls of its own, or must not distract. */
  hasMiniPlayer?: boolean;
}

/** Stacks header, content, mini player and footer without overlap, inside the safe area. */
export function Screen({ children, header, footer, isFullBleed = false, hasMiniPlayer = true }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const footerStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: isFullBleed ? 0 : insets.top }]}
    >
      {header}
      <View style={styles.fill}>
        {children}
        <SnackbarHost />
      </View>
      {hasMiniPlayer && <MiniPlayer />}
      {footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null}
      <View style={{ height: bottomInset, backgroundColor: footer ? colors.surface : undefined }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md, gap: SPACING.sm },
});
