import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useChangeAnnouncement } from "@/hooks/app/useChangeAnnouncement";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { Banner } from "./banner";

interface Props {
  message?: string;
}

export function OfflineBanner({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const text = message ?? t("common.offline");
  useChangeAnnouncement(isOnline ? null : text);

  if (isOnline) return null;
  return <Banner tone="inverse" icon="cloud-off-outline" message={text} />;
}
