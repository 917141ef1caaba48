import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { Arrival } from "@/domain/trip/schedule";
import { Banner } from "../status/banner";

interface Props {
  dayIndex: number;
  earliestArrival: Arrival;
  onFix: () => void;
}

export function ScheduleWarning({ dayIndex, earliestArrival: { time, dayOffset }, onFix }: Props): ReactNode {
  const { t } = useTranslation();
  const message =
    dayOffset === 0
      ? t("tripEditor.warning.sameDay", { time })
      : t("tripEditor.warning.laterDay", { time, number: dayIndex + dayOffset + 1 });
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
