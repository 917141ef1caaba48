import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { useColors } from "@/hooks/app/useColors";
import { Icon, type IconName } from "./icon";

const ICON_TO_CIRCLE_RATIO = 0.55;

interface Props {
  icon: IconName;
  size?: number;
  color?: ColorRole;
  backgroundColor?: ColorRole;
}

export function IconCircle({
  icon,
  size = 40,
  color = "primary",
  backgroundColor = "primaryContainer",
}: Props): ReactNode {
  const colors = useColors();
  const circleStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[backgroundColor] };
  return (
    <View style={[styles.circle, circleStyle]}>
      <Icon name={icon} size={Math.round(size * ICON_TO_CIRCLE_RATIO)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});
