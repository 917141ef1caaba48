import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDownloadedAreas } from "@/hooks/downloads/useDownloadedAreas";
import { Banner } from "../status/banner";
import { EmptyState } from "../status/empty-state";

interface Props {
  onRetry: () => void;
}

export function OfflineNotice({ onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const hasDownloads = useDownloadedAreas().length > 0;
  const retryAction = { label: t("common.retry"), onPress: onRetry };

  if (hasDownloads) {
    return <Banner tone="inverse" icon="cloud-off-outline" message={t("home.offline")} action={retryAction} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("home.offlineTitle")}
      message={t("home.offlineMessage")}
      action={{ ...retryAction, icon: "refresh" }}
    />
  );
}
