import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { useDownload } from "@/hooks/downloads/useDownload";
import { PartialDownloadBanner } from "../downloads/partial-download-banner";
import { OfflineBanner } from "../status/offline-banner";

interface Props {
  areaId: string;
}

/** Offline, says what still plays. Online, offers the unlocked tracks that the area's download lacks. */
export function AreaOfflineBanner({ areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const download = useDownload(areaId);
  const lacksUnlockedTracks = download?.status === "stale" && download.staleReason === "access";

  function getOfflineMessage(): string {
    if (!download?.installed) return t("area.offline");
    return t(download.isFreePartOnly ? "area.offlineFreePart" : "area.offlineDownloaded");
  }

  return (
    <>
      {isOnline && lacksUnlockedTracks && <PartialDownloadBanner area={download.area} />}
      <OfflineBanner message={getOfflineMessage()} />
    </>
  );
}
