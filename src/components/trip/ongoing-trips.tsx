import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { tripsAtom } from "@/atoms/trip-atoms";
import { listOngoingTrips } from "@/domain/trip/calendar";
import { getDayStops } from "@/domain/trip/trip";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useToday } from "@/hooks/trip/useToday";
import { joinCaption } from "@/utils/format";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { Thumbnail } from "../layout/thumbnail";
import { getTripImage } from "./trip-image";

/** Links to today's plan of each trip that is under way. */
export function OngoingTrips(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trips = useAtomValue(tripsAtom) ?? [];
  const ongoingTrips = listOngoingTrips(trips, useToday());
  if (ongoingTrips.length === 0) return null;

  return (
    <RowGroup>
      {ongoingTrips.map(({ trip, dayIndex }) => (
        <ListRow
          key={trip.id}
          title={trip.name}
          caption={joinCaption(
            t("trips.ongoing", { number: dayIndex + 1 }),
            t("trips.stopCount", { count: getDayStops(trip, dayIndex).length }),
          )}
          leading={<Thumbnail url={getTripImage(trip, "thumbnailUrl")} />}
          hasChevron
          onPress={() => navigation.navigate("TripEditor", { tripId: trip.id, dayIndex })}
        />
      ))}
    </RowGroup>
  );
}
