import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { ActiveDriveCard } from "@/components/home/active-drive-card";
import { CityCarousel } from "@/components/home/city-carousel";
import { CurrentCityButton } from "@/components/home/current-city-button";
import { DownloadedAreaSection } from "@/components/home/downloaded-area-section";
import { EnableLocationCard } from "@/components/home/enable-location-card";
import { HomeAreaSection } from "@/components/home/home-area-section";
import { OfflineNotice } from "@/components/home/offline-notice";
import { ResumeVisitCard } from "@/components/home/resume-visit-card";
import { SearchButton } from "@/components/home/search-button";
import { Logo } from "@/components/layout/logo";
import { Screen } from "@/components/layout/screen";
import { ScrollContent } from "@/components/layout/scroll-content";
import { TabHeader } from "@/components/layout/tab-header";
import { OngoingTrips } from "@/components/trip/ongoing-trips";
import { useColors } from "@/hooks/app/useColors";
import { useHasTimedOut } from "@/hooks/app/useHasTimedOut";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { useHomeAreas } from "@/hooks/home/useHomeAreas";
import { useRefresh } from "@/hooks/home/useRefresh";

/** On a connection slower than this, the downloads move above the skeletons. */
const SLOW_REQUEST_MS = 1500;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const areasQuery = useHomeAreas();
  const isConnectionSlow = useHasTimedOut(areasQuery.isLoading, SLOW_REQUEST_MS);
  const { isRefreshing, refreshQueries } = useRefresh();

  const header = (
    <TabHeader
      title={t("common.appName")}
      leading={<Logo size={34} />}
      actions={isOnline && areasQuery.data && <CurrentCityButton homeAreas={areasQuery.data} />}
    />
  );
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <Screen header={header}>
      <ScrollContent refreshControl={refreshControl}>
        <SearchButton />
        <ActiveDriveCard />
        <ResumeVisitCard />
        <OngoingTrips />
        {!isOnline && <OfflineNotice onRetry={refreshQueries} />}
        {isConnectionSlow && <DownloadedAreaSection shouldFeatureCurrentArea />}
        {isOnline && (
          <>
            <EnableLocationCard />
            <HomeAreaSection query={areasQuery} />
            <CityCarousel />
          </>
        )}
        {!isConnectionSlow && <DownloadedAreaSection shouldFeatureCurrentArea={!isOnline} />}
      </ScrollContent>
    </Screen>
  );
}
