import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { IconButton } from "../form/icon-button";

interface Props {
  variant?: "plain" | "floating";
}

export function BackButton({ variant }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton variant={variant} icon="arrow-left" label={t("common.back")} onPress={() => navigation.goBack()} />
  );
}
