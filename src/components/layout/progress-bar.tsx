import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { useColors } from "@/hooks/app/useColors";
import { clampNumber } from "@/utils/clamp-number";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  height?: number;
  color?: ColorRole;
  trackColor?: ColorRole;
}

export function ProgressBar({
  fraction,
  label,
  height = 4,
  color = "tertiary",
  trackColor = "outlineVariant",
}: Props): ReactNode {
  const colors = useColors();
  const percent = clampNumber(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { borderRadius: height / 2, backgroundColor: colors[trackColor] }]}
    >
      <View style={{ width: `${percent}%`, height, borderRadius: height / 2, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden" },
});
