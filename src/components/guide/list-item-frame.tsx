import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";

interface Props {
  children: ReactNode;
}

/** Aligns a row's content with the screen padding, and rounds its highlight. */
export function ListItemFrame({ children }: Props): ReactNode {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACING.xs, borderRadius: BORDER_RADIUS, overflow: "hidden" },
});
