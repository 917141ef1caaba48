import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import type { NearbyPlace } from "@/api/nearby";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import type { NearbyKind } from "@/constants/stop-kinds";
import { getDayStops, type Trip, type TripStop } from "@/domain/trip/trip";
import { getTargetAfter } from "@/domain/trip/trip-edits";
import { getErrorText } from "@/hooks/app/error-text";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { useNearbyPlaces } from "@/hooks/trip/useNearbyPlaces";
import { toFoodOrHotelPlace } from "@/services/trip/stop-places";
import { AppText } from "../layout/app-text";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";
import { EmptyState } from "../status/empty-state";
import { QueryContent } from "../status/query-content";
import { PlaceRow } from "./place-row";
import { deduplicateCredits } from "./place-text";

interface Props {
  trip: Trip;
  stop: TripStop;
  kind: NearbyKind;
}

export function PlaceList({ trip, stop, kind }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const query = useNearbyPlaces(stop, kind);
  const places = query.data ?? [];
  const credits = deduplicateCredits(places.flatMap((place) => place.credit ?? []));
  const plannedIds = new Set(getDayStops(trip, stop.dayIndex).map(({ refId }) => refId));
  const openEditor = (): void => navigation.popTo("TripEditor", { tripId: trip.id, dayIndex: stop.dayIndex });
  const addMutation = useMutation({
    mutationFn: (place: NearbyPlace) => trips.addStop(trip.id, toFoodOrHotelPlace(place), getTargetAfter(stop)),
    onSuccess(_, { name }) {
      openEditor();
      showSnackbar({ text: t("tripEditor.stop.added", { name, number: stop.dayIndex + 1 }) });
    },
    onError: (error) => showSnackbar({ text: getErrorText(t, error) }),
  });

  /** Ignores the second press of a double tap. */
  function addPlace(place: NearbyPlace): void {
    if (!addMutation.isPending && !addMutation.isSuccess) addMutation.mutate(place);
  }

  return (
    <>
      <FlatList
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => (
          <PlaceRow place={item} isPlanned={plannedIds.has(item.id)} onAdd={() => addPlace(item)} />
        )}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<RowListSkeleton />}>
            {() => (
              <EmptyState
                icon="map-search-outline"
                title={t(`nearby.emptyTitles.${kind}`)}
                message={t("nearby.emptyMessage")}
                action={{ label: t("nearby.backToTrip"), onPress: openEditor }}
              />
            )}
          </QueryContent>
        }
        contentContainerStyle={styles.content}
      />
      {credits.length > 0 && (
        <>
          <Divider bold />
          <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.credits}>
            {credits.join("\n")}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SCREEN_PADDING, paddingTop: SPACING.sm },
  credits: { padding: SPACING.xs, fontSize: 11, textAlign: "center" },
});
