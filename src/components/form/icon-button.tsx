import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Icon, type IconName } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for use over an image or the map. */
  variant?: "plain" | "floating" | "tonal" | "filled";
  /** The diameter of a `tonal` or `filled` circle, otherwise the icon's size. */
  size?: number;
  color?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  size,
  color,
  isDisabled = false,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, variant === "floating" && [styles.floating, { backgroundColor: colors.surface }]]}
    >
      {(variant === "plain" || variant === "floating") && <Icon name={icon} size={size} color={color} />}
      {variant === "tonal" && <IconCircle icon={icon} size={size} color={color} />}
      {variant === "filled" && <IconCircle icon={icon} size={size} color="onPrimary" backgroundColor="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  floating: { borderRadius: MIN_TOUCH_SIZE / 2, boxShadow: FLOATING_SHADOW },
});
