import { useRef, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View, type LayoutChangeEvent, type ScrollView } from "react-native";
import { getUtcDate } from "@/domain/trip/calendar";
import { listDayIndexes, type Trip } from "@/domain/trip/trip";
import { formatDayName } from "@/services/trip/trip-text";
import { joinCaption } from "@/utils/format";
import { Chip } from "../form/chip";
import { ChipRow } from "../form/chip-row";

interface Props {
  trip: Trip;
  selectedDayIndex: number;
  onSelect: (dayIndex: number) => void;
  /** Shown after the last day. */
  children?: ReactNode;
}

export function DayChips({ trip, selectedDayIndex, onSelect, children }: Props): ReactNode {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x + (layout.width - windowWidth) / 2), animated: false });
  }

  return (
    <ChipRow ref={scrollRef}>
      {listDayIndexes(trip).map((dayIndex) => {
        const isSelected = dayIndex === selectedDayIndex;
        const date = t("trips.dates.chip", { date: getUtcDate(trip.startDate, dayIndex) });
        return (
          <View key={dayIndex} onLayout={isSelected ? centerChip : undefined}>
            <Chip
              label={joinCaption(formatDayName(t, dayIndex), date)}
              isSelected={isSelected}
              onPress={() => onSelect(dayIndex)}
            />
          </View>
        );
      })}
      {children}
    </ChipRow>
  );
}
