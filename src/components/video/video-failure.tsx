import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode, NetworkError } from "@/api/errors";
import { useIsOnline } from "@/hooks/app/useIsOnline";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useRunWithAccess } from "@/hooks/membership/useRunWithAccess";
import { EmptyState } from "../status/empty-state";
import { NotFoundState } from "../status/not-found-state";

interface Props {
  /** Null when the stream failed. */
  requestError: Error | null;
  areaId: string | null;
  onRetry: () => void;
}

export function VideoFailure({ requestError, areaId, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useServices();
  const isOnline = useIsOnline();
  const runAction = useRunAction();
  const runWithAccess = useRunWithAccess();

  async function unlockVideo(): Promise<void> {
    // The server refused, so a cached entitlement that grants access is out of date.
    await entitlement.refreshEntitlement();
    runWithAccess({ isFree: false, areaId }, onRetry);
  }

  if (hasErrorCode(requestError, "not_found")) return <NotFoundState />;
  if (hasErrorCode(requestError, "content_locked")) {
    return (
      <EmptyState
        icon="lock"
        title={t("video.lockedTitle")}
        message={t("video.lockedMessage")}
        action={{ label: t("common.unlock"), icon: "lock-open-variant", onPress: () => runAction(unlockVideo()) }}
      />
    );
  }

  const isOffline = requestError instanceof NetworkError || !isOnline;
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "video-off-outline"}
      title={t(isOffline ? "common.needsConnection" : "video.errorTitle")}
      message={t(isOffline ? "video.offlineMessage" : "video.errorMessage")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
