import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useColors } from "@/hooks/app/useColors";

const THUMB_TRAVEL = 18;
const TRANSITION_MS = 140;

interface Props {
  isOn: boolean;
}

/** The visible part of a switch. The enclosing Touchable, with its label, is the control. */
export function SwitchIndicator({ isOn }: Props): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.surface }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 44, height: 26, borderRadius: 13, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
