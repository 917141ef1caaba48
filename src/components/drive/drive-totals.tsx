import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useDriveOutcomes } from "@/hooks/drive/useDriveOutcomes";
import { Card } from "../layout/card";
import { FactRow } from "../layout/fact-row";
import { DriveCover } from "./drive-cover";

interface Props {
  destinationName: string | undefined;
  durationSec: number;
}

export function DriveTotals({ destinationName, durationSec }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { played, missed, locked } = useDriveOutcomes();
  const label =
    destinationName === undefined ? t("drive.summary.ended") : t("drive.summary.to", { name: destinationName });
  const headline =
    played.length > 0 ? t("drive.summary.headline", { count: played.length }) : t("drive.summary.quietHeadline");
  const facts: { label: string; value: string }[] = [
    { label: t("drive.summary.duration"), value: formatDuration(durationSec) },
    { label: t("drive.summary.played"), value: String(played.length) },
    { label: t("drive.summary.missed"), value: String(missed.length) },
  ];
  if (locked.length > 0) facts.push({ label: t("drive.summary.locked"), value: String(locked.length) });
  useAnnouncement(headline);

  return (
    <View style={styles.totals}>
      <DriveCover label={label} title={headline} style={styles.cover} />
      <Card>
        <FactRow facts={facts} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.md, paddingBottom: SPACING.md },
  cover: { minHeight: 200 },
});
