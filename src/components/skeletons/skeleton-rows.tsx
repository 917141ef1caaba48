import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { RowGroup } from "../layout/row-group";
import { SkeletonBlock } from "./skeleton-block";

interface Props {
  rowCount: number;
}

export function SkeletonRows({ rowCount }: Props): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={52} height={52} />
          <View style={styles.text}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.sm },
});
