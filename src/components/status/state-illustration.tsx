import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useColors } from "@/hooks/app/useColors";
import { Icon, type IconName } from "../layout/icon";

const PATHS = {
  cloud: "M19 34a5 5 0 0 1 1-10a9 9 0 0 1 17-2a6 6 0 0 1 5 12Z",
  mountains: "M6 106L37 57q3-4 6 0l13 20l6-6q3-3 6 0l30 35Z",
  hill: "M52 106C84 104 106 76 136 76c20 0 32 16 42 30Z",
  trees: "M142 88c-7-8-3-24 3-32c6 8 10 24 3 32ZM156 94c-5-6-3-17 2-23c5 6 7 17 2 23Z",
  ground: "M2 106.5H182",
  pin: "M92 97C84 86 61 64 61 37a31 31 0 0 1 62 0c0 27-23 49-31 60Z",
};

interface Props {
  icon: IconName;
}

/** A small landscape with `icon` on a map pin. */
export function StateIllustration({ icon }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={184} height={108}>
        <Circle cx={146} cy={28} r={15} fill={colors.inversePrimary} opacity={0.55} />
        <Path d={PATHS.cloud} fill={colors.outlineVariant} />
        <Path d={PATHS.mountains} fill={colors.outlineVariant} />
        <Path d={PATHS.hill} fill={colors.primaryContainer} />
        <Path d={PATHS.trees} fill={colors.primary} opacity={0.55} />
        <Path d={PATHS.ground} stroke={colors.outlineVariant} strokeWidth={3} strokeLinecap="round" />
        <Path d={PATHS.pin} fill={colors.primary} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={34} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", top: 21, alignSelf: "center" },
});
