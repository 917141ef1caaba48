import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useDriveOutcomes } from "@/hooks/drive/useDriveOutcomes";
import { Card } from "../layout/card";
import { FactRow } from "../layout/fact-row";
import { Banner } from "../status/banner";
import { DriveCover } from "./drive-cover";

const COVER_TO_WINDOW_RATIO = 0.26;

interface Props {
  destinationName: string | undefined;
  durationSec: number;
}

export function DriveTotals({ destinationName, durationSec }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { played, missed, locked } = useDriveOutcomes();
  const { height: windowHeight } = useWindowDimensions();
  const hasStories = played.length + missed.length + locked.length > 0;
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
    <>
      <DriveCover
        label={label}
        title={headline}
        imageUrl={played.at(-1)?.imageUrl}
        style={{ minHeight: windowHeight * COVER_TO_WINDOW_RATIO }}
      />
      <Card>
        <FactRow facts={facts} />
      </Card>
      {!hasStories && <Banner icon="road-variant" message={t("drive.summary.emptyMessage")} />}
    </>
  );
}
