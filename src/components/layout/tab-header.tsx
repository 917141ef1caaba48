import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { AppText } from "./app-text";

interface Props {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, leading, actions }: Props): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SCREEN_PADDING,
  },
  title: { flex: 1 },
});
