import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode, NetworkError } from "@/api/errors";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { EmptyState } from "./empty-state";
import { NotFoundState } from "./not-found-state";

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const isNotFound = hasErrorCode(error, "not_found");
  const isOffline = error instanceof NetworkError;
  const title = t(isOffline ? "common.needsConnection" : "common.errorTitle");
  useAnnouncement(isNotFound ? null : title);

  if (isNotFound) return <NotFoundState />;
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      title={title}
      message={t(isOffline ? "common.needsConnectionMessage" : "common.errorMessage")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
