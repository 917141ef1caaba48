import { useTranslation } from "react-i18next";
import type { SnackbarMessage } from "@/atoms/snackbar-atom";
import type { NearbyKind } from "@/constants/stop-kinds";
import { rescheduleStop, type Arrival } from "@/domain/trip/schedule";
import type { TripEdit, TripStop } from "@/domain/trip/trip";
import { moveStop, removeStop, restoreStop } from "@/domain/trip/trip-edits";
import { useAppNavigation } from "../app/useAppNavigation";
import { useRunAction } from "../app/useRunAction";
import { useServices } from "../app/useServices";
import { useSnackbar } from "../app/useSnackbar";

/** Each edit reports its result, or its failure, in a snackbar. */
interface StopActions {
  reorderStop: (stop: TripStop, order: number) => void;
  moveStopToDay: (stop: TripStop, dayIndex: number) => void;
  rescheduleStop: (stop: TripStop, arrival: Arrival) => void;
  duplicateStop: (stop: TripStop) => void;
  deleteStop: (stop: TripStop) => void;
  openNearby: (stop: TripStop, kind: NearbyKind) => void;
  openGuide: (stop: TripStop) => void;
}

export function useStopActions(tripId: string): StopActions {
  const { t } = useTranslation();
  const { trips } = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();

  function applyEdit(edit: TripEdit, confirmation?: SnackbarMessage): void {
    runAction(
      trips.editTrip(tripId, edit).then(() => {
        if (confirmation) showSnackbar(confirmation);
      }),
    );
  }

  function getMovedMessage({ name }: TripStop, dayIndex: number): SnackbarMessage {
    return { text: t("tripEditor.stop.moved", { name, number: dayIndex + 1 }) };
  }

  return {
    reorderStop({ id, name, dayIndex }, order) {
      const text = t("tripEditor.stop.reordered", { name, number: order + 1 });
      applyEdit((trip) => moveStop(trip, id, { dayIndex, order }), { text });
    },
    moveStopToDay(stop, dayIndex) {
      applyEdit((trip) => moveStop(trip, stop.id, { dayIndex }), getMovedMessage(stop, dayIndex));
    },
    rescheduleStop(stop, arrival) {
      const confirmation = arrival.dayOffset > 0 ? getMovedMessage(stop, stop.dayIndex + arrival.dayOffset) : undefined;
      applyEdit((trip) => rescheduleStop(trip, stop.id, arrival), confirmation);
    },
    duplicateStop({ id, name }) {
      const text = t("tripEditor.stop.duplicated", { name });
      runAction(trips.duplicateStop(tripId, id).then(() => showSnackbar({ text })));
    },
    deleteStop(stop) {
      applyEdit((trip) => removeStop(trip, stop.id), {
        text: t("tripEditor.stop.deleted", { name: stop.name }),
        action: { label: t("common.undo"), onPress: () => applyEdit((trip) => restoreStop(trip, stop)) },
      });
    },
    openNearby: (stop, kind) => navigation.navigate("Nearby", { tripId, stopId: stop.id, kind }),
    openGuide({ kind, refId }) {
      if (refId === null) return;
      if (kind === "area") navigation.navigate("AreaDetail", { areaId: refId });
      if (kind === "city") navigation.navigate("City", { cityId: refId });
    },
  };
}
