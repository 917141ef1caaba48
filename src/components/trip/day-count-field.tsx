import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { MAX_DAY_COUNT } from "@/domain/trip/trip-limits";
import { useChangeAnnouncement } from "@/hooks/app/useChangeAnnouncement";
import { useColors } from "@/hooks/app/useColors";
import { formatDayDate } from "@/services/trip/trip-text";
import { IconButton } from "../form/icon-button";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";

interface Props {
  startDate: string;
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export function DayCountField({ startDate, dayCount, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dayCountText = t("trips.dayCount", { count: dayCount });
  useChangeAnnouncement(dayCountText);

  return (
    <View style={styles.field}>
      <AppText variant="label">{t("trips.form.days")}</AppText>
      <Card style={[styles.box, { borderColor: colors.outline }]}>
        <View accessible style={styles.value}>
          <AppText variant="row">{dayCountText}</AppText>
          <AppText variant="caption">
            {t("trips.form.endsOn", { date: formatDayDate(t, startDate, dayCount - 1) })}
          </AppText>
        </View>
        <IconButton
          variant="tonal"
          icon="minus"
          label={t("trips.form.fewerDays")}
          isDisabled={dayCount === 1}
          onPress={() => onChange(dayCount - 1)}
        />
        <IconButton
          variant="tonal"
          icon="plus"
          label={t("trips.form.moreDays")}
          isDisabled={dayCount === MAX_DAY_COUNT}
          onPress={() => onChange(dayCount + 1)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  value: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
