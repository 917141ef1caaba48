import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";

interface Props {
  children: ReactNode;
}

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
