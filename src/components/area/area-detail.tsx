import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useAreaAccess } from "@/hooks/area/useAreaAccess";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { toAreaPlace } from "@/services/trip/stop-places";
import { IconButton } from "../form/icon-button";
import { Card } from "../layout/card";
import { CoverList } from "../layout/cover-list";
import { GroupedRow } from "../layout/grouped-row";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { SectionHeader } from "../layout/section-header";
import { RouteList } from "../route/route-list";
import { AddToTripButton } from "../trip/add-to-trip-button";
import { VideoSection } from "../video/video-section";
import { AccessBadge } from "./access-badge";
import { formatTypeAndCity } from "./area-captions";
import { AreaOfflineBanner } from "./area-offline-banner";
import { AreaOverview } from "./area-overview";
import { NarrationLanguageNote } from "./narration-language-note";
import { SpotRow } from "./spot-row";
import { VisitorNote } from "./visitor-note";

interface Props {
  area: Area;
}

export function AreaDetail({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMembership = useOpenMembership();
  const isLocked = useAreaAccess(area) === "locked";
  const isMuseum = area.type === "museum";
  const unlockAction = {
    label: t("area.unlockAll", { count: area.spotCount }),
    onPress: () => openMembership(area.id),
  };

  const actions = (
    <>
      {isMuseum && (
        <IconButton
          variant="floating"
          icon="map-outline"
          label={t("area.openMap")}
          onPress={() => navigation.navigate("GuideMap", { areaId: area.id })}
        />
      )}
      <AddToTripButton place={toAreaPlace(area)} cityName={area.cityName} />
    </>
  );
  const cityLink = (
    <Card>
      <ListRow
        title={t("area.exploreCity", { cityName: area.cityName })}
        caption={t("area.exploreCityCaption")}
        leading={<IconCircle icon="city-variant-outline" />}
        hasChevron
        onPress={() => navigation.navigate("City", { cityId: area.cityId })}
      />
    </Card>
  );

  return (
    <CoverList
      imageUrl={area.coverUrl}
      title={area.name}
      overline={formatTypeAndCity(t, area)}
      badge={<AccessBadge area={area} />}
      actions={actions}
      items={area.spots}
      renderItem={(spot, index) => (
        <GroupedRow index={index} rowCount={area.spots.length}>
          <SpotRow area={area} spot={spot} caption={spot.hallName ?? t("area.spotNumber", { number: spot.order })} />
        </GroupedRow>
      )}
      footer={cityLink}
    >
      <AreaOfflineBanner areaId={area.id} />
      <AreaOverview area={area} />
      <NarrationLanguageNote area={area} />
      <RouteList routes={area.routes} />
      {area.visitorNote !== null && <VisitorNote note={area.visitorNote} />}
      <VideoSection videos={area.videos} areaId={area.id} />
      <SectionHeader
        title={t(isMuseum ? "area.exhibits" : "area.spots")}
        action={isLocked ? unlockAction : undefined}
      />
    </CoverList>
  );
}
