import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPackageBytes } from "@/domain/download/package-access";
import type { Trip } from "@/domain/trip/trip";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useArea } from "@/hooks/area/useArea";
import { useDownload } from "@/hooks/downloads/useDownload";
import { useGetAccess } from "@/hooks/membership/useAccess";
import { joinCaption } from "@/utils/format";
import { DownloadRow } from "../downloads/download-row";
import { ListRow } from "../layout/list-row";
import { StopImage } from "../trip/stop-image";

interface Props {
  trip: Trip;
  areaId: string;
}

export function AreaDownloadRow({ trip, areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const getAccess = useGetAccess();
  const download = useDownload(areaId);
  const { data: area } = useArea(areaId);
  const stop = trip.stops.find(({ kind, refId }) => kind === "area" && refId === areaId);
  if (download) return <DownloadRow download={download} />;
  if (!stop) return null;

  const size = area && formatBytes(getPackageBytes(area, getAccess));
  return (
    <ListRow
      title={stop.name}
      caption={joinCaption(t("tripDownload.notDownloaded"), size)}
      leading={<StopImage stop={stop} />}
    />
  );
}
