import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  label: string;
  /** Needed only where `label` alone is ambiguous. */
  "aria-label"?: string;
  color?: ColorRole;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A compact, borderless action inside a card. */
export function InlineButton({
  icon,
  label,
  color = "primary",
  isDisabled = false,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable role="button" aria-label={label} disabled={isDisabled} {...touchableProps} style={styles.button}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
