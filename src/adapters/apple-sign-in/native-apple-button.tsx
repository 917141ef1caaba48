import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { BORDER_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import type { AppleButtonProps } from "./apple-sign-in-adapter";

export function NativeAppleButton({ isDark, onPress }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={BORDER_RADIUS}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: "100%", height: MIN_TOUCH_SIZE },
});
