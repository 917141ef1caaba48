import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";

interface Props {
  credit: string;
}

export function MapCredit({ credit }: Props): ReactNode {
  const colors = useColors();
  return (
    <AppText maxFontSizeMultiplier={1.1} style={[styles.credit, { backgroundColor: colors.surface }]}>
      {credit}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: { fontSize: 10, lineHeight: 16, paddingHorizontal: 6, borderRadius: SPACING.xs, opacity: 0.85 },
});
