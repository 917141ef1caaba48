import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "@/domain/trip/trip";
import { getErrorText } from "@/hooks/app/error-text";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { useTripDownload } from "@/hooks/trip/useTripDownload";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { RowGroup } from "../layout/row-group";
import { Banner } from "../status/banner";
import { AreaDownloadRow } from "./area-download-row";
import { RouteDownloadRow } from "./route-download-row";

interface Props {
  trip: Trip;
}

export function TripDownloadDetails({ trip }: Props): ReactNode {
  const { t } = useTranslation();
  const { tripDownloads } = useServices();
  const runAction = useRunAction();
  const openMembership = useOpenMembership();
  const { status, areaIds, lockedStoryCount, transfer } = useTripDownload(trip);
  const message = t(`tripDownload.messages.${status}`);
  const startDownload = (): void => runAction(tripDownloads.downloadTrip(trip));
  useAnnouncement(message);

  return (
    <>
      {status === "ready" ? (
        <Banner icon="check-circle-outline" message={message} />
      ) : (
        <AppText color="onSurfaceVariant">{message}</AppText>
      )}
      <RowGroup>
        <RouteDownloadRow trip={trip} />
        {areaIds.map((areaId) => (
          <AreaDownloadRow key={areaId} trip={trip} areaId={areaId} />
        ))}
      </RowGroup>
      {lockedStoryCount > 0 && (
        <Banner
          icon="lock-outline"
          message={t("tripDownload.lockedStories", { count: lockedStoryCount })}
          action={{ label: t("common.unlock"), onPress: () => openMembership(null, startDownload) }}
        />
      )}
      {status !== "ready" && transfer?.status === "failed" && (
        <Banner tone="warning" icon="alert-circle-outline" message={getErrorText(t, transfer.error)} />
      )}
      {status !== "ready" && (
        <Button
          icon="tray-arrow-down"
          label={t(`tripDownload.actions.${status}`)}
          isLoading={status === "downloading"}
          onPress={startDownload}
        />
      )}
    </>
  );
}
