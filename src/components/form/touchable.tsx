import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "role" | "style"> {
  role: NonNullable<PressableProps["role"]>;
  style?: ViewProps["style"];
}

/** The base of every control: it requires a role, and shows the pressed and disabled states. */
export function Touchable({ role, style, disabled, ...pressableProps }: TouchableProps): ReactNode {
  // A busy control's label reports progress, so it keeps its contrast.
  const isDimmed = disabled && !pressableProps["aria-busy"];
  return (
    <Pressable
      role={role}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
