import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { Touchable } from "./touchable";

export interface Action {
  label: string;
  onPress: () => void;
  /** Needed only where `label` alone is ambiguous. */
  "aria-label"?: string;
}

interface Props extends Action {
  color?: ColorRole;
  isDisabled?: boolean;
}

export function TextButton({ label, color = "primary", isDisabled = false, ...touchableProps }: Props): ReactNode {
  return (
    <Touchable role="button" {...touchableProps} disabled={isDisabled} style={styles.button}>
      <AppText variant="row" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  label: { fontSize: 14, textAlign: "center" },
});
