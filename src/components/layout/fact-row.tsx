import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { AppText } from "./app-text";

interface Props {
  facts: { label: string; value: string }[];
}

export function FactRow({ facts }: Props): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={[styles.fact, isNarrow && styles.halfWidth]}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="row">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md, padding: SPACING.md },
  fact: { flexGrow: 1, gap: 2 },
  halfWidth: { minWidth: "47%" },
});
