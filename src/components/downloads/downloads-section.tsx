import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useDownloads } from "@/hooks/downloads/useDownloads";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { SectionHeader } from "../layout/section-header";
import { DownloadRow } from "./download-row";

export function DownloadsSection(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const downloads = useDownloads();

  let installedBytes = 0;
  for (const { installed } of downloads) installedBytes += installed?.manifest.packageBytes ?? 0;

  return (
    <View>
      <SectionHeader
        title={t("downloads.title")}
        value={installedBytes > 0 ? formatBytes(installedBytes) : undefined}
      />
      <RowGroup>
        {downloads.length === 0 && (
          <ListRow
            leading={<IconCircle icon="tray-arrow-down" />}
            title={t("downloads.emptyTitle")}
            caption={t("downloads.emptyMessage")}
          />
        )}
        {downloads.map((download) => (
          <DownloadRow key={download.areaId} download={download} />
        ))}
      </RowGroup>
    </View>
  );
}
