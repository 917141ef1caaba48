import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import type { StopPlace, Trip } from "@/domain/trip/trip";
import { updateDetails } from "@/domain/trip/trip-edits";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { useDayPlan } from "@/hooks/trip/useDayPlan";
import { formatDayName } from "@/services/trip/trip-text";
import { IconButton } from "../form/icon-button";
import { ModalSheet } from "../layout/modal-sheet";
import { Screen } from "../layout/screen";
import { ScreenHeader } from "../layout/screen-header";
import { EmptyState } from "../status/empty-state";
import { TripDownloadCard } from "../trip-download/trip-download-card";
import { TripDownloadDetails } from "../trip-download/trip-download-details";
import { DayChips } from "../trip/day-chips";
import { DayActions } from "./day-actions";
import { DayHeading } from "./day-heading";
import { DayTimeline } from "./day-timeline";
import { PlacePicker } from "./place-picker";
import { StopSheet } from "./stop-sheet";
import { TripDetailsSheet } from "./trip-details-sheet";
import { TripHeaderActions } from "./trip-header-actions";
import { TripHeading } from "./trip-heading";

/** Beyond this scroll offset the day chips are out of view, so the header names the day. */
const HEADER_TITLE_OFFSET = 130;

export type EditorSheet = "details" | "add-stop" | "stop" | "download";

interface Props {
  trip: Trip;
  dayIndex: number;
  onDayChange: (dayIndex: number) => void;
  visibleSheet: EditorSheet | null;
  onSheetChange: (sheet: EditorSheet | null) => void;
}

export function TripEditor({ trip, dayIndex, onDayChange, visibleSheet, onSheetChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const plan = useDayPlan(trip, dayIndex);
  const [editedStopId, setEditedStopId] = useState<string | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const closeSheet = (): void => onSheetChange(null);
  const openDownloadSheet = (): void => onSheetChange("download");

  function editStop(stopId: string): void {
    setEditedStopId(stopId);
    onSheetChange("stop");
  }

  async function addStop(place: StopPlace): Promise<void> {
    closeSheet();
    const stopId = await trips.addStop(trip.id, place, { dayIndex });
    if (place.name === t("map.pinName")) editStop(stopId);
    else showSnackbar({ text: t("tripEditor.stop.added", { name: place.name, number: dayIndex + 1 }) });
  }

  function addDay(): void {
    runAction(trips.editTrip(trip.id, (latestTrip) => updateDetails(latestTrip, { days: latestTrip.days + 1 })));
    onDayChange(trip.days);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={isScrolled ? formatDayName(t, dayIndex) : undefined}
          actions={
            <TripHeaderActions
              trip={trip}
              onEditPress={() => onSheetChange("details")}
              onDownloadPress={openDownloadSheet}
            />
          }
        />
      }
      footer={<DayActions plan={plan} onAddStop={() => onSheetChange("add-stop")} />}
    >
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)}
        contentContainerStyle={styles.content}
      >
        <TripHeading trip={trip} />
        <View style={styles.dayChips}>
          <DayChips trip={trip} selectedDayIndex={dayIndex} onSelect={onDayChange}>
            <IconButton variant="tonal" size={36} icon="plus" label={t("tripEditor.addDay")} onPress={addDay} />
          </DayChips>
        </View>
        {plan.stops.length === 0 ? (
          <EmptyState
            icon="map-marker-path"
            title={t("tripEditor.emptyDayTitle")}
            message={t("tripEditor.emptyDayMessage")}
          />
        ) : (
          <>
            <DayHeading trip={trip} plan={plan} />
            <DayTimeline tripId={trip.id} plan={plan} scrollableRef={scrollRef} onEditStop={editStop} />
            <TripDownloadCard trip={trip} onPress={openDownloadSheet} />
          </>
        )}
      </Animated.ScrollView>
      <ModalSheet
        isVisible={visibleSheet === "add-stop"}
        title={t("tripEditor.addStopTitle", { number: dayIndex + 1 })}
        onDismiss={closeSheet}
      >
        <PlacePicker trip={trip} dayIndex={dayIndex} onSelect={(place) => runAction(addStop(place))} />
      </ModalSheet>
      <TripDetailsSheet isVisible={visibleSheet === "details"} trip={trip} onClose={closeSheet} />
      <StopSheet isVisible={visibleSheet === "stop"} trip={trip} stopId={editedStopId} onClose={closeSheet} />
      <ModalSheet isVisible={visibleSheet === "download"} title={t("tripDownload.title")} onDismiss={closeSheet}>
        <TripDownloadDetails trip={trip} />
      </ModalSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  dayChips: { marginHorizontal: -SCREEN_PADDING, marginVertical: -SPACING.xs },
});
