import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isForegroundOnlyAtom } from "@/atoms/location-atoms";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { Banner } from "../status/banner";

/** Shown while auto-play or a drive runs without background location. */
export function ForegroundOnlyBanner(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const runAction = useRunAction();
  const isForegroundOnly = useAtomValue(isForegroundOnlyAtom);
  if (!isForegroundOnly) return null;

  return (
    <Banner
      icon="cellphone-lock"
      message={t("location.foregroundOnly.message")}
      action={{
        label: t("location.foregroundOnly.action"),
        onPress: () => runAction(location.enableBackgroundLocation()),
      }}
    />
  );
}
