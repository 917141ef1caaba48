import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/app/useServices";
import { useDriveOutcomes } from "@/hooks/drive/useDriveOutcomes";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { GroupedSectionList } from "../layout/grouped-section-list";
import { Screen } from "../layout/screen";
import { TabHeader } from "../layout/tab-header";
import { DriveTotals } from "./drive-totals";
import { StoryRow } from "./story-row";

/** The stories that the user has yet to hear come first. */
const SECTION_ORDER = ["missed", "locked", "played"] as const;

interface Props {
  destinationName: string | undefined;
  durationSec: number;
}

export function DriveSummary({ destinationName, durationSec }: Props): ReactNode {
  const { t } = useTranslation();
  const { drive } = useServices();
  const openMembership = useOpenMembership();
  const outcomes = useDriveOutcomes();
  const unlockAction = { label: t("common.unlock"), onPress: () => openMembership(null) };
  const sections = SECTION_ORDER.map((outcome) => ({
    title: t(`drive.summary.${outcome}`),
    action: outcome === "locked" ? unlockAction : undefined,
    data: outcomes[outcome],
  }));
  const footer = (
    <ButtonRow>
      <Button variant="tonal" icon="steering" label={t("drive.summary.resume")} onPress={() => drive.resumeDrive()} />
      <Button label={t("common.done")} onPress={() => drive.dismissSummary()} />
    </ButtonRow>
  );

  return (
    <Screen header={<TabHeader title={t("drive.summary.title")} />} footer={footer}>
      <GroupedSectionList
        header={<DriveTotals destinationName={destinationName} durationSec={durationSec} />}
        sections={sections.filter(({ data }) => data.length > 0)}
        renderRow={(story) => <StoryRow story={story} />}
      />
    </Screen>
  );
}
