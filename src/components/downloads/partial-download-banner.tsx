import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area } from "@/api/types";
import { getPaidPartBytes } from "@/domain/download/package-access";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { Banner } from "../status/banner";

interface Props {
  /** An area that was downloaded before it was unlocked. */
  area: Area;
}

export function PartialDownloadBanner({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { formatBytes } = useFormatters();
  const runAction = useRunAction();
  return (
    <Banner
      tone="warning"
      icon="tray-arrow-down"
      message={t("downloads.partial.message", { size: formatBytes(getPaidPartBytes(area)) })}
      action={{ label: t("downloads.partial.action"), onPress: () => runAction(downloads.resumeDownload(area.id)) }}
    />
  );
}
