import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/domain/trip/trip";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { ConfirmDialog } from "../form/confirm-dialog";
import { IconButton } from "../form/icon-button";
import { Icon } from "../layout/icon";
import { ListRow } from "../layout/list-row";
import { ModalSheet } from "../layout/modal-sheet";
import { RowGroup } from "../layout/row-group";

interface Props {
  trip: Trip;
  onEditPress: () => void;
  onDownloadPress: () => void;
}

export function TripHeaderActions({ trip, onEditPress, onDownloadPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const [visibleSheet, setVisibleSheet] = useState<"options" | "delete" | null>(null);
  const { id, name, stops } = trip;
  const closeSheet = (): void => setVisibleSheet(null);

  function openDownloadSheet(): void {
    closeSheet();
    onDownloadPress();
  }

  async function duplicateTrip(): Promise<void> {
    closeSheet();
    const copy = await trips.duplicateTrip(trip);
    navigation.replace("TripEditor", { tripId: copy.id });
    showSnackbar({ text: t("tripEditor.duplicated") });
  }

  async function deleteTrip(): Promise<void> {
    closeSheet();
    navigation.goBack();
    await trips.deleteTrip(id);
    showSnackbar({ text: t("tripEditor.deleted") });
  }

  return (
    <>
      <IconButton icon="pencil-outline" label={t("tripEditor.editDetails")} onPress={onEditPress} />
      <IconButton
        icon="share-variant-outline"
        label={t("tripEditor.share")}
        onPress={() => runAction(trips.shareTrip(trip))}
      />
      <IconButton icon="dots-vertical" label={t("tripEditor.options")} onPress={() => setVisibleSheet("options")} />
      <ModalSheet isVisible={visibleSheet === "options"} title={t("tripEditor.options")} onDismiss={closeSheet}>
        <RowGroup>
          {stops.length > 0 && (
            <ListRow
              title={t("tripDownload.titles.missing")}
              leading={<Icon name="tray-arrow-down" color="primary" />}
              onPress={openDownloadSheet}
            />
          )}
          <ListRow
            title={t("tripEditor.duplicate")}
            leading={<Icon name="content-copy" color="primary" />}
            onPress={() => runAction(duplicateTrip())}
          />
          <ListRow
            title={t("tripEditor.delete")}
            titleColor="error"
            leading={<Icon name="trash-can-outline" color="error" />}
            onPress={() => setVisibleSheet("delete")}
          />
        </RowGroup>
      </ModalSheet>
      <ConfirmDialog
        isVisible={visibleSheet === "delete"}
        title={t("tripEditor.deleteTitle")}
        message={t("tripEditor.deleteMessage", { name })}
        confirmLabel={t("common.delete")}
        onConfirm={() => runAction(deleteTrip())}
        onCancel={closeSheet}
      />
    </>
  );
}
