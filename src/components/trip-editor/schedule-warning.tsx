import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { Arrival } from "@/domain/trip/schedule";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useIs24Hour } from "@/hooks/app/useIs24Hour";
import { formatTimeOfDay } from "@/utils/time-of-day";
import { Banner } from "../status/banner";

interface Props {
  dayIndex: number;
  earliestArrival: Arrival;
  onFix: () => void;
}

export function ScheduleWarning({ dayIndex, earliestArrival, onFix }: Props): ReactNode {
  const { t } = useTranslation();
  const is24Hour = useIs24Hour();
  const { dayOffset } = earliestArrival;
  const time = formatTimeOfDay(t, earliestArrival.time, is24Hour);
  const message =
    dayOffset === 0
      ? t("tripEditor.warning.sameDay", { time })
      : t("tripEditor.warning.laterDay", { time, number: dayIndex + dayOffset + 1 });
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.warning}>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        message={message}
        action={{ label: t("tripEditor.warning.fix"), onPress: onFix }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
