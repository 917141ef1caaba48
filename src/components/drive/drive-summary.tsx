import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { useServices } from "@/hooks/app/useServices";
import { useDriveOutcomes } from "@/hooks/drive/useDriveOutcomes";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { Screen } from "../layout/screen";
import { SectionHeader } from "../layout/section-header";
import { TabHeader } from "../layout/tab-header";
import { Banner } from "../status/banner";
import { DriveTotals } from "./drive-totals";
import { StoryCard } from "./story-card";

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
  const sections = SECTION_ORDER.map((key) => ({ key, data: outcomes[key] })).filter(({ data }) => data.length > 0);
  const unlockAction = { label: t("common.unlock"), onPress: () => openMembership(null) };
  const footer = (
    <ButtonRow>
      <Button variant="tonal" icon="steering" label={t("drive.summary.resume")} onPress={() => drive.resumeDrive()} />
      <Button label={t("common.done")} onPress={() => drive.dismissSummary()} />
    </ButtonRow>
  );

  return (
    <Screen header={<TabHeader title={t("drive.summary.title")} />} footer={footer}>
      <SectionList
        sections={sections}
        keyExtractor={(story) => story.id}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<DriveTotals destinationName={destinationName} durationSec={durationSec} />}
        ListEmptyComponent={<Banner icon="road-variant" message={t("drive.summary.emptyMessage")} />}
        renderSectionHeader={({ section: { key } }) => (
          <SectionHeader title={t(`drive.summary.${key}`)} action={key === "locked" ? unlockAction : undefined} />
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <StoryCard story={item} />
          </View>
        )}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
  item: { paddingBottom: SPACING.sm },
});
