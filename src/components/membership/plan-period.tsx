import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "@/hooks/app/useServices";
import { AppText } from "../layout/app-text";

interface Props {
  durationDays: number;
}

/** A membership starts at its purchase, so one that is bought ahead of a trip can end before it. */
export function PlanPeriod({ durationDays }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices().adapters;
  const expiryDate = dayjs(clock.getNowMs()).add(durationDays, "day").toDate();
  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.text}>
      {t("membership.period", { date: expiryDate })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
