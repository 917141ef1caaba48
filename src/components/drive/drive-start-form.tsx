import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { getPreviewScope } from "@/hooks/drive/useDrivePreview";
import { useStartDrive } from "@/hooks/drive/useStartDrive";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { Button } from "../form/button";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { DestinationSheet } from "./destination-sheet";
import { DrivePreviewRow } from "./drive-preview-row";

export function DriveStartForm(): ReactNode {
  const { t } = useTranslation();
  const startDrive = useStartDrive();
  const { data: position = null } = useCurrentPosition();
  const [destination, setDestination] = useState<DriveDestination | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const previewScope = getPreviewScope(position, destination);

  return (
    <>
      <RowGroup>
        <ListRow
          title={destination?.name ?? t("drive.destination.add")}
          caption={t(destination ? "drive.destination.change" : "drive.destination.optional")}
          leading={<IconCircle icon="flag-checkered" />}
          hasChevron
          onPress={() => setIsSheetVisible(true)}
        />
        {previewScope && <DrivePreviewRow scope={previewScope} />}
      </RowGroup>
      <Button icon="steering" label={t("drive.start")} onPress={() => startDrive(destination)} style={styles.start} />
      <DestinationSheet
        isVisible={isSheetVisible}
        hasDestination={destination !== null}
        onChange={setDestination}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  start: { minHeight: 56 },
});
