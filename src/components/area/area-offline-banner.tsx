import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsDownloaded } from "@/hooks/downloads/useIsDownloaded";
import { OfflineBanner } from "../status/offline-banner";

interface Props {
  areaId: string;
}

export function AreaOfflineBanner({ areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const isDownloaded = useIsDownloaded(areaId);
  return <OfflineBanner message={t(isDownloaded ? "area.offlineDownloaded" : "area.offline")} />;
}
