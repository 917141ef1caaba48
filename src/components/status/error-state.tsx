import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode, NetworkError } from "@/api/errors";
import { EmptyState } from "./empty-state";
import { NotFoundState } from "./not-found-state";

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  if (hasErrorCode(error, "not_found")) return <NotFoundState />;

  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      title={t(isOffline ? "common.needsConnection" : "common.errorTitle")}
      message={t(isOffline ? "common.needsConnectionMessage" : "common.errorMessage")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
