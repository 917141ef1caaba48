import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";

const NONZERO_DIGITS = ["1", "2", "3", "4", "5", "6", "7", "8", "9"];

interface Props {
  onDigitPress: (digit: string) => void;
  onDeletePress: () => void;
  /** Undefined disables the play key. */
  onPlayPress: (() => void) | undefined;
}

export function Keypad({ onDigitPress, onDeletePress, onPlayPress }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const digitKeyStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable key={digit} role="button" onPress={() => onDigitPress(digit)} style={[styles.key, digitKeyStyle]}>
        <AppText variant="title" maxFontSizeMultiplier={1.4}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {NONZERO_DIGITS.map(renderDigitKey)}
      <Touchable
        role="button"
        aria-label={t("museum.keypad.deleteDigit")}
        onPress={onDeletePress}
        style={[styles.key, { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant }]}
      >
        <Icon name="backspace-outline" />
      </Touchable>
      {renderDigitKey("0")}
      <Touchable
        role="button"
        aria-label={t("player.actions.play")}
        disabled={!onPlayPress}
        onPress={onPlayPress}
        style={[styles.key, { backgroundColor: colors.primary, borderColor: colors.primary }]}
      >
        <Icon name="play" size={32} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  key: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
  },
});
