import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/form/chip";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { PlaceList } from "@/components/nearby/place-list";
import { TripFallback } from "@/components/trip/trip-fallback";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import type { ScreenProps } from "@/constants/routes";
import { NEARBY_KINDS, STOP_KIND_ICONS } from "@/constants/stop-kinds";
import { findStop } from "@/domain/trip/trip";
import { useLastNonNullValue } from "@/hooks/app/useLastNonNullValue";
import { useTrip } from "@/hooks/trip/useTrip";

export function NearbyScreen({ route, navigation }: ScreenProps<"Nearby">): ReactNode {
  const { t } = useTranslation();
  const { tripId, stopId, kind: selectedKind } = route.params;
  const trip = useTrip(tripId);
  // If a sync deletes the stop, a place is inserted after its former index.
  const stop = useLastNonNullValue(trip && (findStop(trip, stopId) ?? null));
  if (!trip || !stop) return <TripFallback tripId={tripId} />;

  return (
    <Screen header={<ScreenHeader title={t("nearby.title", { name: stop.name })} />}>
      <View role="radiogroup" style={styles.kinds}>
        {NEARBY_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={STOP_KIND_ICONS[kind]}
            label={t(`nearby.kinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => navigation.setParams({ kind })}
          />
        ))}
      </View>
      <PlaceList key={selectedKind} trip={trip} stop={stop} kind={selectedKind} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
