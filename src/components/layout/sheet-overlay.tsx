import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SHEET_RADIUS, SPACING } from "@/constants/layout";
import { useAndroidBack } from "@/hooks/app/useAndroidBack";
import { useColors } from "@/hooks/app/useColors";
import { useServices } from "@/hooks/app/useServices";
import { useSheetStack } from "@/hooks/app/useSheetStack";
import { IconButton } from "../form/icon-button";
import { Touchable } from "../form/touchable";
import { AppText } from "./app-text";

const ENTERING_ANIMATION = FadeIn.duration(200);
const EXITING_ANIMATION = FadeOut.duration(150);

export interface SheetOverlayProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** An open `ModalSheet`. It does not use Paper's Modal, a live region that TalkBack rereads after every change. */
export function SheetOverlay({ title, onDismiss, children }: SheetOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices().adapters;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetStack();
  const titleRef = useRef<ComponentRef<typeof View>>(null);
  useAndroidBack(isCovered ? null : onDismiss);

  useEffect(() => {
    if (!isCovered && titleRef.current) return screenReader.moveFocus(titleRef.current);
  }, [isCovered, screenReader]);

  return (
    <Animated.View
      aria-hidden={isCovered}
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={[styles.overlay, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
    >
      <Touchable role="none" aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-label={title}
        // VoiceOver's escape gesture bubbles through native views, so this one must not be flattened.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.outlineVariant}` }]}
      >
        <View style={styles.header}>
          <View ref={titleRef} accessible role="heading" style={styles.title}>
            <AppText variant="section" maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          </View>
          <IconButton icon="close" label={t("common.close")} onPress={onDismiss} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: "flex-end" },
  sheet: { flexShrink: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
