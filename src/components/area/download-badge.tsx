import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDownload } from "@/hooks/downloads/useDownload";
import { Badge } from "../layout/badge";

interface Props {
  areaId: string;
}

export function DownloadBadge({ areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const download = useDownload(areaId);
  if (!download?.installed) return null;
  if (download.isFreePartOnly) return <Badge icon="circle-half-full" label={t("area.partlyDownloaded")} />;
  return <Badge icon="check-circle" label={t("area.downloaded")} />;
}
