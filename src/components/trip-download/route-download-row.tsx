import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { Trip } from "@/domain/trip/trip";
import { useTripDownload } from "@/hooks/trip/useTripDownload";
import { joinCaption } from "@/utils/format";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { ProgressBar } from "../layout/progress-bar";
import { DeleteRouteButton } from "./delete-route-button";

interface Props {
  trip: Trip;
}

export function RouteDownloadRow({ trip }: Props): ReactNode {
  const { t } = useTranslation();
  const { route, staleReason, transfer } = useTripDownload(trip);
  const isDownloading = transfer?.status === "downloading";
  const isWaiting = transfer?.status === "waiting";
  const canDelete = isWaiting || (route !== undefined && !isDownloading);

  function getCaption(): string {
    if (isDownloading) return t("tripDownload.downloading");
    if (isWaiting) return t("tripDownload.titles.waiting");
    if (!route) return t("tripDownload.notDownloaded");
    if (staleReason) return t(`tripDownload.staleReasons.${staleReason}`);
    return joinCaption(
      t("tripDownload.legCount", { count: route.legKeys.length }),
      t("tripDownload.storyCount", { count: route.storedStoryCount }),
    );
  }

  return (
    <View>
      <ListRow
        title={t("tripDownload.route")}
        caption={getCaption()}
        leading={<IconCircle icon="road-variant" size={48} />}
        actions={
          canDelete && (
            <View style={styles.actions}>
              <DeleteRouteButton tripId={trip.id} />
            </View>
          )
        }
      />
      {isDownloading && (
        <View style={styles.progress}>
          <ProgressBar fraction={transfer.fraction} color="primary" label={t("tripDownload.route")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the button with those of the DownloadRows below.
  actions: { marginRight: -SPACING.sm },
  progress: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
