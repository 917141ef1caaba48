import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getDayStops, listDayIndexes, type Trip } from "@/domain/trip/trip";
import { MAX_DAY_COUNT, MAX_STOPS_PER_DAY } from "@/domain/trip/trip-limits";
import { formatDayDate, formatDayName } from "@/services/trip/trip-text";
import { joinCaption } from "@/utils/format";
import { Badge } from "../layout/badge";
import { Icon } from "../layout/icon";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";

interface Props {
  trip: Trip;
  excludedDayIndex?: number;
  /** `dayIndex` equals `trip.days` for a new day. */
  onSelect: (dayIndex: number) => void;
}

/** The days that a stop can go to. */
export function DayPicker({ trip, excludedDayIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const dayIndexes = listDayIndexes(trip).filter((dayIndex) => dayIndex !== excludedDayIndex);
  return (
    <RowGroup>
      {dayIndexes.map((dayIndex) => {
        const stopCount = getDayStops(trip, dayIndex).length;
        const isFull = stopCount >= MAX_STOPS_PER_DAY;
        return (
          <ListRow
            key={dayIndex}
            title={formatDayName(t, dayIndex)}
            caption={joinCaption(
              formatDayDate(t, trip.startDate, dayIndex),
              t("trips.stopCount", { count: stopCount }),
            )}
            trailing={isFull && <Badge tone="neutral" label={t("trips.addToTrip.dayFull")} />}
            hasChevron={!isFull}
            onPress={isFull ? undefined : () => onSelect(dayIndex)}
          />
        );
      })}
      {trip.days < MAX_DAY_COUNT && (
        <ListRow
          title={t("tripEditor.addDay")}
          titleColor="primary"
          caption={formatDayDate(t, trip.startDate, trip.days)}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => onSelect(trip.days)}
        />
      )}
    </RowGroup>
  );
}
