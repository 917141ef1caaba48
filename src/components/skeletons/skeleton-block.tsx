import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { BORDER_RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";

interface Props {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({ height, width = "100%", borderRadius = BORDER_RADIUS }: Props): ReactNode {
  const colors = useColors();
  return <View style={{ height, width, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}
