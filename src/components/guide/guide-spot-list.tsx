import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { Area, Route } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useGuideSpots } from "@/hooks/guide/useGuideSpots";
import { AreaOfflineBanner } from "../area/area-offline-banner";
import { GuideSpotRow } from "./guide-spot-row";
import { ListItemFrame } from "./list-item-frame";
import { MapOffCard } from "./map-off-card";
import { SpotListHeading } from "./spot-list-heading";

interface Props {
  area: Area;
  route: Route | undefined;
}

/** The guide without location permission: no map and no auto-play, but every spot plays on a tap. */
export function GuideSpotList({ area, route }: Props): ReactNode {
  const spots = useGuideSpots(area, route);
  return (
    <FlatList
      data={spots}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListItemFrame>
          <GuideSpotRow area={area} spot={item} />
        </ListItemFrame>
      )}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <ListItemFrame>
          <View style={styles.notices}>
            <AreaOfflineBanner areaId={area.id} />
            <MapOffCard area={area} />
          </View>
          <SpotListHeading area={area} />
        </ListItemFrame>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.lg },
  notices: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
