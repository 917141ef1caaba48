import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playbackSpeedAtom } from "@/atoms/playback-atoms";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { PLAYBACK_SPEEDS } from "@/constants/player";
import { useServices } from "@/hooks/app/useServices";
import { Chip } from "../form/chip";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { ModalSheet } from "../layout/modal-sheet";

export function SpeedButton(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const currentSpeed = useAtomValue(playbackSpeedAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSpeed(speed: number): void {
    playback.setSpeed(speed);
    setIsSheetVisible(false);
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={t("player.changeSpeed", { speed: currentSpeed })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.touchTarget}
      >
        <Card style={styles.value}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {t("player.speedValue", { speed: currentSpeed })}
          </AppText>
        </Card>
      </Touchable>
      <ModalSheet isVisible={isSheetVisible} title={t("player.speed")} onDismiss={() => setIsSheetVisible(false)}>
        <View role="radiogroup" style={styles.options}>
          {PLAYBACK_SPEEDS.map((speed) => (
            <View key={speed} style={styles.option}>
              <Chip
                label={t("player.speedValue", { speed })}
                isSelected={speed === currentSpeed}
                onPress={() => selectSpeed(speed)}
              />
            </View>
          ))}
        </View>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  value: { alignItems: "center", paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  option: { flexBasis: "28%", flexGrow: 1 },
});
