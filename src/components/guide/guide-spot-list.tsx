import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { Area, Facility, Route } from "@/api/types";
import type { FacilityKind } from "@/constants/facilities";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { useGuideSpots, type GuideSpot } from "@/hooks/guide/useGuideSpots";
import { useAutoPlay } from "@/hooks/visit/useAutoPlay";
import { AreaOfflineBanner } from "../area/area-offline-banner";
import { FacilityFilter } from "./facility-filter";
import { FacilityPositionRow } from "./facility-position-row";
import { GuideSpotRow } from "./guide-spot-row";
import { ListItemFrame } from "./list-item-frame";
import { MapOffCard } from "./map-off-card";
import { SpotListHeading } from "./spot-list-heading";

interface Props {
  area: Area;
  route: Route | undefined;
}

/** The guide without location permission: no map and no auto-play, but it lists the spots and the facilities. */
export function GuideSpotList({ area, route }: Props): ReactNode {
  const spots = useGuideSpots(area, route);
  const [filter, setFilter] = useState<FacilityKind | null>(null);
  useAutoPlay(area, route?.id ?? null);

  return (
    <FlatList<GuideSpot | Facility>
      data={filter === null ? spots : area.facilities.filter(({ kind }) => kind === filter)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListItemFrame>
          {"kind" in item ? (
            <FacilityPositionRow facility={item} spots={area.spots} />
          ) : (
            <GuideSpotRow area={area} spot={item} />
          )}
        </ListItemFrame>
      )}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.notices}>
            <AreaOfflineBanner areaId={area.id} />
            <MapOffCard area={area} />
          </View>
          <FacilityFilter facilities={area.facilities} filter={filter} onFilterChange={setFilter} />
          <ListItemFrame>{filter === null && <SpotListHeading area={area} />}</ListItemFrame>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.lg },
  header: { gap: SPACING.sm },
  notices: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
