import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/app/useColors";
import { ScrollContent } from "../layout/scroll-content";
import { EmptyState } from "./empty-state";

interface Props {
  onRetry: () => void;
}

/** Replaces the whole app, so it uses neither navigation nor services. */
export function FatalError({ onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScrollContent
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t("common.errorTitle")}
        message={t("common.errorMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
      />
    </ScrollContent>
  );
}
