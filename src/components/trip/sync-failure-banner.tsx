import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { lastSyncResultAtom } from "@/atoms/trip-atoms";
import { useSession } from "@/hooks/account/useSession";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { useServices } from "@/hooks/app/useServices";
import { Banner } from "../status/banner";
import { OfflineBanner } from "../status/offline-banner";

export function SyncFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const { status } = useSession();
  const isOnline = useIsOnline();
  const lastSyncResult = useAtomValue(lastSyncResultAtom);
  if (!isOnline) return <OfflineBanner message={t("trips.offline")} />;
  if (status !== "signed-in" || lastSyncResult !== "failed") return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      message={t("trips.syncFailed")}
      action={{ label: t("common.retry"), onPress: () => void trips.syncTrips() }}
    />
  );
}
