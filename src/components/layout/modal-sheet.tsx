import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SHEET_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { IconButton } from "../form/icon-button";
import { AppText } from "./app-text";

interface Props {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal at the bottom edge for menus, options and forms. It scrolls, and rises above the keyboard. */
export function ModalSheet({ isVisible, title, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.layer}>
          <Modal
            visible={isVisible}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t("common.dismiss")}
            style={styles.modal}
            contentContainerStyle={[styles.sheet, { backgroundColor: colors.background }]}
          >
            <View role="dialog" aria-label={title} style={styles.dialog}>
              <View style={styles.header}>
                <AppText variant="section" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t("common.close")} onPress={onDismiss} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
              >
                {children}
              </ScrollView>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  modal: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  dialog: { flexShrink: 1 },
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
