import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { locationIssueAtom } from "@/atoms/location-atoms";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { Screen } from "../layout/screen";
import { TabHeader } from "../layout/tab-header";
import { LocationBanner } from "../location/location-banner";
import { OfflineBanner } from "../status/offline-banner";
import { OngoingTrips } from "../trip/ongoing-trips";
import { DriveCover } from "./drive-cover";
import { DriveStartForm } from "./drive-start-form";
import { StoryLibrary } from "./story-library";

/** Leaves room for the Start button on a small phone. */
const COVER_TO_WINDOW_RATIO = 0.26;

export function DriveSetup(): ReactNode {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const locationIssue = useAtomValue(locationIssueAtom);

  return (
    <Screen header={<TabHeader title={t("common.tabs.Drive")} />}>
      <StoryLibrary
        title={t("drive.library")}
        header={
          <View style={styles.header}>
            <DriveCover title={t("drive.headline")} style={{ minHeight: windowHeight * COVER_TO_WINDOW_RATIO }}>
              <AppText variant="caption" color="onImage" maxFontSizeMultiplier={1.4}>
                {t("drive.introduction")}
              </AppText>
            </DriveCover>
            <DriveStartForm />
            {locationIssue && <LocationBanner />}
            <OfflineBanner />
            <OngoingTrips />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
