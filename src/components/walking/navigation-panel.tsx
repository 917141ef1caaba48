import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { guidanceAtom, walkingDestinationIdAtom } from "@/atoms/walking-atoms";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { Button } from "../form/button";
import { getFacilityName } from "../guide/facility-name";
import { IconCircle } from "../layout/icon-circle";
import { LabelledPlayButton } from "../player/labelled-play-button";
import { Banner } from "../status/banner";
import { AvoidStepsSwitch } from "./avoid-steps-switch";
import { BearingPointer } from "./bearing-pointer";
import { GuidanceText } from "./guidance-text";
import { SignalBanner } from "./signal-banner";

const ICON_STYLE = { size: 52, color: "onImage", backgroundColor: "navigationPath" } as const;

interface Props {
  area: Area;
  onEnd: () => void;
}

export function NavigationPanel({ area, onEnd }: Props): ReactNode {
  const { t } = useTranslation();
  const guidance = useAtomValue(guidanceAtom);
  const destinationId = useAtomValue(walkingDestinationIdAtom);
  const isNarrow = useIsNarrowLayout();
  const spot = area.spots.find(({ id }) => id === destinationId);
  const facility = area.facilities.find(({ id }) => id === destinationId);
  const hasArrived = guidance?.kind === "arrived";
  const destinationName = facility ? getFacilityName(t, facility) : spot?.name;
  const startMessage = destinationName ? t("walking.started", { name: destinationName }) : null;
  useAnnouncement(hasArrived ? t("walking.arrived") : startMessage);
  if (!guidance) return null;

  return (
    <>
      <View style={styles.summary}>
        {guidance.kind === "straight-line" ? (
          <BearingPointer bearingDeg={guidance.bearingDeg}>
            <IconCircle icon="arrow-up-thick" {...ICON_STYLE} />
          </BearingPointer>
        ) : (
          !isNarrow && <IconCircle icon={hasArrived ? "flag-checkered" : "navigation-variant"} {...ICON_STYLE} />
        )}
        <GuidanceText guidance={guidance} destinationName={destinationName} />
        <Button variant="tonal" label={t(hasArrived ? "common.done" : "walking.end")} onPress={onEnd} />
      </View>
      {facility?.isCustomersOnly && <Banner icon="information-outline" message={t("guide.customersOnly")} />}
      {!hasArrived && <SignalBanner />}
      {guidance.kind === "straight-line" && (
        <Banner
          icon={guidance.needsConnection ? "cloud-off-outline" : "compass-outline"}
          message={t(guidance.needsConnection ? "walking.needsConnection" : "walking.noPath")}
        />
      )}
      {(guidance.kind === "route" || guidance.kind === "routing") && (
        <AvoidStepsSwitch hasSteps={guidance.kind === "route" ? guidance.hasSteps : null} />
      )}
      {hasArrived && spot && <LabelledPlayButton playable={toSpotTrack(area, spot)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
