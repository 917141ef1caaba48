import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { Banner } from "./banner";

interface Props {
  message?: string;
}

export function OfflineBanner({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Banner tone="inverse" icon="cloud-off-outline" message={message ?? t("common.offline")} />;
}
