import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import type { TripStop } from "@/domain/trip/trip";
import { useIs24Hour } from "@/hooks/app/useIs24Hour";
import { formatTimeOfDay, getTimeParts } from "@/utils/time-of-day";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";
import { MAX_MARKER_FONT_SCALE } from "./timeline-row";

interface Props {
  stop: TripStop;
  onPress: () => void;
}

export function PlannedTimeButton({ stop: { name, plannedTime }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const is24Hour = useIs24Hour();

  if (plannedTime === null) {
    const label = t("tripEditor.stop.setTime", { name });
    return (
      <Touchable role="button" aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name="clock-plus-outline" size={22} color="outline" />
      </Touchable>
    );
  }

  const label = t("tripEditor.stop.changeTime", { name, time: formatTimeOfDay(t, plannedTime, is24Hour) });
  const { digits, period } = getTimeParts(t, plannedTime, is24Hour);
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <AppText variant="row" maxFontSizeMultiplier={MAX_MARKER_FONT_SCALE}>
        {digits}
      </AppText>
      {period !== null && (
        <AppText variant="label" maxFontSizeMultiplier={MAX_MARKER_FONT_SCALE}>
          {period}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
