import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useFontScale } from "@/hooks/app/useFontScale";
import { AppText } from "./app-text";
import { Callout } from "./callout";

const MIN_TEXT_WIDTH = 120;

interface Props {
  label: string;
  title: string;
  /** The buttons. They move under the text when both do not fit. */
  children: ReactNode;
}

export function ActionCallout({ label, title, children }: Props): ReactNode {
  const fontScale = useFontScale();
  return (
    <Callout style={styles.card}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label" color="onTertiaryContainer">
          {label}
        </AppText>
        <AppText variant="section">{title}</AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  text: { flexGrow: 1, maxWidth: "100%" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
});
