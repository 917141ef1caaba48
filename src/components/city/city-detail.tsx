import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { City } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { toCityGuideTrack } from "@/services/playback/playable-tracks";
import { toCityPlace } from "@/services/trip/stop-places";
import { AreaCard } from "../area/area-card";
import { CoverList } from "../layout/cover-list";
import { RowGroup } from "../layout/row-group";
import { SectionHeader } from "../layout/section-header";
import { TrackRow } from "../player/track-row";
import { EmptyState } from "../status/empty-state";
import { OfflineBanner } from "../status/offline-banner";
import { AddToTripButton } from "../trip/add-to-trip-button";
import { VideoSection } from "../video/video-section";
import { formatCityCaption } from "./city-caption";

interface Props {
  city: City;
}

export function CityDetail({ city }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { guides, videos, areas } = city;
  const isEmpty = guides.length + videos.length + areas.length === 0;
  const seeAllAction = {
    label: t("common.seeAll"),
    onPress: () => navigation.navigate("AreaList", { cityId: city.id }),
  };

  return (
    <CoverList
      imageUrl={city.imageUrl}
      title={city.name}
      overline={formatCityCaption(t, city)}
      actions={<AddToTripButton place={toCityPlace(city)} cityName={city.name} />}
      items={areas}
      renderItem={(area, index) => (
        <View style={index > 0 && styles.laterCard}>
          <AreaCard area={area} />
        </View>
      )}
    >
      <OfflineBanner message={t("area.offline")} />
      {guides.length > 0 && (
        <View>
          <SectionHeader title={t("city.listen")} />
          <RowGroup>
            {guides.map((guide) => (
              <TrackRow key={guide.track.id} playable={toCityGuideTrack(city, guide)} caption={t("city.audioGuide")} />
            ))}
          </RowGroup>
        </View>
      )}
      <VideoSection videos={videos} areaId={null} />
      {areas.length > 0 && (
        <SectionHeader title={t("city.areas")} action={city.areaCount > areas.length ? seeAllAction : undefined} />
      )}
      {isEmpty && (
        <EmptyState
          icon="city-variant-outline"
          title={t("city.emptyTitle")}
          message={t("area.emptyMessage")}
          action={{ label: t("city.browseAreas"), onPress: () => navigation.navigate("AreaList") }}
        />
      )}
    </CoverList>
  );
}

const styles = StyleSheet.create({
  laterCard: { paddingTop: SPACING.md },
});
